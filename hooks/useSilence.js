import { useMemo } from "react";
import { quietFor, setPaused } from "../actions/pauses.js";
import { useApp, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { nextPause } from "../utils/progress/pauses.js";
import { minuteOn } from "../utils/time/zones.js";

/** A notice for the quiet spell and one for the pause, each with the way out of it. */
export function useSilence(today, moment) {
  const app = useApp();
  const { t, format } = useLocale();
  const totals = useStored((state) => state.totals);
  const quietUntil = useStored(({ docs }) => docs.local.quietUntil);
  const pause = useMemo(() => nextPause(totals, today), [totals, today]);
  const button = (key, job) => [
    { title: t(key), onPress: () => job().catch(app.report) },
  ];

  const notices = [];
  if (quietUntil > moment.now) {
    notices.push({
      icon: "quiet",
      title: t("pause.quietUntil", {
        time: format.time(minuteOn(today, { ...moment, now: quietUntil })),
      }),
      body: t("pause.quietHint"),
      actions: button("pause.resume", () => quietFor(app, 0)),
    });
  }
  if (pause) {
    const hasBegun = pause.from === today;
    notices.push({
      icon: "pause",
      title: t(hasBegun ? "pause.pausedThrough" : "pause.planned", {
        from: format.date(pause.from, "shortDay"),
        to: format.date(pause.to, "shortDay"),
      }),
      body: t("pause.pauseHint"),
      actions: button(hasBegun ? "pause.resume" : "pause.callOff", () =>
        setPaused(app, pause, false),
      ),
    });
  }
  return notices;
}
