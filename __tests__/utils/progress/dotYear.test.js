import { TODAY } from "../../../test/helpers/time.js";
import { dotYearOf, placeInYears } from "../../../utils/progress/dotYear.js";
import { withTally } from "../../../utils/progress/tally.js";
import { addDays } from "../../../utils/time/dates.js";

test("day 366 is dot 1 of year 2", () => {
  expect(placeInYears(TODAY, addDays(TODAY, 365))).toEqual({ year: 2, dot: 1 });
});

test("a year has 365 dots, which are future after today", () => {
  const totals = withTally({}, TODAY, [10, 10, 0]);
  const { states } = dotYearOf(totals, TODAY, addDays(TODAY, 1), 1);
  expect(states).toEqual(["complete", "empty", ...Array(363).fill("future")]);
});

test("today's fill is the fraction of the 80% threshold that is done", () => {
  expect(
    dotYearOf(withTally({}, TODAY, [10, 4, 0]), TODAY, TODAY, 1).todayFill,
  ).toBe(0.5);
});
