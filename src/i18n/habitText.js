import { isBaseHabit } from "../../utils/plan/habits.js";
import { busiestDayCount } from "../../utils/schedule/layout.js";
import { refillAmounts, waterTargetMl } from "../../utils/schedule/water.js";
import { toMinute } from "../../utils/time/minutes.js";
import { ruleAndDays } from "./lifestyleText.js";

const SUMMARIES = {
  sleep: ({ profile }, params, { t, format }) =>
    t("habits.summaries.sleep", {
      wake: format.time(toMinute(profile.wakeTime)),
      bed: format.time(toMinute(profile.bedTime)),
    }),
  hydration: (plan, params, { t, format }) =>
    t("habits.summaries.hydration", {
      count: refillAmounts(plan).length,
      amount: format.volume(waterTargetMl(plan)),
    }),
  movement: ({ profile }, { intervalMin }, { t, format }) =>
    t("habits.summaries.movement", {
      interval: format.duration(intervalMin),
      sitting: format.duration(profile.sittingHours * 60),
    }),
  screen: (plan, { checkIns, windowMin }, { t, format }) =>
    t("habits.summaries.screen", {
      count: checkIns,
      duration: format.duration(windowMin),
    }),
  nutrition: (plan, { cutoffMin }, { t, format }) =>
    t("habits.summaries.nutrition", { duration: format.duration(cutoffMin) }),
};

export const habitName = (habit, { t, embed }) =>
  isBaseHabit(habit) ? t(`categories.${habit.id}`) : embed(habit.params.title);

export const habitNames = (habits, locale) =>
  locale.format.list(habits.map((habit) => habitName(habit, locale)));

export const habitSummary = (plan, habit, locale) =>
  isBaseHabit(habit)
    ? SUMMARIES[habit.id](plan, habit.params, locale)
    : ruleAndDays(habit.params, locale);

/** One line by which to tell two plans apart. */
export const planSummary = (plan, locale) =>
  `${SUMMARIES.sleep(plan, {}, locale)} · ${locale.t("habits.perDay", { count: busiestDayCount(plan) })}`;
