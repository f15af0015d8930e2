import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  AccessibilityInfo,
  useColorScheme,
  useWindowDimensions,
} from "react-native";
import { applyDirection } from "../actions/preferences.js";
import { LARGE_TEXT_SCALE, PALETTES } from "../src/design/index.js";
import { localeOf } from "../src/i18n/locale.js";
import { useApp, useSignal, useStored } from "./AppContext.js";
import {
  LocaleContext,
  ThemeContext,
  TimeControlContext,
} from "./ThemeContext.js";

function useChosenTheme() {
  const choice = useStored(({ device }) => device.theme);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? systemScheme : choice;
  const hasLargeText = useWindowDimensions().fontScale > LARGE_TEXT_SCALE;
  const [reducesMotion, setReducesMotion] = useState(false);

  const { system } = useApp();

  useEffect(() => {
    system.setNativeTheme(choice);
  }, [system, choice]);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReducesMotion);
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setReducesMotion,
    );
    return () => subscription.remove();
  }, []);

  return useMemo(
    () => ({ scheme, colors: PALETTES[scheme], reducesMotion, hasLargeText }),
    [scheme, reducesMotion, hasLargeText],
  );
}

function useChosenLocale() {
  const app = useApp();
  const { t, i18n } = useTranslation(undefined, {
    i18n: app.i18n,
    useSuspense: false,
  });
  const { language } = i18n;
  const region = useSignal(app.region);
  const unitSystem = useStored(
    ({ plan }) => plan?.profile.unitSystem ?? "metric",
  );
  const locale = useMemo(
    () => localeOf(t, { ...region, language, unitSystem }),
    [t, region, language, unitSystem],
  );
  const { direction } = locale;

  useEffect(() => {
    applyDirection(app, { language, direction }).catch(app.report);
  }, [app, language, direction]);

  return locale;
}

export default function LookProvider({ children }) {
  return (
    <ThemeContext value={useChosenTheme()}>
      <LocaleContext value={useChosenLocale()}>
        <TimeControlContext value={useApp().TimeControl}>
          {children}
        </TimeControlContext>
      </LocaleContext>
    </ThemeContext>
  );
}
