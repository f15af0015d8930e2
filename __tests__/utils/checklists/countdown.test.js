import {
  advanceCountdown,
  msLeft,
  readyCountdown,
  startedOrPaused,
} from "../../../utils/checklists/countdown.js";

const STEPS = [30, 45, null, 60].map((durationSec, index) => ({
  id: index + 1,
  durationSec,
}));
const STARTED_AT_ZERO = startedOrPaused(readyCountdown(STEPS[0]), 0);

test("a paused countdown keeps its remaining time", () => {
  const paused = startedOrPaused(STARTED_AT_ZERO, 10_000);
  expect(msLeft(paused, 500_000)).toBe(20_000);
});

test("time in the background carries into the next step", () => {
  const { countdown, finished } = advanceCountdown(
    STARTED_AT_ZERO,
    STEPS,
    40_000,
  );
  expect(finished).toEqual([1]);
  expect(msLeft(countdown, 40_000)).toBe(35_000);
});

test("auto-advance stops at an untimed step", () => {
  expect(advanceCountdown(STARTED_AT_ZERO, STEPS, 900_000)).toEqual({
    countdown: null,
    finished: [1, 2],
  });
});
