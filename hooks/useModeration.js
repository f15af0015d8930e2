import { router } from "expo-router";
import { useCallback, useState } from "react";
import { useApp, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { useExits } from "./common/useExits.js";
import { useLoaded } from "./common/useLoaded.js";
import { useTask } from "./common/useTask.js";

export function useModeration() {
  const { api } = useApp();
  const { t, embed } = useLocale();
  const isModerator = useStored(
    ({ docs: { sync } }) =>
      sync.session === "active" && sync.owner.role === "moderator",
  );
  const [view, setView] = useState("reported");
  const [hiding, setHiding] = useState(null);
  const { data, error, reload } = useLoaded(
    useCallback(
      async () => isModerator && api.moderationList(view),
      [api, view, isModerator],
    ),
  );
  const [run] = useTask();

  async function hide(reason) {
    await api.hide(hiding.id, reason);
    setHiding(null);
    reload();
  }

  return {
    t,
    exits: useExits(),
    isModerator,
    view,
    setView,
    lifestyles: data?.lifestyles,
    error,
    reload,
    handlers: {
      onOpen: ({ id }) => router.navigate(`/lifestyle/${id}`),
      onHide: setHiding,
      onRestore: ({ id }) => run(() => api.unhide(id).then(reload)),
      onDismiss: ({ id }) => run(() => api.dismissReports(id).then(reload)),
    },
    hideProps: hiding && {
      title: t("moderation.hideTitle", { title: embed(hiding.title) }),
      onSubmit: hide,
      onCancel: () => setHiding(null),
    },
  };
}
