import { router } from "expo-router";
import { useDeferredValue, useMemo, useState } from "react";
import { DOTS_A_YEAR } from "../constants/limits.js";
import { useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { slotTitle } from "../src/i18n/slotText.js";
import { findAdoption, isBaseHabit } from "../utils/plan/habits.js";
import {
  CONSISTENCY_DAYS,
  compareWeeks,
  consistencyByHabit,
  consistencyByTime,
  dueSoFar,
} from "../utils/progress/consistency.js";
import {
  dotStateOf,
  dotYearOf,
  placeInYears,
  startOfDotYear,
} from "../utils/progress/dotYear.js";
import { bestStreak, currentStreak } from "../utils/progress/streak.js";
import { tallyOn } from "../utils/progress/tally.js";
import { addDays, monthOf } from "../utils/time/dates.js";
import { minuteOn } from "../utils/time/zones.js";
import { useDayLogs } from "./common/useDayLogs.js";
import { useExits } from "./common/useExits.js";
import { useToday } from "./common/useToday.js";

function chartsOf({ plan, logs, totals }, today, moment, locale) {
  const { t } = locale;
  const minuteNow = minuteOn(today, moment);
  const entries = dueSoFar(logs, today, minuteNow);

  function habitBar({ sample, ...bar }) {
    if (isBaseHabit(bar))
      return { ...bar, name: t(`categories.${bar.id}`), color: bar.id };
    if (bar.id === sample.habitId)
      return {
        ...bar,
        name: locale.embed(slotTitle(sample, locale)),
        color: sample.category,
      };
    return {
      ...bar,
      name: locale.embed(
        findAdoption(plan, bar.id)?.title ?? t("progress.removedLifestyle"),
      ),
    };
  }

  return {
    weeks: compareWeeks(
      { logs, totals },
      today,
      minuteNow,
      locale.firstWeekday,
    ).map((bar) => ({
      ...bar,
      name: t(`progress.${bar.id}`),
      note: t("progress.completeDays", { count: bar.completeDays }),
    })),
    habits: consistencyByHabit(entries).map(habitBar),
    times: consistencyByTime(entries).map((bar) => ({
      ...bar,
      name: t(`progress.parts.${bar.id}`),
    })),
  };
}

export function useProgress() {
  const locale = useLocale();
  const { t, format } = locale;
  const { plan, today, moment } = useToday();
  const totals = useStored((state) => state.totals);
  const { logs, error, reload } = useDayLogs(
    addDays(today, 1 - CONSISTENCY_DAYS),
    today,
  );
  const deferredLogs = useDeferredValue(logs, null);
  const { firstDay } = plan.profile;
  const currentYear = placeInYears(firstDay, today).year;
  const [year, setYear] = useState(currentYear);
  const [month, setMonth] = useState(monthOf(today));
  const yearStart = startOfDotYear(firstDay, year);

  function stepYear(step) {
    setYear(year + step);
    setMonth(
      monthOf(
        year + step === currentYear
          ? today
          : startOfDotYear(firstDay, year + step),
      ),
    );
  }

  return {
    t,
    exits: useExits(),
    streaks: useMemo(
      () => ({
        current: currentStreak(totals, firstDay, today),
        best: bestStreak(totals, firstDay, today),
      }),
      [totals, firstDay, today],
    ),
    yearPager: {
      title: t("dots.year", { year }),
      subtitle: [yearStart, addDays(yearStart, DOTS_A_YEAR - 1)]
        .map((date) => format.date(date, "month"))
        .join(" – "),
      backLabel: t("progress.previousYear"),
      forwardLabel: t("progress.nextYear"),
      canGoBack: year > 1,
      canGoForward: year < currentYear,
      onStep: stepYear,
    },
    dotYear: useMemo(
      () => dotYearOf(totals, firstDay, today, year),
      [totals, firstDay, today, year],
    ),
    calendar: {
      month,
      today,
      from: firstDay,
      to: today,
      describe: (date) => ({
        state:
          date >= firstDay && dotStateOf(tallyOn(totals, date), date > today),
      }),
      onMonth: setMonth,
      onPick: (date) => router.navigate(`/day/${date}`),
    },
    charts: useMemo(
      () =>
        deferredLogs &&
        chartsOf({ plan, logs: deferredLogs, totals }, today, moment, locale),
      [plan, deferredLogs, totals, today, moment, locale],
    ),
    error,
    reload,
  };
}
