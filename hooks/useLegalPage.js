import { useLocalSearchParams } from "expo-router";
import config from "../app.json";
import { useLocale } from "../context/ThemeContext.js";
import { goTo } from "./common/navigation.js";
import { useExits } from "./common/useExits.js";

const PAGES = ["privacy", "terms"];

export function useLegalLinks() {
  const { t } = useLocale();
  return PAGES.map((page) => ({
    title: t(`legal.${page}.title`),
    onPress: goTo(`/legal/${page}`),
  }));
}

export const useAbout = () => ({
  t: useLocale().t,
  exits: useExits(),
  version: config.expo.version,
  links: useLegalLinks(),
});

export function useLegalPage() {
  const { page } = useLocalSearchParams();
  return {
    t: useLocale().t,
    exits: useExits(),
    page: PAGES.find((each) => each === page),
  };
}
