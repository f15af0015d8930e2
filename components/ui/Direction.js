import { Platform, View } from "react-native";
import { useLocale } from "../../context/ThemeContext.js";

/** Mirrors what it holds in Arabic. A modal is drawn outside the app's root, so it needs its own. */
export default function Direction({ style, ...props }) {
  const { direction } = useLocale();
  return (
    <View
      {...props}
      dir={direction}
      style={[{ flex: 1 }, Platform.OS !== "web" && { direction }, style]}
    />
  );
}
