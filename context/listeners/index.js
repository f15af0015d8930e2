import { loadEntitlements } from "../../actions/purchases.js";
import { watch } from "../../utils/common/signal.js";
import { languageIn, speakLanguage } from "../launch.js";
import { onForeground } from "./appState.js";
import { keepRemindersPending } from "./reminders.js";
import { keepInSync } from "./sync.js";
import { followClock, followDays } from "./time.js";

/** Starts every side effect of the running app, and returns the function that stops them. */
export function startListeners(app) {
  const stops = [
    ...[followClock, followDays, keepRemindersPending, keepInSync].flatMap(
      (start) => start(app),
    ),
    onForeground(() => loadEntitlements(app).catch(app.report)),
    watch(
      app.store,
      (state) => [languageIn(state, app.region.get())],
      () => speakLanguage(app).catch(app.report),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
