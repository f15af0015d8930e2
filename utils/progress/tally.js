// A tally is [due, done, paused]. Totals hold one for each day: { "2027-01": [tally, …] }.
import {
  addMonths,
  dateIn,
  dayOfMonth,
  daysInMonth,
  monthOf,
} from "../time/dates.js";
import { countsAsDue, entriesOf, isDone } from "./dayLog.js";

/** Null for a day of which nothing is known. */
export function tallyOf(log) {
  const due = entriesOf(log).filter(countsAsDue);
  if (!log.due && !log.paused && due.length === 0) return null;
  return [
    due.length,
    due.filter(({ answer }) => isDone(answer)).length,
    Number(log.paused),
  ];
}

export const tallyOn = (totals, date) =>
  totals[monthOf(date)]?.[dayOfMonth(date) - 1] ?? null;

export function withTally(totals, date, tally) {
  const days = [...(totals[monthOf(date)] ?? [])];
  days[dayOfMonth(date) - 1] = tally;
  return {
    ...totals,
    [monthOf(date)]: Array.from(days, (each) => each ?? null),
  };
}

/** Includes both ends. Walks by month, since ten years of date arithmetic would show in a tap. */
export function talliesBetween(totals, from, to) {
  const tallies = [];
  for (
    let month = monthOf(from);
    month <= monthOf(to);
    month = addMonths(month, 1)
  ) {
    const first = month === monthOf(from) ? dayOfMonth(from) : 1;
    const last = month === monthOf(to) ? dayOfMonth(to) : daysInMonth(month);
    for (let day = first; day <= last; day++)
      tallies.push(totals[month]?.[day - 1] ?? null);
  }
  return tallies;
}

export const doneNeeded = (due) => Math.ceil((due * 4) / 5);

export function dayStateOf(tally) {
  if (!tally) return "empty";
  const [due, done, paused] = tally;
  if (paused) return "paused";
  if (done === 0) return "empty";
  return done >= doneNeeded(due) ? "complete" : "partial";
}

export const isPausedOn = (totals, date) =>
  dayStateOf(tallyOn(totals, date)) === "paused";

/** The earliest date that the totals know of, or null. */
export function firstDateIn(totals) {
  const month = Object.keys(totals)
    .sort()
    .find((each) => totals[each].some(Boolean));
  return month ? dateIn(month, totals[month].findIndex(Boolean) + 1) : null;
}
