import { MESSAGE_VARIANTS } from "../../constants/limits.js";
import { weekNumber, weekdayOf } from "../time/dates.js";
import { layOutWeek } from "./layout.js";

/**
 * The message variant of each of a date's slots. It counts every use of the key since
 * 1970 under this plan, so the rotation carries on over nights and days off.
 */
export function variantsOn(plan, date) {
  const week = layOutWeek(plan);
  const today = weekdayOf(date);
  const uses = {};
  for (const { weekday, slots } of week) {
    const pastWeeks = weekNumber(date) + (weekday < today ? 1 : 0);
    for (const { messageKey } of slots)
      uses[messageKey] = (uses[messageKey] ?? 0) + pastWeeks;
  }
  return week[today].slots.map(
    ({ messageKey }) => uses[messageKey]++ % MESSAGE_VARIANTS,
  );
}
