import { memoize } from "../common/collections.js";
import { addDays, laterOf, weekdayOf } from "../time/dates.js";
import { instantOf, localDate } from "../time/zones.js";
import { dayFrame } from "./frame.js";
import { timetableOn } from "./timetable.js";

const endOfDay = memoize((profile, date, timeZone) =>
  instantOf(date, dayFrame(profile, weekdayOf(date)).end, timeZone),
);

function dayInProgress(profile, moment) {
  // A late wake with a weekend shift can carry a day past two midnights.
  let date = addDays(localDate(moment), -2);
  while (moment.now >= endOfDay(profile, date, moment.timeZone))
    date = addDays(date, 1);
  return date;
}

/**
 * The date that Home shows. It is never before dot 1, and neither an edit nor a flight
 * takes it back from the day that this phone last `opened`.
 */
export function todayOf(profile, moment, opened = null) {
  const date = laterOf(dayInProgress(profile, moment), profile.firstDay);
  return opened && opened.at <= moment.now ? laterOf(date, opened.date) : date;
}

/** After midnight with no reminder left, dot 1 is the day about to begin. */
export function firstDayOf(plan, moment) {
  const date = dayInProgress(plan.profile, moment);
  const { slots } = timetableOn(plan, date, moment.timeZone);
  const isSpent =
    date < localDate(moment) && slots.every(({ at }) => at <= moment.now);
  return isSpent ? addDays(date, 1) : date;
}
