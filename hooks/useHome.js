import { router } from "expo-router";
import { useCallback, useEffect, useMemo } from "react";
import { tickReminder } from "../actions/answers.js";
import { useApp, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { answerNote } from "../src/i18n/slotText.js";
import { dayLogIn } from "../storage/state.js";
import { doneEarlier, outlookOf } from "../utils/progress/agenda.js";
import { isDone } from "../utils/progress/dayLog.js";
import { dotYearOf, placeInYears } from "../utils/progress/dotYear.js";
import { currentStreak } from "../utils/progress/streak.js";
import { tallyOf } from "../utils/progress/tally.js";
import { timetableOn } from "../utils/schedule/timetable.js";
import { goTo, reminderHref } from "./common/navigation.js";
import { useToday } from "./common/useToday.js";
import { useHomeNotices } from "./useHomeNotices.js";
import { useOffers } from "./useOffers.js";

const openProgress = goTo("/progress");
const openPause = goTo("/pause");
const open = ({ date, id }) =>
  router.navigate(reminderHref({ date, slotId: id }));

export function useHome() {
  const app = useApp();
  const locale = useLocale();
  const { plan, today, moment } = useToday();
  const totals = useStored((state) => state.totals);
  const log = useStored((state) => dayLogIn(state, today));

  const { firstDay } = plan.profile;
  const { slots } = timetableOn(plan, today, moment.timeZone);
  const { year, dot } = placeInYears(firstDay, today);
  const [due, done] = tallyOf(log) ?? [slots.length, 0];

  useEffect(() => {
    const link = app.pendingLink.get();
    app.pendingLink.set(null);
    if (link) router.push(link);
  }, [app]);

  const toggle = useCallback(
    ({ id }, isTicked) =>
      tickReminder(app, { date: today, slotId: id }, isTicked).catch(
        app.report,
      ),
    [app, today],
  );

  function rowOf(slot) {
    const answer = log.answers[slot.id];
    const isExcused =
      !isDone(answer) &&
      log.due?.some(({ id, optional }) => optional && id === slot.id);
    return {
      slot,
      status: answer?.status,
      note:
        answerNote(slot, answer, moment, locale) ??
        (isExcused ? locale.t("outcomes.notDue") : null),
    };
  }

  return {
    t: locale.t,
    summary: {
      today,
      year,
      dot,
      streak: useMemo(
        () => currentStreak(totals, firstDay, today),
        [totals, firstDay, today],
      ),
      dotYear: useMemo(
        () => dotYearOf(totals, firstDay, today, year),
        [totals, firstDay, today, year],
      ),
      onOpen: openProgress,
    },
    notices: useHomeNotices(today, moment),
    offers: useOffers(plan, today),
    outlook: outlookOf({ plan, totals, log }, today, moment),
    due,
    done,
    rows: slots.map(rowOf),
    earlier: doneEarlier(log, slots),
    open,
    toggle,
    openPause,
  };
}
