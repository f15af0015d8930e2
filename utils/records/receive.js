import { dequal } from "dequal/lite";
import { MINUTE_MS } from "../time/minutes.js";
import { mergeRecord } from "./merge.js";
import { nextStamp } from "./stamps.js";

const TOLERATED_SKEW_MS = 5 * MINUTE_MS;

/** What a server keeps of a pushed record. A far-future stamp is pulled back, or no other phone could ever beat it. */
export function receiveRecord(current, incoming, { now, isReplay }) {
  const isRestamped = incoming.updatedAt > now + TOLERATED_SKEW_MS;
  const isRepeat =
    isRestamped &&
    current?.device === incoming.device &&
    dequal(current.value, incoming.value);
  const arriving = isRestamped
    ? { ...incoming, updatedAt: nextStamp(now, current?.updatedAt ?? 0) }
    : incoming;
  const kept =
    current && (isReplay || isRepeat)
      ? current
      : mergeRecord(current, arriving);
  return {
    kept,
    isRestamped,
    isNew: kept !== current,
    isAsSent: dequal(kept, incoming),
  };
}
