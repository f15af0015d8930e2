import { useState } from "react";
import { quietFor, setPaused } from "../actions/pauses.js";
import { useApp } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { lastPausableDay } from "../utils/progress/pauses.js";
import {
  daysBetween,
  earlierOf,
  laterOf,
  monthOf,
} from "../utils/time/dates.js";
import { useExits } from "./common/useExits.js";
import { useTask } from "./common/useTask.js";
import { useToday } from "./common/useToday.js";
import { useSilence } from "./useSilence.js";

const QUIET_MINUTES = [30, 60, 120, Infinity];

export function usePause() {
  const app = useApp();
  const { t, format } = useLocale();
  const exits = useExits();
  const { today, moment } = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [ends, setEnds] = useState([]);
  const [run] = useTask();

  const [first, second = first] = ends;
  const range = first && {
    from: earlierOf(first, second),
    to: laterOf(first, second),
  };
  const thenLeave = (job) => () => run(() => job().then(exits.onBack));

  return {
    t,
    exits,
    notices: useSilence(today, moment),
    quietChoices: QUIET_MINUTES.map((minutes) => ({
      title:
        minutes === Infinity ? t("pause.restOfDay") : format.duration(minutes),
      onPress: thenLeave(() => quietFor(app, minutes)),
    })),
    calendar: {
      month,
      today,
      from: today,
      to: lastPausableDay(today),
      describe: (date) => ({
        isChosen: date >= range?.from && date <= range?.to,
      }),
      onMonth: setMonth,
      onPick: (date) => setEnds(ends.length === 1 ? [first, date] : [date]),
    },
    pauseButton: range && {
      title: t("pause.pauseDays", {
        count: daysBetween(range.from, range.to) + 1,
      }),
      onPress: thenLeave(() => setPaused(app, range, true)),
    },
  };
}
