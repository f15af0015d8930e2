import { useState } from "react";
import { dismissGreeting } from "../actions/day.js";
import { saveScheduleForm } from "../actions/plan.js";
import { applyTuneUp, dismissTuneUp } from "../actions/tuneUps.js";
import { useApp, useSignal, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { tuneUpText } from "../src/i18n/tuneUpText.js";
import { withLighterDay } from "../utils/tuneUps/remedies.js";
import { useTask } from "./common/useTask.js";

function greetingOffer(app, plan, { t }) {
  const edited = withLighterDay(plan);
  return {
    icon: "streak",
    title: t("greeting.title"),
    body: t("greeting.body"),
    change: edited !== plan && {
      opened: plan,
      edited,
      prompt: t("greeting.lighter"),
      body: t("greeting.lighterBody"),
    },
    dismissTitle: t("greeting.keep"),
    apply: () =>
      saveScheduleForm(app, plan, edited).then(() => dismissGreeting(app)),
    dismiss: () => dismissGreeting(app),
  };
}

function tuneUpOffer(app, suggestion, locale) {
  const { opened, edited, slot } = suggestion;
  const body = tuneUpText(suggestion, locale);
  return {
    icon: "idea",
    title: locale.t("tuneUp.title"),
    body,
    change: {
      opened,
      edited,
      habitId: slot.habitId,
      prompt: locale.t("tuneUp.preview"),
      body,
    },
    applyTitle: locale.t("tuneUp.apply"),
    dismissTitle: locale.t("tuneUp.dismiss"),
    apply: () => applyTuneUp(app, suggestion),
    dismiss: () => dismissTuneUp(app, suggestion),
  };
}

/** The one card that offers a change of plan, a welcome back or a tune-up, and its preview. */
export function useOffers(plan, today) {
  const app = useApp();
  const locale = useLocale();
  const suggestion = useSignal(app.tuneUp);
  const isGreeting = useStored(({ docs }) => docs.local.greetOn === today);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [run] = useTask();

  const offer = isGreeting
    ? greetingOffer(app, plan, locale)
    : suggestion && tuneUpOffer(app, suggestion, locale);
  if (!offer) return {};
  const { change, applyTitle, dismissTitle, apply, dismiss, ...words } = offer;

  async function accept() {
    setIsPreviewing(false);
    await apply();
    app.toast.set({
      message: locale.t("tuneUp.applied"),
      undo: () => saveScheduleForm(app, change.edited, change.opened),
    });
  }

  return {
    card: {
      ...words,
      color: "done",
      actions: [
        applyTitle && { title: applyTitle, onPress: () => run(accept) },
        change && {
          kind: "outline",
          title: change.prompt,
          onPress: () => setIsPreviewing(true),
        },
        { title: dismissTitle, onPress: () => run(dismiss) },
      ],
    },
    preview: isPreviewing &&
      change && {
        ...change,
        title: words.title,
        onApply: () => run(accept),
        onCancel: () => setIsPreviewing(false),
      },
  };
}
