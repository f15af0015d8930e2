import { groupBy } from "../common/collections.js";
import { findHabit } from "../plan/habits.js";
import { layOutWeek } from "../schedule/layout.js";

function deriveTimeRule(plan, { role, habitId, minute }, frame) {
  if (role === "item") return findHabit(plan, habitId).params.rule;
  return role === "screensOff" || role === "cutoff"
    ? { kind: "beforeBed", minutes: frame.bed - minute }
    : { kind: "afterWake", minutes: minute - frame.wake };
}

/** Returns a { slot, rule, days } for each slot of the habits `habitIds`, with base habits timed relative to wake or bed. */
export function listShareableSlots(plan, habitIds) {
  const selectedPlan = {
    ...plan,
    lifestyles: [],
    habits: plan.habits.filter(({ id }) => habitIds.includes(id)),
  };
  const occurrences = layOutWeek(selectedPlan).flatMap(
    ({ weekday, frame, slots }) =>
      slots.map((slot) => ({ weekday, frame, slot })),
  );

  return [...groupBy(occurrences, ({ slot }) => slot.id).values()].map(
    (group) => ({
      slot: group[0].slot,
      rule: deriveTimeRule(plan, group[0].slot, group[0].frame),
      days: group.map(({ weekday }) => weekday),
    }),
  );
}
