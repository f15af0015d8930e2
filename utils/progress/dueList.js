import { dequal } from "dequal/lite";
import { earlierIdOf, isEarlierId } from "../schedule/slotIds.js";
import { MINUTE_MS } from "../time/minutes.js";
import { isAnswered, isDone } from "./dayLog.js";

/** An item's name goes into history with it, so a past day outlives the habit. */
export const dueEntryOf = (
  { id, minute, role, category, title },
  optional = false,
) => ({
  id,
  minute,
  ...(optional && { optional }),
  ...(role === "item" && { category, title }),
});

/**
 * Fits today's log to today's slots after the plan changed. Returns the new due list and
 * the answers that change with it (null clears one).
 */
export function refitDay(log, slots, now) {
  const isPast = ({ at }) => at + MINUTE_MS <= now;
  const slotsById = new Map(slots.map((slot) => [slot.id, slot]));
  const before = new Map((log.due ?? []).map((entry) => [entry.id, entry]));
  const earlier = new Map([...before].filter(([id]) => isEarlierId(id)));
  const answers = { ...log.answers };

  for (const entry of before.values()) {
    const slot = slotsById.get(entry.id);
    const staysPut =
      isEarlierId(entry.id) ||
      (slot && (slot.minute === entry.minute || isPast(slot)));
    if (staysPut || !isAnswered(answers[entry.id])) continue;
    if (isDone(answers[entry.id])) {
      const id = earlierIdOf(entry);
      earlier.set(id, { ...entry, id, optional: true });
      answers[id] = answers[entry.id];
      answers[entry.id] = null;
    } else if (slot) {
      answers[entry.id] = null;
    }
  }

  // A slot that is back at its old time takes its Done back.
  for (const slot of slots) {
    const id = earlierIdOf(slot);
    if (!earlier.has(id) || isDone(answers[slot.id])) continue;
    if (isDone(answers[id]))
      Object.assign(answers, { [slot.id]: answers[id], [id]: null });
    earlier.delete(id);
  }

  function isOptional(slot) {
    const entry = before.get(slot.id);
    if (entry?.minute === slot.minute) return entry.optional;
    const wasMissable =
      entry &&
      !entry.optional &&
      isPast({ at: slot.at + (entry.minute - slot.minute) * MINUTE_MS });
    return isPast(slot) && !wasMissable;
  }

  return {
    due: [
      ...slots.map((slot) => dueEntryOf(slot, isOptional(slot))),
      ...earlier.values(),
    ],
    changedAnswers: Object.entries(answers).filter(
      ([id, answer]) => !dequal(answer, log.answers[id] ?? null),
    ),
  };
}
