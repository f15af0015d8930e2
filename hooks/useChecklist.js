import { useEffect } from "react";
import { tickSteps } from "../actions/answers.js";
import { useApp, useSignal } from "../context/AppContext.js";
import {
  advanceCountdown,
  isRunning,
  msLeft,
  readyCountdown,
  startedOrPaused,
} from "../utils/checklists/countdown.js";
import { useSeconds } from "./common/useSeconds.js";

/** Timers stop when the screen locks, which would delay the haptic at the end of a step. */
function useKeepAwake(isEnabled) {
  const { system, report } = useApp();
  useEffect(() => {
    if (!isEnabled) return undefined;
    system.setKeepAwake(true).catch(report);
    return () => {
      system.setKeepAwake(false).catch(report);
    };
  }, [system, report, isEnabled]);
}

export function useChecklist(target, steps, stepsDone) {
  const app = useApp();
  const countdownKey = `${target.date}/${target.slotId}`;
  const savedCountdown = useSignal(app.countdowns)[countdownKey];
  const saveCountdown = (nextCountdown) =>
    app.countdowns.set({
      ...app.countdowns.get(),
      [countdownKey]: nextCountdown,
    });
  const openSteps = steps.filter(({ id }) => !stepsDone.includes(id));
  // A step that is ticked by hand takes its countdown with it.
  const current = openSteps.find(({ id }) => id === savedCountdown?.stepId);
  const step = current ?? openSteps.find(({ durationSec }) => durationSec);
  const countdown = current ? savedCountdown : step && readyCountdown(step);

  const save = (stepIds, isTicked) =>
    tickSteps(app, target, stepIds, isTicked).catch(app.report);

  const now = useSeconds(isRunning(countdown), (at) => {
    const { finished, countdown: next } = advanceCountdown(
      countdown,
      openSteps,
      at,
    );
    if (finished.length === 0) return;
    saveCountdown(next);
    save(finished, true);
    app.system.buzz();
  });

  useKeepAwake(isRunning(countdown));

  const idleState = current ? "paused" : "ready";
  return {
    steps,
    stepsDone,
    tick(stepIds, isTicked) {
      if (stepIds.includes(savedCountdown?.stepId)) saveCountdown(null);
      save(stepIds, isTicked);
    },
    timer: step && {
      step,
      leftMs: msLeft(countdown, now),
      state: isRunning(countdown) ? "running" : idleState,
      toggle: () => saveCountdown(startedOrPaused(countdown, app.clock.now())),
    },
  };
}
