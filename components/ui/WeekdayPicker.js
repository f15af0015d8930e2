import { themedStyles, useLocale } from "../../context/ThemeContext.js";
import { MIN_TARGET, RADIUS } from "../../src/design/index.js";
import { toggled } from "../../utils/common/collections.js";
import { weekdaysFrom } from "../../utils/time/dates.js";
import Labelled from "./Labelled.js";
import Line from "./Line.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

export default function WeekdayPicker({ label, error, value, onChange }) {
  const { format, firstWeekday } = useLocale();
  const styles = useStyles();
  return (
    <Labelled label={label} error={error}>
      <Line role="group" aria-label={label} gap="xs" wrap>
        {weekdaysFrom(firstWeekday).map((day) => (
          <Touchable
            key={day}
            role="checkbox"
            label={format.weekday(day)}
            aria-checked={value.includes(day)}
            onPress={() => onChange(toggled(value, day).sort())}
            style={[styles.day, value.includes(day) && styles.chosen]}
          >
            <Text
              variant="label"
              color={value.includes(day) ? "onAction" : "text"}
              centered
            >
              {format.weekday(day, "shortWeekday")}
            </Text>
          </Touchable>
        ))}
      </Line>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  day: {
    flexGrow: 1,
    minWidth: 40,
    minHeight: MIN_TARGET,
    justifyContent: "center",
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  chosen: { backgroundColor: colors.action, borderColor: colors.action },
}));
