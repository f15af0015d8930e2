import { View } from "react-native";
import { themedStyles } from "../../context/ThemeContext.js";
import { MIN_TARGET, RADIUS, SPACE } from "../../src/design/index.js";
import Labelled from "./Labelled.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/** One of a few `options`, each named by `nameOf`. Where they speak for themselves, `unlabelled` hides the caption. */
export default function Segmented({
  label,
  unlabelled,
  hint,
  options,
  nameOf,
  value,
  onChange,
}) {
  const styles = useStyles();
  return (
    <Labelled label={unlabelled ? null : label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const checked = option === value;
          return (
            <Touchable
              key={String(option)}
              role="radio"
              aria-checked={checked}
              onPress={() => onChange(option)}
              style={[styles.segment, checked && styles.checked]}
            >
              <Text
                variant={checked ? "strong" : "body"}
                color={checked ? "text" : "secondary"}
                centered
              >
                {nameOf(option)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 2,
    borderRadius: RADIUS.md,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md - 2,
    borderWidth: 1,
    borderColor: "transparent",
  },
  checked: { backgroundColor: colors.card, borderColor: colors.edge },
}));
