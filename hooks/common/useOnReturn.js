import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/** Calls `listener` when the user comes back to this screen from another. */
export function useOnReturn(listener) {
  const navigation = useNavigation();
  const onReturn = useEffectEvent(listener);
  useEffect(() => {
    let hasLeft = false;
    const stops = [
      navigation.addListener("blur", () => {
        hasLeft = true;
      }),
      navigation.addListener("focus", () => hasLeft && onReturn()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
}
