import { useCallback } from "react";
import { refreshStudio } from "../../actions/studio.js";
import { useApp, useStored } from "../../context/AppContext.js";
import { useLoaded } from "./useLoaded.js";
import { useOnReturn } from "./useOnReturn.js";

const ONLY_ON_PHONE = { status: "draft", version: 0, isOnServer: false };

/** Where the user's drafts stand on the server. `of(draft)` is null while that is unknown. */
export function useStandings() {
  const app = useApp();
  const isSignedIn = useStored(({ docs }) => docs.sync.session === "active");
  const { data, ...status } = useLoaded(
    useCallback(
      async () => (isSignedIn ? refreshStudio(app) : []),
      [app, isSignedIn],
    ),
  );
  useOnReturn(status.reload);

  function of(draft) {
    if (!data) return null;
    const entry = data.find(({ id }) => id === draft.id);
    if (!entry) return ONLY_ON_PHONE;
    return {
      ...entry,
      isOnServer: true,
      hasUnpublishedEdits:
        entry.hasUnpublishedEdits || draft.editedAt > entry.editedAt,
    };
  }

  return { ...status, isSignedIn, of };
}
