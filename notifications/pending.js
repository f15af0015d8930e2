import { MAX_PENDING, PENDING_HOURS } from "../constants/limits.js";
import { slotMessage, slotTitle } from "../src/i18n/slotText.js";
import { ringTimesOf } from "../utils/progress/agenda.js";
import { isAnswered } from "../utils/progress/dayLog.js";
import { snoozeProblem } from "../utils/schedule/snooze.js";
import { timetableOn } from "../utils/schedule/timetable.js";
import { addDays, datesBetween } from "../utils/time/dates.js";
import { HOUR_MS, MINUTE_MS } from "../utils/time/minutes.js";
import {
  instantOfWall,
  wallPosition,
  wallPositionAt,
} from "../utils/time/zones.js";
import {
  ACTIONS_WITHOUT_SNOOZE,
  ALL_ACTIONS,
  reminderIdOf,
  snoozeIdOf,
} from "./reminderScheduler.js";

const byTime = (first, second) => first.at - second.at;

/** A day that ends an hour early at a clock change can put a fourth date within 48 hours. */
export const pendingDates = (today) => datesBetween(today, addDays(today, 3));

function wallOf(day, slot, timeZone) {
  if (!day.hasClockChange) return wallPosition(day.date, slot.minute);
  const wall = wallPositionAt({ now: slot.at, timeZone });
  return instantOfWall(wall, timeZone) === slot.at ? wall : null;
}

function ringsOn(day, { answers, paused }, timeZone) {
  if (paused) return [];
  const ringOf = (slot, at) =>
    at === slot.at
      ? {
          id: reminderIdOf(day.date, slot.id),
          wall: wallOf(day, slot, timeZone),
        }
      : { id: snoozeIdOf(day.date, slot.id), wall: null };
  return day.slots
    .filter(({ id }) => !isAnswered(answers[id]))
    .flatMap((slot) =>
      ringTimesOf(slot, answers[slot.id])
        .filter(
          (at) => at === slot.at || !snoozeProblem(day, answers[slot.id].at),
        )
        .map((at) => ({
          ...ringOf(slot, at),
          at,
          slot,
          actions: snoozeProblem(day, at)
            ? ACTIONS_WITHOUT_SNOOZE
            : ALL_ACTIONS,
        })),
    );
}

function noticesOf({ plan, pause, testAt }, { now, timeZone }, { t }) {
  const notice = (id, at, wall) => ({
    id,
    at,
    wall,
    title: t(`notices.${id}Title`),
    body: t(`notices.${id}Body`),
    actions: [],
    slot: null,
  });
  const notices = testAt > now ? [notice("test", testAt, null)] : [];
  if (pause) {
    const { date, wakeAt, frame } = timetableOn(
      plan,
      addDays(pause.to, 1),
      timeZone,
    );
    notices.push(notice("pauseOver", wakeAt, wallPosition(date, frame.wake)));
  }
  return notices;
}

/**
 * What should be pending now. `logs` holds a day log for each of `pendingDates`, and
 * `rungThrough` is the wall time that had already rung before a flight west.
 */
export function pendingReminders(situation, moment, locale) {
  const { plan, logs, quietUntil, rungThrough } = situation;
  const { now, timeZone } = moment;
  const notices = noticesOf(situation, moment, locale);
  const isAhead = ({ at, wall }) =>
    at > now && at >= quietUntil && (wall === null || wall > rungThrough);

  const reminders = Object.entries(logs)
    .flatMap(([date, log]) =>
      ringsOn(timetableOn(plan, date, timeZone), log, timeZone),
    )
    .filter((ring) => isAhead(ring) && ring.at <= now + PENDING_HOURS * HOUR_MS)
    .sort(byTime)
    .slice(0, MAX_PENDING - notices.length)
    .map(({ slot, ...ring }, index, all) => {
      const message = slotMessage(slot, locale);
      return {
        ...ring,
        title: slotTitle(slot, locale),
        body:
          index === all.length - 1
            ? `${message} ${locale.t("notices.keepComing")}`
            : message,
        slot: { date: slot.date, slotId: slot.id },
      };
    });

  const minuteOf = (reminder) =>
    reminder && Math.floor(reminder.at / MINUTE_MS);
  return [...reminders, ...notices]
    .sort(byTime)
    .map((reminder, index, all) => ({
      ...reminder,
      sound: minuteOf(reminder) !== minuteOf(all[index - 1]),
    }));
}
