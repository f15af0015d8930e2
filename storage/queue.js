// The queue names what the server has yet to receive: single records, and whole documents.
import { unique } from "../utils/common/collections.js";
import { isHistoryKey } from "../utils/records/keys.js";
import { docOfKey, isMonthDoc, isPlanDoc } from "./names.js";

const MAX_KEYS = 150;

/** A long queue folds its history into months, so that a tap never rewrites a long list. */
function withKeys(queue, added) {
  const keys = unique([...queue.keys, ...added]);
  if (keys.length === queue.keys.length) return queue;
  if (keys.length <= MAX_KEYS) return { ...queue, keys };
  return {
    keys: keys.filter((key) => !isHistoryKey(key)),
    docs: unique([...queue.docs, ...keys.filter(isHistoryKey).map(docOfKey)]),
  };
}

export async function enqueue(tx, keys) {
  const { owner } = await tx.read("sync");
  if (owner) await tx.update("queue", (queue) => withKeys(queue, keys));
}

/** The plan goes first, then the months from the newest. */
export async function enqueueEverything(tx) {
  const names = await tx.names();
  await tx.assign("queue", {
    keys: [],
    docs: [...names.filter(isPlanDoc), ...names.filter(isMonthDoc).reverse()],
  });
}

export const queueLength = ({ keys, docs }) => keys.length + docs.length;
