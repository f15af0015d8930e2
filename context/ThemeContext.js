// All that primitives may know of the app: its colours, its language, and two slots that it fills.
import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { memoize } from "../utils/common/collections.js";

export const ThemeContext = createContext(null);
export const LocaleContext = createContext(null);
/** The entry's control for a time of day. */
export const TimeControlContext = createContext(null);
/** A passing message, which the screen in front shows. */
export const ToastContext = createContext(null);

export const useTheme = () => useContext(ThemeContext);
export const useLocale = () => useContext(LocaleContext);

/** Makes a component's style hook. Styles are built once for each palette. */
export function themedStyles(describe) {
  const stylesFor = memoize((colors) => StyleSheet.create(describe(colors)));
  return function useStyles() {
    return stylesFor(useTheme().colors);
  };
}
