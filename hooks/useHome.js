import { router } from "expo-router";
import { useCallback, useEffect } from "react";
import { tickReminder } from "../actions/answers.js";
import { useApp, useSignal, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { answerNote } from "../src/i18n/slotText.js";
import { dayLogIn } from "../storage/state.js";
import { doneEarlier } from "../utils/progress/agenda.js";
import { isDone } from "../utils/progress/dayLog.js";
import { timetableOn } from "../utils/schedule/timetable.js";
import { reminderHref } from "./common/navigation.js";
import { useFocusedValue } from "./common/useFocusedValue.js";
import { useToday } from "./common/useToday.js";

const openReminder = ({ date, id }) =>
  router.navigate(reminderHref({ date, slotId: id }));

export function useHome() {
  const app = useApp();
  const { plan, today, moment } = useToday();
  // Home stays mounted behind other screens, whose plan edits would otherwise re-render every row.
  const { slots } = useFocusedValue(timetableOn(plan, today, moment.timeZone));

  useEffect(() => {
    const pendingHref = app.pendingLink.get();
    app.pendingLink.set(null);
    if (pendingHref) router.push(pendingHref);
  }, [app]);

  const toggleReminder = useCallback(
    ({ id }, isTicked) =>
      tickReminder(app, { date: today, slotId: id }, isTicked).catch(
        app.report,
      ),
    [app, today],
  );

  return {
    today,
    slots,
    handlers: { onOpen: openReminder, onToggle: toggleReminder },
  };
}

export function useSlotStatus(slot) {
  const locale = useLocale();
  const moment = useSignal(useApp().minute);
  const answer = useStored(
    (state) => dayLogIn(state, slot.date).answers[slot.id],
  );
  const isOptional = useStored(
    (state) =>
      dayLogIn(state, slot.date).due?.find(({ id }) => id === slot.id)
        ?.optional,
  );
  const optionalNote =
    isOptional && !isDone(answer) ? locale.t("outcomes.notDue") : null;

  return {
    status: answer?.status,
    note: answerNote(slot, answer, moment, locale) ?? optionalNote,
  };
}

export function useDoneEarlier(today, slots) {
  const { t } = useLocale();
  const log = useStored((state) => dayLogIn(state, today));
  return { title: t("home.doneEarlier"), entries: doneEarlier(log, slots) };
}
