import { useIsFocused } from "expo-router";
import { themedStyles, useLocale } from "../../context/ThemeContext.js";
import { RADIUS, SPACE } from "../../src/design/index.js";
import Button from "./Button.js";
import Line from "./Line.js";
import RoundButton from "./RoundButton.js";
import Text from "./Text.js";
import { useAnnouncement } from "./useAnnouncement.js";

export default function Toast({ message, isError, action, onClose }) {
  const { t } = useLocale();
  const styles = useStyles();
  const isFocused = useIsFocused();
  useAnnouncement(isFocused && message);
  if (!isFocused) return null;
  return (
    <Line gap="xs" style={[styles.toast, isError && styles.error]}>
      <Line fill spread wrap gap="sm">
        <Text role={isError ? "alert" : "status"}>{message}</Text>
        {action && <Button kind="outline" compact {...action} />}
      </Line>
      <RoundButton
        bare
        icon="close"
        label={t("common.close")}
        onPress={onClose}
      />
    </Line>
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    paddingStart: SPACE.lg,
    paddingEnd: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.inset,
  },
  error: { borderColor: colors.danger },
}));
