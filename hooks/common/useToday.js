import { useMemo } from "react";
import { useApp, useSignal, useStored } from "../../context/AppContext.js";
import { todayOf } from "../../utils/schedule/today.js";

/** The plan, the date that it makes today, and the present to the minute. */
export function useToday() {
  const app = useApp();
  const minute = useSignal(app.minute);
  const plan = useStored((state) => state.plan);
  const opened = useStored(({ docs }) => docs.local.opened);
  const { profile } = plan;
  // The day can have been opened within this minute.
  const today = useMemo(
    () => todayOf(profile, { ...minute, now: app.clock.now() }, opened),
    [app, profile, minute, opened],
  );
  return { plan, today, moment: minute };
}
