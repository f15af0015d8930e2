import { AppState } from "react-native";

function onAppState(isWanted, listener) {
  const subscription = AppState.addEventListener(
    "change",
    (state) => isWanted(state) && listener(),
  );
  return () => subscription.remove();
}

export const onForeground = (listener) =>
  onAppState((state) => state === "active", listener);
export const onBackground = (listener) =>
  onAppState((state) => state !== "active", listener);
