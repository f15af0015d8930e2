import { createTurns } from "../../utils/common/turns.js";

// Long enough that the job does not delay the frame for the change that triggered it.
const DEFAULT_DELAY_MS = 400;

/** Debounces `job`. Runs are serialised, and a failure goes to `app.report`. */
export function createDebouncedJob(app, job) {
  const runSerially = createTurns();
  let timer = null;

  function cancel() {
    clearTimeout(timer);
    timer = null;
  }

  function run() {
    cancel();
    return runSerially(job).catch(app.report);
  }

  function requestIn(delayMs) {
    cancel();
    timer = setTimeout(run, delayMs);
  }

  return {
    run,
    cancel,
    requestIn,
    request: () => requestIn(DEFAULT_DELAY_MS),
    /** Runs a pending request now. Call it before the app is suspended, when timers stop. */
    flush: () => timer !== null && run(),
  };
}
