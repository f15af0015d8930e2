import { HABIT_DEFAULTS } from "../../constants/defaults.js";
import { BASE_HABITS } from "../../constants/options.js";

export const isBaseHabit = ({ id }) => BASE_HABITS.includes(id);
export const isOwnHabit = (habit) => habit.sourceLifestyleId === null;
export const isCustomHabit = (habit) =>
  isOwnHabit(habit) && !isBaseHabit(habit);

export const findHabit = (plan, id) =>
  plan.habits.find((habit) => habit.id === id);
export const findAdoption = (plan, id) =>
  plan.lifestyles.find((lifestyle) => lifestyle.id === id);
export const habitsOfLifestyle = (plan, id) =>
  plan.habits.filter((habit) => habit.sourceLifestyleId === id);

/** An adopted habit's id names its lifestyle, so adopting twice cannot duplicate it. */
export const adoptedHabitId = (lifestyleId, itemId) =>
  `${lifestyleId}_${itemId}`;
export const lifestyleIdIn = (habitId) =>
  habitId.includes("_") ? habitId.split("_")[0] : null;

export const habitFromItem = ({ id, category, ...params }) => ({
  ...HABIT_DEFAULTS,
  id,
  category,
  sourceLifestyleId: lifestyleIdIn(id),
  params,
});

export const itemFromHabit = ({ id, category, params }) => ({
  id,
  category,
  ...params,
});
