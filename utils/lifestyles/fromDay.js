import { groupBy } from "../common/collections.js";
import { findHabit, isBaseHabit } from "../plan/habits.js";
import { layOutWeek } from "../schedule/layout.js";

function ruleOf(plan, { role, habitId, minute }, frame) {
  if (role === "item") return findHabit(plan, habitId).params.rule;
  return role === "screensOff" || role === "cutoff"
    ? { kind: "beforeBed", minutes: frame.bed - minute }
    : { kind: "afterWake", minutes: minute - frame.wake };
}

/**
 * The user's own reminders as { slot, rule, days }, timed so that they fit any sleeper.
 * Adopted items stay out, as do custom habits that were not chosen.
 */
export function shareableSlots(plan, customIds) {
  const own = {
    ...plan,
    lifestyles: [],
    habits: plan.habits.filter(
      (habit) => isBaseHabit(habit) || customIds.includes(habit.id),
    ),
  };
  const showings = layOutWeek(own).flatMap(({ weekday, frame, slots }) =>
    slots.map((slot) => ({ weekday, frame, slot })),
  );
  return [...groupBy(showings, ({ slot }) => slot.id).values()].map(
    (group) => ({
      slot: group[0].slot,
      rule: ruleOf(plan, group[0].slot, group[0].frame),
      days: group.map(({ weekday }) => weekday),
    }),
  );
}
