import { router } from "expo-router";
import { useEffect, useMemo } from "react";
import { setDamagedAside } from "../actions/recovery.js";
import { respondToReminder } from "../actions/reminders.js";
import { useApp, useSignal, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { errorText } from "../src/i18n/errorText.js";
import { watch } from "../utils/common/signal.js";
import { confirm } from "./common/ask.js";
import { reminderHref } from "./common/navigation.js";

const TOAST_MS = 8000;

function useToast() {
  const app = useApp();
  const locale = useLocale();
  const toast = useSignal(app.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => app.toast.set(null), TOAST_MS);
    return () => clearTimeout(timer);
  }, [app, toast]);

  return useMemo(() => {
    if (!toast) return null;
    const { error, message, undo } = toast;
    const onClose = () => app.toast.set(null);
    const offer = (key, job) => ({
      title: locale.t(key),
      onPress: () => (onClose(), job().catch(app.report)),
    });
    const setAside = async () =>
      (await confirm(app, "setAside")) &&
      setDamagedAside(app, error.details.name);
    return error
      ? {
          isError: true,
          message: errorText(error, locale),
          action:
            error.code === "storage_damaged" &&
            offer("confirm.setAside.action", setAside),
          onClose,
        }
      : { message, action: undo && offer("common.undo", undo), onClose };
  }, [app, toast, locale]);
}

/** Where the app takes the user by itself: a notification, an ended session, an ended trial. */
function useDetours() {
  const app = useApp();
  useEffect(() => {
    async function respond(response) {
      const isAnswered = await respondToReminder(app, response).catch(
        app.report,
      );
      if (!isAnswered && response.slot && app.store.get().plan)
        router.push(reminderHref(response.slot));
    }
    function showPaywall() {
      if (app.toast.get()?.error?.code !== "locked") return;
      app.toast.set(null);
      router.navigate("/paywall");
    }
    const isExpired = () => app.store.get().docs.sync.session === "expired";
    const stops = [
      app.scheduler.onResponse(respond),
      app.toast.subscribe(showPaywall),
      watch(
        app.store,
        () => [isExpired()],
        () => isExpired() && router.navigate("/sign-in"),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, [app]);
}

export function useShell() {
  useDetours();
  return {
    hasPlan: useStored(({ plan }) => plan !== null),
    question: useSignal(useApp().question),
    toast: useToast(),
  };
}
