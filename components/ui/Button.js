import { themedStyles } from "../../context/ThemeContext.js";
import { MIN_TARGET, RADIUS, SPACE } from "../../src/design/index.js";
import Icon from "./Icon.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

const INKS = {
  main: "onAction",
  outline: "text",
  plain: "secondary",
  danger: "danger",
};

/** Buttons that `share` a wrapping `Line` split its width, and stack when their text needs more. */
export default function Button({
  title,
  kind = "main",
  icon,
  compact,
  share,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        styles[kind],
        compact && styles.compact,
        share && styles.share,
      ]}
    >
      {icon && <Icon name={icon} color={INKS[kind]} size={18} />}
      <Text variant="strong" color={INKS[kind]} centered>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 52,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  main: { backgroundColor: colors.action },
  outline: { borderWidth: 1, borderColor: colors.edge },
  plain: { minHeight: MIN_TARGET },
  danger: { borderWidth: 1, borderColor: colors.danger },
  compact: { minHeight: MIN_TARGET, minWidth: 72, borderRadius: RADIUS.md },
  share: { flexGrow: 1, minWidth: "45%" },
}));
