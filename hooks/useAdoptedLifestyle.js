import { useCallback } from "react";
import { findLifestyle, needsPurchase } from "../actions/lifestyles.js";
import { useApp } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { goTo } from "./common/navigation.js";
import { confirmAndRemoveLifestyle } from "./common/removeLifestyle.js";
import { confirmAndUpdateLifestyle } from "./common/updateLifestyle.js";
import { useLoaded } from "./common/useLoaded.js";
import { useOnReturn } from "./common/useOnReturn.js";
import { useTask } from "./common/useTask.js";

/** The actions of one entry of `plan.lifestyles`. `newerVersion` is null if there is none, or the request failed. */
export function useAdoptedLifestyle({ id, title, version }) {
  const app = useApp();
  const { t, text } = useLocale();
  const [runTask] = useTask();
  const { data: published, reload } = useLoaded(
    useCallback(() => findLifestyle(app, id), [app, id]),
  );
  useOnReturn(reload);
  const canUpdate =
    published?.version > version && !needsPurchase(app, published);

  return {
    t,
    title: text(title),
    newerVersion: canUpdate ? published.version : null,
    onOpen: goTo(`/lifestyle/${id}`),
    onUpdate: () => runTask(() => confirmAndUpdateLifestyle(app, id)),
    onRemove: () => runTask(() => confirmAndRemoveLifestyle(app, id)),
  };
}
