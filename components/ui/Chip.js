import { themedStyles } from "../../context/ThemeContext.js";
import { MIN_TARGET, SPACE } from "../../src/design/index.js";
import Icon from "./Icon.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/** A button, or with `checked` and a role, one of a set of choices. */
export default function Chip({ title, icon, checked, ...props }) {
  const styles = useStyles();
  const ink = checked ? "onAction" : "text";
  return (
    <Touchable
      {...props}
      aria-checked={checked}
      style={[styles.chip, checked && styles.checked]}
    >
      {icon && <Icon name={icon} color={ink} size={16} />}
      <Text variant="label" color={ink}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md + 2,
    borderRadius: MIN_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  checked: { backgroundColor: colors.action, borderColor: colors.action },
}));
