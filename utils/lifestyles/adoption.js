import { unique } from "../common/collections.js";
import { inPlanOrder, withHabitFields } from "../plan/edits.js";
import {
  adoptedHabitId,
  findAdoption,
  findHabit,
  habitFromItem,
  isOwnHabit,
} from "../plan/habits.js";

const withoutLifestyle = (plan, id) => ({
  ...plan,
  habits: plan.habits.filter((habit) => habit.sourceLifestyleId !== id),
  lifestyles: plan.lifestyles.filter((lifestyle) => lifestyle.id !== id),
});

/** The habits that a choice of { mode, includeLifestyles } switches off. */
export const habitsToSwitchOff = (
  plan,
  lifestyleId,
  { mode, includeLifestyles },
) =>
  mode === "replace"
    ? withoutLifestyle(plan, lifestyleId).habits.filter(
        (habit) => habit.enabled && (includeLifestyles || isOwnHabit(habit)),
      )
    : [];

/** Adopting again renews the items. The mode "update" also keeps those that the user switched off. */
export function withAdoption(plan, lifestyle, choice, now) {
  const { id, title, creator, version, items } = lifestyle;
  const earlier = findAdoption(plan, id);
  const goingOff = habitsToSwitchOff(plan, id, choice).map((habit) => habit.id);
  const rest = withHabitFields(withoutLifestyle(plan, id), goingOff, {
    enabled: false,
  });
  const habits = items.map((item) => {
    const habit = habitFromItem({ ...item, id: adoptedHabitId(id, item.id) });
    const { enabled, toneOverride } = findHabit(plan, habit.id) ?? habit;
    return {
      ...habit,
      toneOverride,
      enabled: enabled || choice.mode !== "update",
    };
  });
  const adoption = {
    id,
    title,
    creator,
    version,
    adoptedAt: earlier?.adoptedAt ?? now,
    switchedOff: unique([...(earlier?.switchedOff ?? []), ...goingOff]),
  };
  return inPlanOrder({
    ...rest,
    habits: [...rest.habits, ...habits],
    lifestyles: [...rest.lifestyles, adoption],
  });
}

/** What this lifestyle switched off, and is off still. */
export const habitsToSwitchBack = (plan, id) =>
  plan.habits.filter(
    (habit) =>
      !habit.enabled && findAdoption(plan, id)?.switchedOff.includes(habit.id),
  );

export function withoutAdoption(plan, id, { switchBack }) {
  const comingBack = switchBack
    ? habitsToSwitchBack(plan, id).map((habit) => habit.id)
    : [];
  return withHabitFields(withoutLifestyle(plan, id), comingBack, {
    enabled: true,
  });
}
