import { MAX_PAUSE_DAYS } from "../../constants/limits.js";
import { addDays } from "../time/dates.js";
import { dayStateOf, isPausedOn, talliesBetween } from "./tally.js";

export const lastPausableDay = (today) => addDays(today, MAX_PAUSE_DAYS);

/** The pause that is on, or else the next one planned, as { from, to }. */
export function nextPause(totals, today) {
  const startsIn = talliesBetween(totals, today, lastPausableDay(today))
    .map(dayStateOf)
    .indexOf("paused");
  if (startsIn === -1) return null;
  const from = addDays(today, startsIn);
  let to = from;
  while (isPausedOn(totals, addDays(to, 1))) to = addDays(to, 1);
  return { from, to };
}
