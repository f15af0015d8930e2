import { useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { tickReminder } from "../actions/answers.js";
import { setPaused } from "../actions/pauses.js";
import { useApp } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { historyOf } from "../utils/progress/agenda.js";
import { dayStateOf, tallyOf } from "../utils/progress/tally.js";
import { isDate, yearOf } from "../utils/time/dates.js";
import { useDayLogs } from "./common/useDayLogs.js";
import { useExits } from "./common/useExits.js";
import { useToday } from "./common/useToday.js";

export function useDay() {
  const app = useApp();
  const { t, format } = useLocale();
  const exits = useExits();
  const asked = useLocalSearchParams().date;
  const { plan, today } = useToday();
  const exists =
    isDate(asked) && asked >= plan.profile.firstDay && asked <= today;
  const date = exists ? asked : today;
  const { logs, error, reload } = useDayLogs(date, date);
  const toggle = useCallback(
    ({ id }, isTicked) =>
      tickReminder(app, { date, slotId: id }, isTicked).catch(app.report),
    [app, date],
  );

  function describe(log) {
    const tally = tallyOf(log);
    const [due, done] = tally ?? [0, 0];
    return {
      state: dayStateOf(tally),
      due,
      done,
      isPaused: log.paused,
      entries: historyOf(log, date < today),
    };
  }

  return {
    t,
    exits,
    exists,
    title: format.date(date, yearOf(date) === yearOf(today) ? "day" : "full"),
    day: logs && describe(logs[date]),
    error,
    reload,
    toggle,
    setPaused: (isPaused) =>
      setPaused(app, { from: date, to: date }, isPaused).catch(app.report),
  };
}
