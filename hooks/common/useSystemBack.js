import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isEnabled`, Android's back button calls `onBack` and iOS's swipe-back is disabled. */
export function useSystemBack(isEnabled, onBack) {
  const navigation = useNavigation();
  const handleBackPress = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isEnabled });
    if (!isEnabled || Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      handleBackPress,
    );
    return () => subscription.remove();
  }, [navigation, isEnabled]);
}
