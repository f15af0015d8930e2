import { DOTS_A_YEAR } from "../../constants/limits.js";
import { addDays, daysBetween } from "../time/dates.js";
import { dayStateOf, doneNeeded, talliesBetween, tallyOn } from "./tally.js";

/** Day 366 is dot 1 of year 2. */
export function placeInYears(firstDay, date) {
  const index = daysBetween(firstDay, date);
  return {
    year: Math.floor(index / DOTS_A_YEAR) + 1,
    dot: (index % DOTS_A_YEAR) + 1,
  };
}

export const startOfDotYear = (firstDay, year) =>
  addDays(firstDay, (year - 1) * DOTS_A_YEAR);

export function dotStateOf(tally, isAhead) {
  const state = dayStateOf(tally);
  return isAhead && state !== "paused" ? "future" : state;
}

/** `todayFill` runs from 0 to 1 as today nears complete. `todayIndex` is past the end in an earlier year. */
export function dotYearOf(totals, firstDay, today, year) {
  const start = startOfDotYear(firstDay, year);
  const todayIndex = daysBetween(start, today);
  const [due, done] = tallyOn(totals, today) ?? [0, 0];
  return {
    states: talliesBetween(totals, start, addDays(start, DOTS_A_YEAR - 1)).map(
      (tally, index) => dotStateOf(tally, index > todayIndex),
    ),
    todayIndex,
    todayFill: done && Math.min(1, done / doneNeeded(due)),
  };
}
