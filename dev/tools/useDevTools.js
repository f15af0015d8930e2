import { useCallback } from "react";
import { editPlan } from "../../actions/plan.js";
import { loadEntitlements } from "../../actions/purchases.js";
import { checkPermission, rebuildReminders } from "../../actions/reminders.js";
import { useApp, useSignal, useStored } from "../../context/AppContext.js";
import { useLoaded } from "../../hooks/common/useLoaded.js";
import { withProfile } from "../../utils/plan/edits.js";
import { addDays } from "../../utils/time/dates.js";
import { localDate, wallPositionAt } from "../../utils/time/zones.js";
import { knobs, turnKnobs } from "../standIns/knobs.js";

export function useDevTools() {
  const app = useApp();
  const { clock, scheduler, apiUrl } = app;
  const { now, timeZone } = useSignal(app.minute);
  const inbox = useLoaded(
    useCallback(
      async () => (await fetch(`${apiUrl}/dev/inbox`)).json(),
      [apiUrl],
    ),
  );

  const wallText = (at) =>
    new Date(wallPositionAt({ now: at, timeZone }))
      .toISOString()
      .slice(0, 16)
      .replace("T", " ");
  const moveClock = (byMs) =>
    turnKnobs({ clockOffsetMs: knobs.get().clockOffsetMs + byMs });

  return {
    ...useSignal(knobs),
    clockText: wallText(now),
    pending: useSignal(scheduler.pending).map((reminder) => ({
      ...reminder,
      when: wallText(reminder.at),
    })),
    trialStart: useStored(({ plan }) => plan?.profile.trialStart),
    inbox,
    moveClock,
    async jumpToNextReminder() {
      await rebuildReminders(app);
      const [next] = scheduler.pending.get();
      if (next) moveClock(next.at - clock.now());
    },
    setPermission(permission) {
      turnKnobs({ permission });
      checkPermission(app);
    },
    startTrial: (daysAgo) =>
      editPlan(app, (plan) =>
        withProfile(plan, {
          trialStart: addDays(localDate(app.present()), -daysAgo),
        }),
      ),
    forgetPurchases: () =>
      app.billing.forget().then(() => loadEntitlements(app)),
  };
}
