import { createTurns } from "../../utils/common/turns.js";

const AFTER_THE_FRAME_MS = 150;

/** A job that runs once a burst of requests is over, never twice at once, and reports its own failure. */
export function createLaterJob(app, job) {
  const inTurn = createTurns();
  let timer = null;

  function cancel() {
    clearTimeout(timer);
    timer = null;
  }
  function run() {
    cancel();
    return inTurn(job).catch(app.report);
  }
  function requestIn(delayMs) {
    cancel();
    timer = setTimeout(run, delayMs);
  }

  return {
    run,
    cancel,
    requestIn,
    request: () => requestIn(AFTER_THE_FRAME_MS),
    /** Timers stop in the background, so what is waiting runs on the way there. */
    flush: () => timer !== null && run(),
  };
}
