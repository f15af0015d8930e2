import { saveScheduleForm } from "../../actions/plan.js";
import { useApp, useStored } from "../../context/AppContext.js";
import { useLocale } from "../../context/ThemeContext.js";
import { Refusal } from "../../utils/common/refusal.js";
import { useAccess } from "./useAccess.js";
import { useExits } from "./useExits.js";
import { useLeaveGuard } from "./useLeaveGuard.js";
import { usePlanForm } from "./usePlanForm.js";
import { useTask } from "./useTask.js";

/** What every screen that edits the saved schedule shares. */
export function useScheduleEditor(prepare) {
  const app = useApp();
  const form = usePlanForm(
    useStored(({ plan }) => plan),
    prepare,
  );
  const leave = useLeaveGuard(form.isEdited);
  const [run] = useTask();

  async function commit() {
    if (!form.isSound) throw new Refusal("check_fields");
    const plan = await form.confirmed();
    if (!plan) return;
    await saveScheduleForm(app, form.opened, plan);
    leave();
  }

  return {
    t: useLocale().t,
    exits: useExits(),
    // A trial that ends in mid-edit leaves the form alone, and Save leads to the Paywall.
    isLocked: useAccess().isLocked && !form.isEdited,
    form,
    run,
    leave,
    commit,
    save: () => run(commit),
  };
}
