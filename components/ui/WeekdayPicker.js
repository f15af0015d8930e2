import { useWindowDimensions } from "react-native";
import { themedStyles, useLocale } from "../../context/ThemeContext.js";
import { MIN_TARGET, RADIUS } from "../../src/design/index.js";
import { toggled } from "../../utils/common/collections.js";
import { weekdaysFrom } from "../../utils/time/dates.js";
import Labelled from "./Labelled.js";
import Line from "./Line.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

const MIN_SINGLE_ROW_WIDTH = 375;

export default function WeekdayPicker({ label, error, value, onChange }) {
  const { format, firstWeekday, isRtl } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const styles = useStyles();
  // Arabic has no abbreviated weekday names.
  const usesTwoRows = isRtl || width / fontScale < MIN_SINGLE_ROW_WIDTH;

  return (
    <Labelled label={label} error={error}>
      <Line role="group" aria-label={label} gap="xs" wrap={usesTwoRows}>
        {weekdaysFrom(firstWeekday).map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={format.weekday(weekday)}
              aria-checked={isSelected}
              onPress={() => onChange(toggled(value, weekday).sort())}
              style={[
                styles.day,
                usesTwoRows ? styles.quarterWidth : styles.equalWidth,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="label"
                color={isSelected ? "onAction" : "text"}
                centered
              >
                {format.weekday(weekday, "shortWeekday")}
              </Text>
            </Touchable>
          );
        })}
      </Line>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  day: {
    minHeight: MIN_TARGET,
    justifyContent: "center",
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  equalWidth: { flex: 1 },
  quarterWidth: { minWidth: "23.5%" },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
}));
