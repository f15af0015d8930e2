import { buildPlan } from "../../../test/helpers/builders.js";
import { createMoment } from "../../../test/helpers/time.js";
import { firstDayOf, todayOf } from "../../../utils/schedule/today.js";

const LATE_HOURS = { wakeTime: "09:00", bedTime: "01:30" };
const NIGHT_SHIFT_HOURS = { wakeTime: "20:00", bedTime: "11:00" };

test.each([
  [{}, "2027-01-12T02:59", "2027-01-11"],
  [{}, "2027-01-12T03:00", "2027-01-12"],
  [LATE_HOURS, "2027-01-12T00:40", "2027-01-11"],
  [NIGHT_SHIFT_HOURS, "2027-01-12T15:29", "2027-01-11"],
  [NIGHT_SHIFT_HOURS, "2027-01-12T15:30", "2027-01-12"],
])("with hours %j, %s belongs to %s", (profile, localTime, expectedDate) => {
  expect(todayOf(buildPlan({ profile }).profile, createMoment(localTime))).toBe(
    expectedDate,
  );
});

test("today is never before the first day", () => {
  expect(todayOf(buildPlan().profile, createMoment("2027-01-07T01:00"))).toBe(
    "2027-01-07",
  );
});

test.each([
  [{}, "2027-01-07T23:30", "2027-01-07"],
  [{}, "2027-01-08T00:10", "2027-01-08"],
  [LATE_HOURS, "2027-01-08T00:10", "2027-01-07"],
])(
  "with hours %j, a set-up at %s makes %s the first day",
  (profile, localTime, expectedDate) => {
    expect(firstDayOf(buildPlan({ profile }), createMoment(localTime))).toBe(
      expectedDate,
    );
  },
);
