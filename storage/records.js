// Records in and out of their documents, inside a transaction.

import { groupBy } from "../utils/common/collections.js";

import { dayLogOf } from "../utils/progress/dayLog.js";
import { dateOfKey, isHistoryKey } from "../utils/records/keys.js";
import { mergeRecord } from "../utils/records/merge.js";
import { highestStamp, nextStamp } from "../utils/records/stamps.js";
import { parseOrRefuse } from "../utils/schemas/basics.js";
import { StampedRecord } from "../utils/schemas/record.js";
import { docOfKey, isMonthDoc, monthDoc } from "./names.js";
import { enqueue } from "./queue.js";
import { recount } from "./totals.js";

const byKey = (records) =>
  Object.fromEntries(records.map((record) => [record.key, record]));
const byDoc = (records) => groupBy(records, ({ key }) => docOfKey(key));
const recordIn = (doc, key) =>
  isHistoryKey(key) ? doc[dateOfKey(key)]?.[key] : doc[key];

export const recordsIn = (name, doc) =>
  isMonthDoc(name)
    ? Object.values(doc).flatMap(Object.values)
    : Object.values(doc);

export const readRecord = async (tx, key) =>
  recordIn(await tx.read(docOfKey(key)), key);

export const readDayLog = async (tx, date) =>
  dayLogOf((await tx.read(monthDoc(date)))[date]);

/** Gives { date: log }. */
export async function readDayLogs(tx, dates) {
  const logs = {};
  for (const date of dates) logs[date] = await readDayLog(tx, date);
  return logs;
}

/** Stores records as they are, whatever they replace. */
export async function putRecords(tx, records) {
  for (const [name, group] of byDoc(records)) {
    if (isMonthDoc(name)) {
      const month = await tx.read(name);
      const days = groupBy(group, ({ key }) => dateOfKey(key));
      await tx.assign(
        name,
        Object.fromEntries(
          [...days].map(([date, day]) => [
            date,
            { ...month[date], ...byKey(day) },
          ]),
        ),
      );
      await recount(tx, name, [...days.keys()]);
    } else {
      await tx.assign(name, byKey(group));
    }
  }
  tx.stamps.highest = Math.max(tx.stamps.highest, highestStamp(records));
}

/** Takes in records from elsewhere, and returns those that changed anything. */
export async function mergeRecords(tx, records) {
  const winners = [];
  for (const [name, group] of byDoc(records)) {
    const doc = await tx.read(name);
    for (const incoming of group) {
      const current = recordIn(doc, incoming.key);
      const winner = mergeRecord(current, incoming);
      if (winner !== current) winners.push(winner);
    }
  }
  await putRecords(tx, winners);
  return winners;
}

/**
 * Stamps, checks, stores and queues changes made on this phone. A change is { key, value },
 * with a `stamp` of its own if it should be weak. Either way it beats what it replaces.
 */
export async function saveChanges(tx, changes, now) {
  const strong = nextStamp(now, tx.stamps.highest);
  const records = [];
  for (const { key, value, stamp = strong } of changes) {
    const updatedAt = nextStamp(
      stamp,
      (await readRecord(tx, key))?.updatedAt ?? 0,
    );
    records.push(
      parseOrRefuse(
        StampedRecord,
        { key, value, updatedAt, device: tx.state.device.id },
        "invalid_record",
      ),
    );
  }
  await enqueue(
    tx,
    records.map(({ key }) => key),
  );
  await putRecords(tx, records);
}
