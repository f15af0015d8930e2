import { withProfile } from "../utils/plan/edits.js";
import { editPlan } from "./plan.js";

/** For tone, units and language, which change no reminder's time. */
export const setPreference = (app, fields) =>
  editPlan(app, (plan) => withProfile(plan, fields));

export const setTheme = ({ store }, theme) => store.updateDevice({ theme });

/** Both writes are queued at once, ahead of the restart that a change of direction brings on a phone. */
export async function setLanguage(app, language) {
  await Promise.all([
    app.store.updateDevice({ language }),
    app.store.get().plan && setPreference(app, { language }),
  ]);
}

/** Native views take a new direction only after a restart. The note keeps one that fails from looping. */
export async function applyDirection(
  { store, system },
  { language, direction },
) {
  const needsRestart = system.setDirection(direction, language);
  const reloadedFor = needsRestart ? direction : null;
  if (reloadedFor === store.get().device.reloadedFor) return;
  await store.updateDevice({ reloadedFor });
  if (needsRestart) await system.restart();
}

export const dismissExactAlarms = ({ store }) =>
  store.updateDevice({ exactAlarmsOffered: true });

export async function openExactAlarms(app) {
  await app.system.openExactAlarms();
  await dismissExactAlarms(app);
}
