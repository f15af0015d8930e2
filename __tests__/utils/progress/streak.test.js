import { bestStreak, currentStreak } from "../../../utils/progress/streak.js";
import { withTally } from "../../../utils/progress/tally.js";
import { addDays } from "../../../utils/time/dates.js";

// Near the end of a year, so that short sequences cross a month boundary.
const FIRST_DAY = "2026-12-30";
const COMPLETE = [10, 8, 0];
const PARTIAL = [10, 7, 0];
const PAUSED = [10, 0, 1];
const NOTHING_DUE = [0, 0, 0];
const NEVER_OPENED = null;

/** The last of `tallies` is today. */
function computeStreaks(tallies) {
  const totals = tallies.reduce(
    (result, tally, index) =>
      withTally(result, addDays(FIRST_DAY, index), tally),
    {},
  );
  const today = addDays(FIRST_DAY, tallies.length - 1);
  return {
    current: currentStreak(totals, FIRST_DAY, today),
    best: bestStreak(totals, FIRST_DAY, today),
  };
}

test.each([
  ["counts a complete today", [COMPLETE, COMPLETE, COMPLETE], 3],
  ["ignores an unfinished today", [COMPLETE, COMPLETE, PARTIAL], 2],
  ["ignores a paused day", [COMPLETE, PAUSED, COMPLETE], 2],
  ["ignores a day with nothing due", [COMPLETE, NOTHING_DUE, COMPLETE], 2],
  ["resets after a partial day", [COMPLETE, PARTIAL, COMPLETE], 1],
  [
    "resets after a day that was never opened",
    [COMPLETE, NEVER_OPENED, PARTIAL],
    0,
  ],
  ["continues past day 365", Array(400).fill(COMPLETE), 400],
])("the current streak %s", (_description, tallies, expectedStreak) => {
  expect(computeStreaks(tallies).current).toBe(expectedStreak);
});

test("the best streak is the longest run", () => {
  expect(
    computeStreaks([COMPLETE, COMPLETE, COMPLETE, PARTIAL, COMPLETE]).best,
  ).toBe(3);
});
