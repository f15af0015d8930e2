import { useIsFocused } from "expo-router";
import { useState } from "react";

/** Returns `value` while the screen is focused. While it is not, returns the last value that it displayed. */
export function useFocusedValue(value) {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}
