import { router } from "expo-router";
import { setCreatorBlocked } from "../actions/lifestyles.js";
import {
  openExactAlarms,
  setLanguage,
  setPreference,
  setTheme,
} from "../actions/preferences.js";
import { allowNotifications, sendTestReminder } from "../actions/reminders.js";
import { useApp, useSignal, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { goTo } from "./common/navigation.js";
import { useAccess } from "./common/useAccess.js";

export function useSettings() {
  const app = useApp();
  const { t, format } = useLocale();
  const { profile, notes } = useStored(({ plan }) => plan);
  const permission = useSignal(app.permission);
  const { isLocked } = useAccess();

  const act =
    (action) =>
    (...given) =>
      action(app, ...given).catch(app.report);
  const goEdit = (href) => () => router.navigate(isLocked ? "/paywall" : href);

  function sendTest() {
    if (permission === "granted") sendTestReminder(app);
    app.toast.set({
      message: t(
        permission === "granted"
          ? "notifications.testSent"
          : "notifications.offTitle",
      ),
    });
  }

  return {
    t,
    profile,
    theme: useStored(({ device }) => device.theme),
    windDown: format.duration(profile.windDownMin),
    blockedCreators: notes.blockedCreators,
    notifications: {
      permission,
      allow: act(allowNotifications),
      openExactAlarms: app.system.hasExactAlarmSetting && act(openExactAlarms),
      sendTest,
    },
    setPreference: act(setPreference),
    setLanguage: act(setLanguage),
    setTheme: act(setTheme),
    unblock: (creator) => act(setCreatorBlocked)(creator, false),
    openWindDown: goEdit("/wind-down"),
    openQuiz: goEdit("/retake"),
    openBackup: goTo("/backup"),
    openAbout: goTo("/about"),
  };
}
