import { isEarlierId } from "../schedule/slotIds.js";
import { snoozeEnd } from "../schedule/snooze.js";
import { timetableOn } from "../schedule/timetable.js";
import { addDays, datesBetween, daysBetween } from "../time/dates.js";
import { MINUTE_MS } from "../time/minutes.js";
import { localDate } from "../time/zones.js";
import {
  entriesOf,
  explainEntry,
  isAnswered,
  isDone,
  outcomeOf,
} from "./dayLog.js";
import { isPausedOn } from "./tally.js";

const STAYS_CURRENT_MS = 30 * MINUTE_MS;

/** A snooze stands in for the slot's own time, unless that is later still. */
export function ringTimesOf(slot, answer) {
  if (answer?.status !== "snoozed") return [slot.at];
  const end = snoozeEnd(answer.at);
  return slot.at > end ? [end, slot.at] : [end];
}

/** The minute of the day at which something rings, told from the slot that it belongs to. */
export const minuteOfRing = (slot, at) =>
  slot.minute + Math.floor((at - slot.at) / MINUTE_MS);

function upNext(slots, answers, now) {
  const rings = slots
    .filter(({ id }) => !isAnswered(answers[id]))
    .flatMap((slot) =>
      ringTimesOf(slot, answers[slot.id]).map((at) => ({ slot, at })),
    )
    .sort((first, second) => first.at - second.at);
  const justRung = rings.filter(
    ({ at }) => at <= now && now - at < STAYS_CURRENT_MS,
  );
  return justRung.pop() ?? rings.find(({ at }) => at > now);
}

/** The first slot of the next unpaused day. `when` follows the calendar, since a night shift's next day can start today. */
function findNextDaySlot({ plan, totals }, today, moment) {
  const getFirstSlot = (date) =>
    timetableOn(plan, date, moment.timeZone).slots[0];
  const nextDate = datesBetween(addDays(today, 1), addDays(today, 7)).find(
    (date) => !isPausedOn(totals, date) && getFirstSlot(date),
  );
  if (!nextDate) return undefined;

  const slot = getFirstSlot(nextDate);
  const dayOffset = daysBetween(
    localDate(moment),
    localDate({ ...moment, now: slot.at }),
  );
  return {
    slot,
    minute: slot.minute,
    when: ["next", "tomorrow"][dayOffset] ?? "later",
  };
}

/** What Home puts first: a reminder that has just rung, the next one, or why there is none. Null on a paused day. */
export function outlookOf({ plan, totals, log }, today, { now, timeZone }) {
  if (log.paused) return null;
  const { slots, boundaryAt } = timetableOn(plan, today, timeZone);
  const isClosed = now >= boundaryAt + MINUTE_MS;
  const ring = !isClosed && upNext(slots, log.answers, now);
  if (ring)
    return {
      slot: ring.slot,
      minute: minuteOfRing(ring.slot, ring.at),
      when: ring.at <= now ? "now" : "next",
    };
  return {
    rest: isClosed ? "closed" : "clear",
    ...findNextDaySlot({ plan, totals }, today, { now, timeZone }),
  };
}

export const historyOf = (log, hasDayEnded, isWanted = () => true) =>
  entriesOf(log)
    .filter(isWanted)
    .map((entry) => ({
      ...explainEntry(entry),
      outcome: outcomeOf(entry, log, hasDayEnded),
    }));

/** The Dones that no longer sit on one of today's slots. */
export const doneEarlier = (log, slots) =>
  historyOf(
    log,
    false,
    ({ id, answer }) =>
      isEarlierId(id) ||
      (isDone(answer) && !slots.some((slot) => slot.id === id)),
  ).sort((first, second) => first.minute - second.minute);
