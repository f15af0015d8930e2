import { StyleSheet } from "react-native";
import { useTheme } from "../../context/ThemeContext.js";
import { SPACE } from "../../src/design/index.js";
import Column from "./Column.js";
import FieldError from "./FieldError.js";
import Icon from "./Icon.js";
import Line from "./Line.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/** A row of a `Group`. `children` render at the end, and replace the chevron of a pressable row. */
export default function Row({
  title,
  subtitle,
  value,
  leading,
  error,
  color,
  strong,
  byUser,
  onPress,
  showsChevron = Boolean(onPress),
  children,
  ...props
}) {
  const { hasLargeText } = useTheme();
  const content = (
    <Line wrap={hasLargeText}>
      {leading}
      <Column fill style={hasLargeText && styles.wideText}>
        <Text
          variant={strong ? "strong" : "body"}
          color={color}
          byUser={byUser}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="label" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {Boolean(value) && (
        <Text variant="label" color="secondary" style={styles.value}>
          {value}
        </Text>
      )}
      {children ??
        (showsChevron && <Icon name="forward" color="muted" size={18} />)}
    </Line>
  );
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <Column {...props} gap="xs" style={styles.row}>
      {content}
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    justifyContent: "center",
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  wideText: { minWidth: "60%" },
  value: { maxWidth: "50%" },
});
