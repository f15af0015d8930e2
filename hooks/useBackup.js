import { useCallback, useState } from "react";
import {
  canUndoRestore,
  chooseBackup,
  exportBackup,
  exportHistory,
  restoreBackup,
  undoRestore,
} from "../actions/backup.js";
import { askPermission } from "../actions/reminders.js";
import { useApp, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { planSummary } from "../src/i18n/habitText.js";
import { isAnswered } from "../utils/progress/dayLog.js";
import { localDate } from "../utils/time/zones.js";
import { confirm } from "./common/ask.js";
import { useExits } from "./common/useExits.js";
import { useLoaded } from "./common/useLoaded.js";
import { useTask } from "./common/useTask.js";

const PROGRESS_STEP = 0.1;

/** Shows progress in steps, and lets a frame through at each. */
function reportingTo(setShare) {
  let shown = 0;
  return async (share) => {
    if (share - shown < PROGRESS_STEP) return;
    shown = share;
    setShare(share);
    await new Promise((resolve) => setTimeout(resolve));
  };
}

function factsOf({ exportedAt, plan, history, drafts }, { timeZone }, locale) {
  const { t, format } = locale;
  return {
    madeOn: format.date(localDate({ now: exportedAt, timeZone }), "full"),
    plan: planSummary(plan, locale),
    history: t("backup.answersSince", {
      answers: format.number(
        history.flat().filter(({ value }) => isAnswered(value)).length,
      ),
      date: format.date(plan.profile.firstDay, "full"),
    }),
    ...(drafts.length > 0 && { drafts: format.number(drafts.length) }),
  };
}

export function useBackup() {
  const app = useApp();
  const locale = useLocale();
  const exits = useExits();
  const hasPlan = useStored(({ plan }) => plan !== null);
  const undoable = useLoaded(useCallback(() => canUndoRestore(app), [app]));
  const [share, setShare] = useState(null);
  const [chosen, setChosen] = useState(null);
  const [error, setError] = useState(null);
  const [run] = useTask(setError);

  const withProgress = (job) => () =>
    run(() => {
      setError(null);
      return job(app, reportingTo(setShare)).finally(() => setShare(null));
    });

  async function choose(_, onProgress) {
    const backup = await chooseBackup(app, onProgress);
    setChosen(
      backup && { backup, facts: factsOf(backup, app.present(), locale) },
    );
  }

  async function restore(_, onProgress) {
    setChosen(null);
    await restoreBackup(app, chosen.backup, onProgress);
    app.toast.set({ message: locale.t("backup.restored") });
    undoable.reload();
    if (hasPlan) return;
    askPermission(app).catch(app.report);
    exits.onHome();
  }

  async function undo() {
    if (await confirm(app, "undoRestore", { kind: "main" }))
      await undoRestore(app).then(undoable.reload);
  }

  return {
    t: locale.t,
    exits,
    hasPlan,
    share,
    error,
    exportBackup: withProgress(exportBackup),
    exportHistory: withProgress(exportHistory),
    choose: withProgress(choose),
    undo: undoable.data && withProgress(undo),
    preview: chosen && {
      facts: chosen.facts,
      onConfirm: withProgress(restore),
      onCancel: () => setChosen(null),
    },
  };
}
