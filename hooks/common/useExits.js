import { router } from "expo-router";
import { useApp } from "../../context/AppContext.js";

/** The ways out of a screen that may have been opened by a link, with or without a plan. */
export function useExits() {
  const { store } = useApp();
  const onHome = () => router.dismissTo(store.get().plan ? "/" : "/welcome");
  return {
    onHome,
    onBack: () => (router.canGoBack() ? router.back() : onHome()),
  };
}
