import { dismissExactAlarms, openExactAlarms } from "../actions/preferences.js";
import { allowNotifications } from "../actions/reminders.js";
import { useApp, useSignal, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { useSilence } from "./useSilence.js";

/** Everything that stands between the user and a reminder on time. */
export function useHomeNotices(today, moment) {
  const app = useApp();
  const { t } = useLocale();
  const permission = useSignal(app.permission);
  const exactAlarmsOffered = useStored(
    ({ device }) => device.exactAlarmsOffered,
  );
  const silences = useSilence(today, moment);
  const button = (key, action) => ({
    title: t(key),
    onPress: () => action(app).catch(app.report),
  });

  if (permission === "denied" || permission === "undetermined") {
    const actions = [
      button(`notifications.actions.${permission}`, allowNotifications),
    ];
    return [
      {
        icon: "quiet",
        color: "warning",
        title: t("notifications.offTitle"),
        body: t("notifications.offBody"),
        actions,
      },
      ...silences,
    ];
  }
  if (
    permission === "granted" &&
    app.system.hasExactAlarmSetting &&
    !exactAlarmsOffered
  ) {
    const actions = [
      button("notifications.actions.denied", openExactAlarms),
      button("common.notNow", dismissExactAlarms),
    ];
    return [
      {
        icon: "alarm",
        title: t("notifications.exactTitle"),
        body: t("notifications.exactBody"),
        actions,
      },
      ...silences,
    ];
  }
  return silences;
}
