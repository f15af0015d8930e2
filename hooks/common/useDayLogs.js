import { useCallback, useEffect, useMemo } from "react";
import { useApp, useStored } from "../../context/AppContext.js";
import { monthDoc } from "../../storage/names.js";
import { dayLogIn } from "../../storage/state.js";
import { unique } from "../../utils/common/collections.js";
import { datesBetween } from "../../utils/time/dates.js";
import { useLoaded } from "./useLoaded.js";

/** The logs of a range of days by date, or null until their months are in memory. */
export function useDayLogs(from, to) {
  const { store } = useApp();
  const docs = useStored((state) => state.docs);
  const dates = useMemo(() => datesBetween(from, to), [from, to]);
  const names = useMemo(() => unique(dates.map(monthDoc)), [dates]);

  useEffect(() => store.hold(names), [store, names]);
  const { error, reload } = useLoaded(
    useCallback(() => store.read(names), [store, names]),
  );

  const logs = useMemo(
    () =>
      names.every((name) => name in docs)
        ? Object.fromEntries(
            dates.map((date) => [date, dayLogIn({ docs }, date)]),
          )
        : null,
    [docs, names, dates],
  );
  return { logs, error, reload };
}
