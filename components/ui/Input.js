import { TextInput } from "react-native";
import { themedStyles, useTheme } from "../../context/ThemeContext.js";
import {
  MAX_TEXT_SCALE,
  MIN_TARGET,
  RADIUS,
  SPACE,
  TYPE,
} from "../../src/design/index.js";

export default function Input({ label, invalid, style, ...props }) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.muted}
      {...props}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    minHeight: MIN_TARGET,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  multiline: { minHeight: 80, textAlignVertical: "top" },
  invalid: { borderColor: colors.danger },
}));
