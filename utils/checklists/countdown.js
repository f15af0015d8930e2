// A countdown is { stepId, endsAt } while it runs and { stepId, leftMs } while it is paused.
// It keeps instants and counts no ticks, so time in the background changes nothing.
const SECOND_MS = 1000;

export const isRunning = (countdown) => countdown?.endsAt !== undefined;

export const readyCountdown = (step) => ({
  stepId: step.id,
  leftMs: step.durationSec * SECOND_MS,
});

export const msLeft = (countdown, now) =>
  isRunning(countdown) ? Math.max(0, countdown.endsAt - now) : countdown.leftMs;

export const startedOrPaused = (countdown, now) =>
  isRunning(countdown)
    ? { stepId: countdown.stepId, leftMs: msLeft(countdown, now) }
    : { stepId: countdown.stepId, endsAt: now + countdown.leftMs };

/** Runs on through timed steps as far as `now` allows. An untimed step waits for the user. */
export function advanceCountdown(running, openSteps, now) {
  const finished = [];
  let countdown = running;
  while (isRunning(countdown) && countdown.endsAt <= now) {
    const { stepId, endsAt } = countdown;
    const next = openSteps[openSteps.findIndex(({ id }) => id === stepId) + 1];
    finished.push(stepId);
    countdown = next?.durationSec
      ? startedOrPaused(readyCountdown(next), endsAt)
      : null;
  }
  return { countdown, finished };
}
