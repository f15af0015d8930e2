import { DEFAULT_PROFILE } from "../../../constants/defaults.js";
import { frameProblem, shortNight } from "../../../utils/schedule/frame.js";

test.each([
  ["11:59", "day_too_short"],
  ["12:00", null],
  ["04:00", null],
  ["04:01", "night_too_short"],
  ["07:00", "day_too_short"],
])(
  "with wake 07:00, bed %s gives the error code %s",
  (bedTime, expectedCode) => {
    expect(frameProblem({ ...DEFAULT_PROFILE, bedTime })).toBe(expectedCode);
  },
);

test("a weekend shift that leaves under 7 hours of sleep is reported for Monday", () => {
  expect(shortNight({ ...DEFAULT_PROFILE, weekendShiftMin: 90 })).toEqual({
    weekday: 1,
    minutes: 390,
  });
});

test("a weekend shift that leaves 7 hours of sleep is not reported", () => {
  expect(shortNight({ ...DEFAULT_PROFILE, weekendShiftMin: 60 })).toBeNull();
});
