import { reloadAppAsync } from "expo";
import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import {
  Appearance,
  I18nManager,
  Linking,
  Platform,
  Share,
} from "react-native";

const ANDROID_12 = 31;

export const system = {
  // A phone with no motor still ticks.
  buzz: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
  openSettings: () => Linking.openSettings(),

  hasExactAlarmSetting:
    Platform.OS === "android" && Platform.Version >= ANDROID_12,
  openExactAlarms: () =>
    Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM"),

  // Android drops `url`, so the link goes in the message.
  shareLink: ({ title, url }) =>
    Share.share({ title, message: `${title}\n${url}` }),

  /** Says whether the app must restart for it to show. */
  setDirection(direction) {
    const isRtl = direction === "rtl";
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    return I18nManager.isRTL !== isRtl;
  },
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake(),

  /** Applies `theme` to native dialogs and pickers. */
  setNativeTheme: (theme) =>
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),

  restart: () => reloadAppAsync(),
};
