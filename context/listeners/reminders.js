import { checkPermission, rebuildReminders } from "../../actions/reminders.js";
import { dayLogIn, todayIn } from "../../storage/state.js";
import { watch } from "../../utils/common/signal.js";
import { HOUR_MS } from "../../utils/time/minutes.js";
import { onBackground, onForeground } from "./appState.js";
import { createDebouncedJob } from "./debouncedJob.js";

export function keepRemindersPending(app) {
  const rebuild = createDebouncedJob(app, () => rebuildReminders(app));
  const inputs = (state) => [
    state.plan,
    state.totals,
    state.docs.local,
    state.plan && dayLogIn(state, todayIn(state, app.minute.get())),
  ];

  function refresh() {
    checkPermission(app).catch(app.report);
    rebuild.request();
  }

  refresh();
  app.i18n.on("languageChanged", rebuild.request);
  return [
    rebuild.cancel,
    () => app.i18n.off("languageChanged", rebuild.request),
    onForeground(refresh),
    onBackground(rebuild.flush),
    watch(app.store, inputs, rebuild.request),
    // An app left open moves the window along too.
    watch(
      app.minute,
      ({ now }) => [Math.floor(now / HOUR_MS)],
      rebuild.request,
    ),
    ...[app.region, app.permission, app.testReminderAt].map((signal) =>
      signal.subscribe(rebuild.request),
    ),
  ];
}
