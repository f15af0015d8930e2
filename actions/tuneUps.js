import { readDayLogs, saveChanges } from "../storage/records.js";
import { todayIn } from "../storage/state.js";
import { withNotes } from "../utils/plan/edits.js";
import { replayEdit } from "../utils/plan/planRecords.js";
import { NOTES_KEY } from "../utils/records/keys.js";
import { weakStamp } from "../utils/records/stamps.js";
import { addDays, datesBetween } from "../utils/time/dates.js";
import { EVIDENCE_DAYS } from "../utils/tuneUps/patterns.js";
import { suggestTuneUp } from "../utils/tuneUps/suggest.js";
import { editPlan, editSchedule } from "./plan.js";

export async function lookForTuneUp({ store, present, tuneUp }) {
  const suggestion = await store.transact(async (tx) => {
    const { plan } = tx.state;
    if (!plan) return null;
    const moment = present();
    const today = todayIn(tx.state, moment);
    const logs = await readDayLogs(
      tx,
      datesBetween(addDays(today, -EVIDENCE_DAYS), addDays(today, -1)),
    );
    const found = suggestTuneUp(plan, logs, today, moment.timeZone);
    if (found?.isNew) {
      const value = {
        ...plan.notes,
        lastTuneUp: { id: found.id, offeredOn: today, applied: false },
      };
      await saveChanges(
        tx,
        [{ key: NOTES_KEY, value, stamp: weakStamp(moment.now) }],
        moment.now,
      );
    }
    return found;
  });
  tuneUp.set(suggestion);
}

export async function applyTuneUp(app, { opened, edited }) {
  await editSchedule(app, (plan) =>
    withNotes(replayEdit(opened, edited, plan), {
      lastTuneUp: { ...plan.notes.lastTuneUp, applied: true },
    }),
  );
  app.tuneUp.set(null);
}

export async function dismissTuneUp(app, { id }) {
  await editPlan(app, (plan) =>
    withNotes(plan, { dismissedTuneUps: [...plan.notes.dismissedTuneUps, id] }),
  );
  app.tuneUp.set(null);
}
