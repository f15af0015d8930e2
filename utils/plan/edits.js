// Pure edits: each returns the plan as it would be, for a preview or a save.
import { BASE_HABITS } from "../../constants/options.js";
import { findHabit, isBaseHabit } from "./habits.js";

const byId = (first, second) => (first.id < second.id ? -1 : 1);
const rankOf = (habit) =>
  isBaseHabit(habit) ? BASE_HABITS.indexOf(habit.id) : BASE_HABITS.length;

/** Order breaks ties between slots, so it must not depend on how a plan was put together. */
export const inPlanOrder = (plan) => ({
  ...plan,
  habits: [...plan.habits].sort(
    (first, second) => rankOf(first) - rankOf(second) || byId(first, second),
  ),
  lifestyles: [...plan.lifestyles].sort(
    (first, second) =>
      first.adoptedAt - second.adoptedAt || byId(first, second),
  ),
});

export const withProfile = (plan, fields) => ({
  ...plan,
  profile: { ...plan.profile, ...fields },
});

export const withNotes = (plan, fields) => ({
  ...plan,
  notes: { ...plan.notes, ...fields },
});

export const withoutHabit = (plan, id) => ({
  ...plan,
  habits: plan.habits.filter((habit) => habit.id !== id),
});

export const withHabit = (plan, habit) =>
  inPlanOrder({
    ...plan,
    habits: [...withoutHabit(plan, habit.id).habits, habit],
  });

export const withHabitFields = (plan, ids, fields) => ({
  ...plan,
  habits: plan.habits.map((habit) =>
    ids.includes(habit.id) ? { ...habit, ...fields } : habit,
  ),
});

export const withParams = (plan, id, params) =>
  withHabitFields(plan, [id], {
    params: { ...findHabit(plan, id).params, ...params },
  });
