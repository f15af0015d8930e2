import { layOutDay } from "../../utils/schedule/layout.js";
import { toTime } from "../../utils/time/minutes.js";
import { THURSDAY } from "./time.js";

/** The "HH:mm" times of one habit's slots on `weekday`. */
export const listSlotTimes = (plan, habitId, weekday = THURSDAY) =>
  layOutDay(plan, weekday)
    .slots.filter((slot) => slot.habitId === habitId)
    .map(({ minute }) => toTime(minute));

/** Returns a [start, end] pair for each check-in in `slots`. A missing half is undefined. */
export function listCheckInPairs(slots) {
  const findSlot = (role, position) =>
    slots.find((slot) => slot.role === role && slot.position === position);
  const positions = new Set(
    slots
      .filter(({ habitId }) => habitId === "screen")
      .map(({ position }) => position),
  );
  return [...positions].map((position) => [
    findSlot("checkInStart", position),
    findSlot("checkInEnd", position),
  ]);
}
