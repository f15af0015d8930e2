import { router } from "expo-router";
import { useCallback } from "react";
import { editSchedule } from "../actions/plan.js";
import { useApp } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { withHabitFields } from "../utils/plan/edits.js";
import {
  habitsOfLifestyle,
  isBaseHabit,
  isCustomHabit,
} from "../utils/plan/habits.js";
import { minuteOfRule } from "../utils/schedule/habitRules.js";
import { layOutDay } from "../utils/schedule/layout.js";
import { weekdayOf } from "../utils/time/dates.js";
import { useAccess } from "./common/useAccess.js";
import { useToday } from "./common/useToday.js";

export function useHabits() {
  const app = useApp();
  const { t } = useLocale();
  const { plan, today } = useToday();
  const { isLocked } = useAccess();
  const { frame, slots } = layOutDay(plan, weekdayOf(today));

  const byTime = (habits) =>
    habits.sort(
      (first, second) =>
        minuteOfRule(frame, first.params.rule) -
        minuteOfRule(frame, second.params.rule),
    );
  const editHabit = useCallback(
    ({ id }) => router.navigate(isLocked ? "/paywall" : `/habit/${id}`),
    [isLocked],
  );
  const switchHabit = useCallback(
    ({ id }, enabled) =>
      editSchedule(app, (currentPlan) =>
        withHabitFields(currentPlan, [id], { enabled }),
      ).catch(app.report),
    [app],
  );

  return {
    t,
    countToday: slots.length,
    own: [
      ...plan.habits.filter(isBaseHabit),
      ...byTime(plan.habits.filter(isCustomHabit)),
    ],
    lifestyles: plan.lifestyles.map((adoption) => ({
      adoption,
      habits: byTime(habitsOfLifestyle(plan, adoption.id)),
    })),
    add: () => editHabit({ id: "new" }),
    listProps: { plan, onEdit: editHabit, onSwitch: switchHabit },
  };
}
