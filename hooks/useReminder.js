import { router, useLocalSearchParams } from "expo-router";
import { answerReminder } from "../actions/answers.js";
import { useApp, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { problemText } from "../src/i18n/errorText.js";
import {
  answerNote,
  slotChecklist,
  slotMessage,
  slotSubtitle,
  slotTitle,
} from "../src/i18n/slotText.js";
import { dayLogIn } from "../storage/state.js";
import { isAnswered } from "../utils/progress/dayLog.js";
import { sessionOf } from "../utils/schedule/checkIns.js";
import { snoozeProblem } from "../utils/schedule/snooze.js";
import { timetableOn } from "../utils/schedule/timetable.js";
import { isDate } from "../utils/time/dates.js";
import { useExits } from "./common/useExits.js";
import { useSeconds } from "./common/useSeconds.js";
import { useTask } from "./common/useTask.js";
import { useToday } from "./common/useToday.js";
import { useChecklist } from "./useChecklist.js";

function useRunningCheckIn(slot, slots, moment) {
  const [start, end] = slot ? sessionOf(slot, slots) : [];
  const isRunning =
    Boolean(end) && start.at <= moment.now && moment.now < end.at;
  const now = useSeconds(isRunning);
  return isRunning
    ? { leftMs: Math.max(0, end.at - now), totalMs: end.at - start.at }
    : null;
}

export function useReminder() {
  const app = useApp();
  const locale = useLocale();
  const exits = useExits();
  const { date, slotId } = useLocalSearchParams();
  const { plan, today, moment } = useToday();
  const [run] = useTask();

  const day = timetableOn(plan, today, moment.timeZone);
  const slot =
    date === today ? day.slots.find(({ id }) => id === slotId) : undefined;
  const answer = useStored(
    (state) => slot && dayLogIn(state, today).answers[slot.id],
  );
  const steps = (slot && slotChecklist(slot, locale)?.steps) ?? [];
  const checklist = useChecklist(
    { date, slotId },
    steps,
    answer?.stepsDone ?? [],
  );
  const checkIn = useRunningCheckIn(slot, day.slots, moment);

  if (!slot) {
    const isPast =
      isDate(date) && date < today && date >= plan.profile.firstDay;
    return {
      t: locale.t,
      exits,
      pastDay: isPast && {
        name: locale.format.date(date),
        open: () => router.replace(`/day/${date}`),
      },
    };
  }

  const give = (status) => answerReminder(app, { date, slotId }, status);
  return {
    t: locale.t,
    exits,
    slot,
    time: locale.format.time(slot.minute),
    title: slotTitle(slot, locale),
    subtitle: slotSubtitle(slot, locale),
    message: slotMessage(slot, locale),
    checklist: steps.length > 0 && checklist,
    checkIn,
    isAnswered: isAnswered(answer),
    note:
      answer?.status === "done"
        ? locale.t("reminder.isDone")
        : answerNote(slot, answer, moment, locale),
    snoozeProblem: problemText(snoozeProblem(day, moment.now), locale),
    answer: (status) => run(() => give(status).then(exits.onBack)),
    undo: () => run(() => give("open")),
  };
}
