import { memoize, times } from "../common/collections.js";
import { addMonths, dayOfMonth, daysInMonth, monthOf } from "../time/dates.js";
import { dayStateOf, tallyOn } from "./tally.js";

const NO_DAYS = [];

/** The counts of complete days between a month's breaks. Cached, so a tick recounts its own month only. */
const runsIn = memoize((tallies, dayCount) => {
  const runs = [0];
  for (const tally of times(dayCount, (index) => tallies[index])) {
    const state = dayStateOf(tally);
    if (state === "complete") runs[runs.length - 1] += 1;
    else if (state !== "paused" && tally?.[0] !== 0) runs.push(0);
  }
  return runs;
});

/** Yields each run of complete days, the current one first. */
function* runsBackFrom(totals, firstDay, today) {
  let run = dayStateOf(tallyOn(totals, today)) === "complete" ? 1 : 0;
  for (
    let month = monthOf(today);
    month >= monthOf(firstDay);
    month = addMonths(month, -1)
  ) {
    const endedDays =
      month === monthOf(today) ? dayOfMonth(today) - 1 : daysInMonth(month);
    const [last, ...earlier] = [
      ...runsIn(totals[month] ?? NO_DAYS, endedDays),
    ].reverse();
    run += last;
    for (const next of earlier) {
      yield run;
      run = next;
    }
  }
  yield run;
}

/** An unfinished today, a paused day and a day with nothing due neither break nor extend a streak. */
export const currentStreak = (totals, firstDay, today) =>
  runsBackFrom(totals, firstDay, today).next().value;

export const bestStreak = (totals, firstDay, today) =>
  Math.max(...runsBackFrom(totals, firstDay, today));
