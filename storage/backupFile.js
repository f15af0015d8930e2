// docs/backup.md describes the format.
import * as v from "valibot";
import { Refusal } from "../utils/common/refusal.js";
import { planFromRecords } from "../utils/plan/planRecords.js";
import { Instant, Month } from "../utils/schemas/basics.js";
import { Draft } from "../utils/schemas/lifestyle.js";
import { StampedRecord } from "../utils/schemas/record.js";
import { packMonth, unpackMonth } from "./monthCodec.js";
import { docId, isDraftDoc, isMonthDoc, monthDoc } from "./names.js";
import { recordsIn } from "./records.js";
import { planRecordsIn } from "./state.js";

const SIGNATURE = "dotwell-backup";
const FORMAT_VERSION = 1;

const Records = v.array(StampedRecord);
const BackupFile = v.object({
  version: v.literal(FORMAT_VERSION),
  exportedAt: Instant,
  plan: Records,
  months: v.record(Month, v.unknown()),
  drafts: v.array(Draft),
});

export async function writeBackup(tx, now, onProgress) {
  const names = await tx.names();
  const monthNames = names.filter(isMonthDoc);
  const months = {};
  for (const [index, name] of monthNames.entries()) {
    months[docId(name)] = packMonth(await tx.read(name));
    await onProgress((index + 1) / monthNames.length);
  }
  const drafts = await Promise.all(names.filter(isDraftDoc).map(tx.read));
  return JSON.stringify({
    format: SIGNATURE,
    version: FORMAT_VERSION,
    exportedAt: now,
    plan: planRecordsIn(tx.docs),
    months,
    drafts,
  });
}

/** `fatal` rejects other encodings, which would otherwise corrupt non-ASCII titles. */
function decodeUtf8(fileBytes) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(fileBytes);
  } catch (cause) {
    throw new Refusal("backup_encoding", {}, { cause });
  }
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Refusal(
      text.includes(SIGNATURE) ? "backup_truncated" : "backup_foreign",
      {},
      { cause },
    );
  }
}

/** Validates every record in `fileBytes` and returns { exportedAt, plan, history, drafts }. */
export async function readBackup(fileBytes, onProgress) {
  const file = parseJson(decodeUtf8(fileBytes));
  if (file?.format !== SIGNATURE) throw new Refusal("backup_foreign");
  if (file.version > FORMAT_VERSION) throw new Refusal("backup_newer");
  try {
    const { exportedAt, plan, months, drafts } = v.parse(BackupFile, file);
    const history = [];
    for (const [month, packed] of Object.entries(months)) {
      history.push(
        v.parse(Records, recordsIn(monthDoc(month), unpackMonth(packed))),
      );
      await onProgress(history.length / Object.keys(months).length);
    }
    return {
      exportedAt,
      plan: v.parse(v.nonNullable(v.any()), planFromRecords(plan)),
      history,
      drafts,
    };
  } catch (cause) {
    throw new Refusal("backup_damaged", {}, { cause });
  }
}
