import { MAX_BACKUP_BYTES } from "../constants/limits.js";
import { readBackup, writeBackup } from "../storage/backupFile.js";
import { isMonthDoc } from "../storage/names.js";
import { enqueue } from "../storage/queue.js";
import { mergeRecords } from "../storage/records.js";
import { planRecordsIn, todayIn } from "../storage/state.js";
import { Refusal } from "../utils/common/refusal.js";
import { withProfile } from "../utils/plan/edits.js";
import { planFromRecords } from "../utils/plan/planRecords.js";
import { earliestStarts } from "../utils/records/merge.js";
import { localDate } from "../utils/time/zones.js";
import { replacePlan } from "./plan.js";
import { keepNewerDraft } from "./studio.js";

export async function exportBackup({ store, files, present }, onProgress) {
  const text = await store.transact((tx) =>
    writeBackup(tx, present().now, onProgress),
  );
  await files.save({
    name: `dotwell-backup-${localDate(present())}.json`,
    mimeType: "application/json",
    text,
  });
}

export async function exportHistory(
  { store, files, present, locale },
  onProgress,
) {
  const { historyCsv, historyRows } = await import("../src/i18n/historyCsv.js");
  const moment = present();
  const today = todayIn(store.get(), moment);
  const names = (await store.transact((tx) => tx.names())).filter(isMonthDoc);
  const rowsOf = historyRows(today, moment.timeZone, locale());
  const months = [];
  for (const name of names) {
    months.push(rowsOf(...(await store.read([name]))));
    await onProgress(months.length / names.length);
  }
  await files.save({
    name: `dotwell-history-${localDate(moment)}.csv`,
    mimeType: "text/csv",
    text: historyCsv(months.flat(), locale()),
  });
}

/** Null if the user picks no file. Changes nothing. */
export async function chooseBackup({ files }, onProgress) {
  const file = await files.pick();
  if (file?.size > MAX_BACKUP_BYTES) throw new Refusal("backup_too_large");
  return file && readBackup(await file.arrayBuffer(), onProgress);
}

/** Neither a restore nor its undo can move dot 1 or the trial later. */
const keepingStarts = (plan, current) =>
  current
    ? withProfile(plan, earliestStarts(plan.profile, current.profile))
    : plan;

export function restoreBackup(
  { store, present },
  { plan, history, drafts },
  onProgress,
) {
  async function restore(tx) {
    for (const [index, records] of history.entries()) {
      await enqueue(
        tx,
        (await mergeRecords(tx, records)).map(({ key }) => key),
      );
      await onProgress((index + 1) / history.length / 2);
    }
    for (const draft of drafts) await keepNewerDraft(tx, draft);
    if (tx.state.plan) await tx.update("undo", () => planRecordsIn(tx.docs));
    await replacePlan(tx, keepingStarts(plan, tx.state.plan), present());
  }
  return store.transact(restore, {
    isAtomic: true,
    onProgress: (share) => onProgress(0.5 + share / 2),
  });
}

export const canUndoRestore = async ({ store }) =>
  (await store.transact((tx) => tx.names())).includes("undo");

/** Brings the earlier plan back. The merged history stays. */
export const undoRestore = ({ store, present }) =>
  store.transact(async (tx) => {
    await replacePlan(
      tx,
      keepingStarts(planFromRecords(await tx.read("undo")), tx.state.plan),
      present(),
    );
    await tx.update("undo", () => null);
  });
