import { themedStyles } from "../../context/ThemeContext.js";
import { RADIUS, SPACE } from "../../src/design/index.js";
import Column from "./Column.js";
import Text from "./Text.js";
import Tick from "./Tick.js";
import Touchable from "./Touchable.js";

/** One of a few `options` that each need a sentence. */
export default function ChoiceCards({
  label,
  options,
  nameOf,
  describe,
  value,
  onChange,
}) {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={label} gap="md">
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.card, option === value && styles.checked]}
        >
          <Column fill>
            <Text variant="strong">{nameOf(option)}</Text>
            <Text color="secondary">{describe(option)}</Text>
          </Column>
          <Tick checked={option === value} />
        </Touchable>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.text },
}));
