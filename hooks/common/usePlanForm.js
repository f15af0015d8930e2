import { dequal } from "dequal/lite";
import { useCallback, useRef, useState } from "react";
import { HIGH_WATER_TARGET_ML } from "../../constants/limits.js";
import { useApp } from "../../context/AppContext.js";
import { useLocale } from "../../context/ThemeContext.js";
import { canPreview } from "../../utils/plan/drafts.js";
import { withParams, withProfile } from "../../utils/plan/edits.js";
import { isNewHighTarget, waterTargetMl } from "../../utils/schedule/water.js";
import { ask } from "./ask.js";

/** A plan being edited. `preview` is the last state of it that could be laid out. */
export function usePlanForm(saved, prepare = (plan) => plan) {
  const app = useApp();
  const { t, format } = useLocale();
  const lastConfirmed = useRef(saved);
  const [state, setState] = useState(() => {
    const start = prepare(saved);
    return { opened: saved, start, draft: start, preview: start };
  });
  const { opened, start, draft, preview } = state;

  const edit = useCallback(
    (change) =>
      setState((current) => {
        const next = change(current.draft);
        return {
          ...current,
          draft: next,
          preview: canPreview(next) ? next : current.preview,
        };
      }),
    [],
  );

  /** The draft, once any high water target in it has been confirmed or lowered. Null if it cannot be saved. */
  async function confirmed() {
    if (draft !== preview) return null;
    if (!isNewHighTarget(lastConfirmed.current, draft)) return draft;
    const amountOf = (plan) => ({
      amount: format.volume(waterTargetMl(plan), draft.profile.unitSystem),
    });
    const lowered = withParams(draft, "hydration", {
      ownTargetMl: HIGH_WATER_TARGET_ML,
    });
    const chosen = await ask(app, {
      title: t("highWater.title", amountOf(draft)),
      body: t("highWater.body"),
      choices: [
        { title: t("highWater.lower", amountOf(lowered)), value: lowered },
        {
          title: t("highWater.keep", amountOf(draft)),
          value: draft,
          kind: "outline",
        },
      ],
    });
    if (!chosen) return null;
    lastConfirmed.current = chosen;
    edit(() => chosen);
    return chosen;
  }

  return {
    opened,
    draft,
    preview,
    isSound: draft === preview,
    isEdited: !dequal(start, draft),
    edit,
    setProfile: (fields) => edit((plan) => withProfile(plan, fields)),
    setParams: (id, params) => edit((plan) => withParams(plan, id, params)),
    confirmed,
  };
}
