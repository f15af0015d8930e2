import {
  MIN_IN_BED_MIN,
  MIN_REMINDING_MIN,
  SHORT_NIGHT_MIN,
} from "../../constants/limits.js";
import { EVERY_DAY } from "../../constants/options.js";
import { DAY_MIN, onClock, toMinute } from "../time/minutes.js";

const minutesAwake = ({ wakeTime, bedTime }) =>
  onClock(toMinute(bedTime) - toMinute(wakeTime));

export const minutesInBed = (profile) => DAY_MIN - minutesAwake(profile);

const wakeOn = (profile, weekday) =>
  toMinute(profile.wakeTime) +
  (profile.weekendDays.includes(weekday) ? profile.weekendShiftMin : 0);

/** The fixed points of a day, which ends midway between bedtime and the next wake. */
export function dayFrame(profile, weekday) {
  const wake = wakeOn(profile, weekday);
  const bed = wake + minutesAwake(profile);
  const nextWake = DAY_MIN + wakeOn(profile, (weekday + 1) % 7);
  return {
    wake,
    boundary: bed - profile.windDownMin,
    bed,
    end: Math.floor((bed + nextWake) / 2),
    nextWake,
  };
}

/** The frame of a working day among `days`, or of the weekend if they hold none. */
export const usualFrame = (profile, days = EVERY_DAY) =>
  dayFrame(
    profile,
    days.find((day) => !profile.weekendDays.includes(day)) ?? days[0],
  );

export const isWithinReminderHours = ({ wake, boundary }, minute) =>
  minute >= wake && minute <= boundary;

/** Places a clock time in the day: the night's first half is late, its second half early. */
export function placeClockTime({ wake, bed }, minuteOfClock) {
  const minute = wake + onClock(minuteOfClock - wake);
  return minute > (bed + wake + DAY_MIN) / 2 ? minute - DAY_MIN : minute;
}

/** The error code for hours that leave no room for a day or a night, or null. */
export function frameProblem(profile) {
  if (minutesAwake(profile) - profile.windDownMin < MIN_REMINDING_MIN)
    return "day_too_short";
  return minutesInBed(profile) < MIN_IN_BED_MIN ? "night_too_short" : null;
}

/** The first morning that the weekend shift leaves short of sleep, or null. */
export function shortNight(profile) {
  for (const weekday of EVERY_DAY) {
    const { bed, nextWake } = dayFrame(profile, weekday);
    const minutes = nextWake - bed;
    if (minutes < Math.min(SHORT_NIGHT_MIN, minutesInBed(profile))) {
      return { weekday: (weekday + 1) % 7, minutes };
    }
  }
  return null;
}
