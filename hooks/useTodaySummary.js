import { useDeferredValue, useMemo } from "react";
import { useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { dayLogIn } from "../storage/state.js";
import { outlookOf } from "../utils/progress/agenda.js";
import { dotYearOf, placeInYears } from "../utils/progress/dotYear.js";
import { currentStreak } from "../utils/progress/streak.js";
import { tallyOf } from "../utils/progress/tally.js";
import { timetableOn } from "../utils/schedule/timetable.js";
import { goTo } from "./common/navigation.js";
import { useAccess } from "./common/useAccess.js";
import { useToday } from "./common/useToday.js";
import { useHomeNotices } from "./useHomeNotices.js";
import { useOffers } from "./useOffers.js";

const openProgress = goTo("/progress");
const openPause = goTo("/pause");

/** A notice on the trial's last day, and none otherwise. */
function useTrialNotices() {
  const { t } = useLocale();
  const { trialDaysLeft, subscription } = useAccess();
  if (subscription || trialDaysLeft !== 1) return [];
  const actions = [
    { title: t("paywall.subscription"), onPress: goTo("/paywall") },
  ];
  return [{ title: t("paywall.daysLeft", { count: trialDaysLeft }), actions }];
}

export function useTodaySummary() {
  const { plan, today, moment } = useToday();
  // Deferred, so that the ticked row is painted before the header re-renders.
  const totals = useDeferredValue(useStored((state) => state.totals));
  const log = useDeferredValue(useStored((state) => dayLogIn(state, today)));
  const { firstDay } = plan.profile;
  const { slots } = timetableOn(plan, today, moment.timeZone);
  const [dueCount, doneCount] = tallyOf(log) ?? [slots.length, 0];

  const summary = useMemo(() => {
    const { year, dot } = placeInYears(firstDay, today);
    return {
      today,
      year,
      dot,
      streak: currentStreak(totals, firstDay, today),
      dotYear: dotYearOf(totals, firstDay, today, year),
      onOpen: openProgress,
    };
  }, [totals, firstDay, today]);

  return {
    summary,
    notices: [...useHomeNotices(today, moment), ...useTrialNotices()],
    offers: useOffers(plan, today),
    nextReminder: outlookOf({ plan, totals, log }, today, moment),
    listHeading: { dueCount, doneCount, onOpenPause: openPause },
  };
}
