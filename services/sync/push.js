import { MAX_BATCH_RECORDS, MAX_BODY_BYTES } from "../../constants/limits.js";
import { enqueue, queueLength } from "../../storage/queue.js";
import { putRecords, readRecord, recordsIn } from "../../storage/records.js";
import { isSameWrite } from "../../utils/records/merge.js";

const MAX_UTF8_BYTES_A_CODE_UNIT = 3;
const MAX_REFUSALS_KEPT = 20;

function inBatches(records) {
  const batches = [];
  let room = 0;
  for (const record of records) {
    const size = JSON.stringify(record).length * MAX_UTF8_BYTES_A_CODE_UNIT;
    if (
      size > room ||
      batches[batches.length - 1].length === MAX_BATCH_RECORDS
    ) {
      batches.push([]);
      room = MAX_BODY_BYTES;
    }
    batches[batches.length - 1].push(record);
    room -= size;
  }
  return batches;
}

/** The front of the queue: all its single records, or else its first document. */
const frontOf = ({ keys, docs }) =>
  keys.length > 0 ? { keys, docs: [] } : { keys: [], docs: docs.slice(0, 1) };

async function recordsOf(tx, { keys, docs }) {
  const records = [];
  for (const key of keys) records.push(await readRecord(tx, key));
  for (const name of docs)
    records.push(...recordsIn(name, await tx.read(name)));
  // A kill can leave a queue entry whose edit was never written.
  return records.filter(Boolean);
}

async function applyReceipt(
  tx,
  sent,
  { previousCursor, cursor, corrections, refused },
) {
  const sentByKey = new Map(sent.map((record) => [record.key, record]));
  const accepted = [];
  for (const correction of corrections) {
    const original = sentByKey.get(correction.key);
    if (
      !original ||
      !isSameWrite(await readRecord(tx, correction.key), original)
    )
      continue;
    accepted.push(correction);
    // The server pulled a stamp back from the future, so later ones must not build on it.
    if (correction.updatedAt < original.updatedAt) tx.stamps.highest = 0;
  }
  await putRecords(tx, accepted);
  const sync = await tx.read("sync");
  await tx.assign("sync", {
    // With nothing from other phones in between, there is no need to pull our own batch back.
    cursor: sync.cursor === previousCursor ? cursor : sync.cursor,
    refused: [
      ...refused,
      ...sync.refused.filter(({ key }) => !sentByKey.has(key)),
    ].slice(0, MAX_REFUSALS_KEPT),
  });
  return accepted;
}

/** Takes a part off the queue, except for records that changed while it was on its way. */
async function acknowledge(tx, part, delivered) {
  const changedSince = (await recordsOf(tx, part)).filter(
    (record) => !isSameWrite(delivered.get(record.key), record),
  );
  await tx.update("queue", ({ keys, docs }) => ({
    keys: keys.filter((key) => !part.keys.includes(key)),
    docs: docs.filter((name) => !part.docs.includes(name)),
  }));
  await enqueue(
    tx,
    changedSince.map(({ key }) => key),
  );
}

async function numberBatch(tx) {
  const batch = (await tx.read("sync")).batch + 1;
  await tx.assign("sync", { batch });
  return batch;
}

export async function pushAll({ api, token, transact }) {
  const readQueue = () => transact((tx) => tx.read("queue"));
  for (
    let queue = await readQueue();
    queueLength(queue) > 0;
    queue = await readQueue()
  ) {
    const part = frontOf(queue);
    const delivered = new Map();
    for (const records of inBatches(
      await transact((tx) => recordsOf(tx, part)),
    )) {
      const receipt = await api.push(
        token,
        await transact(numberBatch),
        records,
      );
      const corrected = await transact((tx) =>
        applyReceipt(tx, records, receipt),
      );
      for (const record of [...records, ...corrected])
        delivered.set(record.key, record);
    }
    await transact((tx) => acknowledge(tx, part, delivered));
  }
}
