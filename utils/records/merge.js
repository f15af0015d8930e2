import { earlierOf } from "../time/dates.js";
import { PROFILE_KEY } from "./keys.js";

export const isSameWrite = (first, second) =>
  first?.updatedAt === second.updatedAt && first.device === second.device;

const isNewer = (record, than) =>
  record.updatedAt === than.updatedAt
    ? record.device > than.device
    : record.updatedAt > than.updatedAt;

export const earliestStarts = (first, second) => ({
  firstDay: earlierOf(first.firstDay, second.firstDay),
  trialStart: earlierOf(first.trialStart, second.trialStart),
});

/** Last write wins, on the phone and on the server. Returns `current` itself when nothing changes. */
export function mergeRecord(current, incoming) {
  if (!current) return incoming;
  const winner = isNewer(incoming, current) ? incoming : current;
  if (winner.key !== PROFILE_KEY) return winner;
  const starts = earliestStarts(current.value, incoming.value);
  const isEarliest =
    starts.firstDay === winner.value.firstDay &&
    starts.trialStart === winner.value.trialStart;
  return isEarliest
    ? winner
    : { ...winner, value: { ...winner.value, ...starts } };
}
