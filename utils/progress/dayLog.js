import { memoize } from "../common/collections.js";
import { isBaseHabit } from "../plan/habits.js";
import { idOfKey, kindOf } from "../records/keys.js";
import { readSlotId } from "../schedule/slotIds.js";

const NO_RECORDS = {};

const readLog = memoize((records) => {
  const log = { due: null, paused: false, answers: {} };
  for (const { key, value } of Object.values(records)) {
    const kind = kindOf(key);
    if (kind === "due") log.due = value;
    else if (kind === "pause") log.paused = value;
    else if (value) log.answers[idOfKey(key)] = value;
  }
  return log;
});

/** One day's records as { due, paused, answers }. */
export const dayLogOf = (records = NO_RECORDS) => readLog(records);

export const isDone = (answer) => answer?.status === "done";
export const isAnswered = (answer) =>
  isDone(answer) || answer?.status === "skipped";

/** Each line of a day with its answer. A Done from another phone's plan has no minute. */
export function entriesOf({ due, answers }) {
  const listed = due ?? [];
  const listedIds = new Set(listed.map(({ id }) => id));
  const strays = Object.keys(answers)
    .filter((id) => isDone(answers[id]) && !listedIds.has(id))
    .map((id) => ({ id, minute: null, optional: true }));
  return [...listed, ...strays].map((entry) => ({
    ...entry,
    answer: answers[entry.id],
  }));
}

/** Adds what an entry's id says about it. */
export function explainEntry(entry) {
  const parts = readSlotId(entry.id);
  return {
    ...parts,
    category: isBaseHabit({ id: parts.habitId }) ? parts.habitId : "custom",
    ...entry,
  };
}

/** A slot that was already past when it was made is due only if it was done. */
export const countsAsDue = ({ optional, answer }) =>
  !optional || isDone(answer);

/** "Missed" is only ever derived, so that no phone can write it over another's Done. */
export function outcomeOf(entry, { paused }, hasDayEnded) {
  if (isAnswered(entry.answer)) return entry.answer.status;
  if (paused) return "paused";
  if (entry.optional) return "notDue";
  return hasDayEnded ? "missed" : "open";
}
