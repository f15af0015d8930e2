import { useEffect, useState } from "react";
import { useApp, useSignal } from "../../context/AppContext.js";

/** The outcome of a memoised `load`. It runs again on `reload`, and when the connection comes or goes. */
export function useLoaded(load) {
  const isOnline = useSignal(useApp().isOnline);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isWanted = true;
    load().then(
      (data) => isWanted && setOutcome({ load, attempt, data }),
      (error) =>
        isWanted &&
        setOutcome((last) => ({
          load,
          attempt,
          error,
          data: last.load === load ? last.data : undefined,
        })),
    );
    return () => {
      isWanted = false;
    };
  }, [load, attempt, isOnline]);

  const isSettled = outcome.load === load && outcome.attempt === attempt;
  return {
    data: outcome.load === load ? outcome.data : undefined,
    error: isSettled ? outcome.error : undefined,
    isLoading: !isSettled,
    reload: () => setAttempt((count) => count + 1),
  };
}
