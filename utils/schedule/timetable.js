import { memoize } from "../common/collections.js";
import { weekdayOf } from "../time/dates.js";
import { MINUTE_MS } from "../time/minutes.js";
import { instantOf } from "../time/zones.js";
import { layOutDay } from "./layout.js";
import { variantsOn } from "./variants.js";

/** Works back from the boundary, so that a clock change reorders nothing and a check-in keeps its length. */
function instantsAcrossClockChange(slots, boundaryAt, instantAt) {
  const instants = [];
  const openCheckIns = new Map();
  let latest = boundaryAt;
  for (const { role, position, minute, windowMin } of [...slots].reverse()) {
    if (role === "checkInEnd") {
      const length = windowMin * MINUTE_MS;
      latest = Math.min(latest, instantAt(minute - windowMin) + length);
      openCheckIns.set(position, latest - length);
    } else if (role === "checkInStart") {
      latest = Math.min(latest, openCheckIns.get(position));
      openCheckIns.delete(position);
    } else {
      latest = Math.min(
        latest,
        Math.max(instantAt(minute), ...openCheckIns.values()),
      );
    }
    instants.unshift(latest);
  }
  return instants;
}

/** A day's layout on a date and in a zone: each slot gains its instant and its message variant. */
export const timetableOn = memoize((plan, date, timeZone) => {
  const { frame, slots } = layOutDay(plan, weekdayOf(date));
  const instantAt = (minute) => instantOf(date, minute, timeZone);
  const wakeAt = instantAt(frame.wake);
  const boundaryAt = instantAt(frame.boundary);
  // Zone look-ups are slow, and only a day with a clock change needs one for each slot.
  const afterWake = (minute) => wakeAt + (minute - frame.wake) * MINUTE_MS;
  const hasClockChange =
    afterWake(frame.boundary) !== boundaryAt ||
    afterWake(frame.wake - 60) !== instantAt(frame.wake - 60);
  const instants = hasClockChange
    ? instantsAcrossClockChange(slots, boundaryAt, instantAt)
    : slots.map(({ minute }) => afterWake(minute));
  const variants = variantsOn(plan, date);
  return {
    date,
    frame,
    wakeAt: Math.min(wakeAt, ...instants),
    boundaryAt,
    hasClockChange,
    slots: slots.map((slot, index) => ({
      ...slot,
      date,
      at: instants[index],
      variant: variants[index],
    })),
  };
});
