import { useState } from "react";
import { saveScheduleForm, startPlan } from "../actions/plan.js";
import { askPermission } from "../actions/reminders.js";
import { DEFAULT_PLAN } from "../constants/defaults.js";
import { useApp, useStored } from "../context/AppContext.js";
import { useAccess } from "./common/useAccess.js";
import { useExits } from "./common/useExits.js";
import { useLeaveGuard } from "./common/useLeaveGuard.js";
import { usePlanForm } from "./common/usePlanForm.js";
import { useSystemBack } from "./common/useSystemBack.js";
import { useTask } from "./common/useTask.js";

const STEPS = [
  "hours",
  "weekend",
  "body",
  "activity",
  "bottle",
  "sitting",
  "checkIns",
  "tone",
];

function useSteps(form, save) {
  const [run] = useTask();
  const { onBack } = useExits();
  const [index, setIndex] = useState(0);

  function stepBack() {
    // Discards an invalid value, which would otherwise block the earlier step.
    form.edit(() => form.preview);
    setIndex(index - 1);
  }

  useSystemBack(index > 0, stepBack);

  async function finish() {
    const plan = await form.confirmed();
    if (plan) await save(plan);
  }

  async function stepOn() {
    if (STEPS[index] === "bottle" ? await form.confirmed() : form.isSound)
      setIndex(index + 1);
  }

  return {
    form,
    step: STEPS[index],
    position: index + 1,
    total: STEPS.length,
    back: index > 0 ? stepBack : onBack,
    next: () => run(index === STEPS.length - 1 ? finish : stepOn),
    finish: () => run(finish),
  };
}

export function useFirstQuiz() {
  const app = useApp();
  const form = usePlanForm(DEFAULT_PLAN);
  async function start(plan) {
    await startPlan(app, plan);
    askPermission(app).catch(app.report);
  }

  const steps = useSteps(form, start);
  // Quick Start keeps whatever was already answered, and leaves the rest at its default.
  return { ...steps, quickStart: steps.position === 1 && steps.finish };
}

export function useRetakenQuiz() {
  const app = useApp();
  const form = usePlanForm(useStored(({ plan }) => plan));
  const leave = useLeaveGuard(form.isEdited);
  const steps = useSteps(form, (plan) =>
    saveScheduleForm(app, form.opened, plan).then(leave),
  );
  return { ...steps, isLocked: useAccess().isLocked && !form.isEdited };
}
