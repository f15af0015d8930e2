import { ActivityIndicator } from "react-native";
import { useLocale, useTheme } from "../../context/ThemeContext.js";
import { SPACE } from "../../src/design/index.js";

export default function Spinner() {
  return (
    <ActivityIndicator
      aria-label={useLocale().t("common.loading")}
      color={useTheme().colors.muted}
      style={{ padding: SPACE.xl }}
    />
  );
}
