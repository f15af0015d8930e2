import { useCallback } from "react";
import { useApp, useSignal } from "../context/AppContext.js";
import { goTo } from "./common/navigation.js";
import { useLoaded } from "./common/useLoaded.js";

async function fetchBoughtLifestyles(api, entitlements) {
  const results = await Promise.allSettled(
    entitlements
      .filter(({ kind }) => kind === "lifestyle")
      .map(({ lifestyleId, receipt }) => api.lifestyle(lifestyleId, receipt)),
  );
  return results
    .filter(({ status }) => status === "fulfilled")
    .map(({ value }) => value);
}

/** The purchased lifestyles that the server returns, including withdrawn ones that the Store no longer lists. */
export function useBoughtLifestyles() {
  const app = useApp();
  const entitlements = useSignal(app.entitlements);
  const { data: lifestyles = [] } = useLoaded(
    useCallback(
      () => fetchBoughtLifestyles(app.api, entitlements),
      [app, entitlements],
    ),
  );
  return lifestyles.map(({ id, title }) => ({
    id,
    title,
    onOpen: goTo(`/lifestyle/${id}`),
  }));
}
