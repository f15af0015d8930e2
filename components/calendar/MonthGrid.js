import { View } from "react-native";
import { themedStyles, useLocale } from "../../context/ThemeContext.js";
import { MIN_TARGET, RADIUS, SPACE } from "../../src/design/index.js";
import {
  addMonths,
  dateIn,
  datesIn,
  dayOfMonth,
  daysBetween,
  startOfWeek,
  weekdaysFrom,
} from "../../utils/time/dates.js";
import { Dot } from "../dots/index.js";
import { Card, Stepper, Text, Touchable } from "../ui/index.js";

/** A month that can be paged between the dates `from` and `to`. `describe(date)` gives { state, isChosen }. */
export default function MonthGrid({
  month,
  from,
  to,
  today,
  describe,
  onMonth,
  onPick,
}) {
  const { t, format, firstWeekday } = useLocale();
  const styles = useStyles();
  const dates = datesIn(month);
  const leadingDays = daysBetween(
    startOfWeek(dates[0], firstWeekday),
    dates[0],
  );

  function renderDay(date) {
    const { state, isChosen } = describe(date);
    const isInReach = date >= from && date <= to;
    const quietInk = isInReach ? "text" : "muted";
    const content = (
      <>
        <Text variant="label" color={isChosen ? "onAction" : quietInk} centered>
          {dayOfMonth(date)}
        </Text>
        {state && <Dot state={state} />}
      </>
    );
    if (!isInReach)
      return (
        <View key={date} aria-hidden style={[styles.column, styles.day]}>
          {content}
        </View>
      );
    return (
      <Touchable
        key={date}
        label={[
          format.date(date),
          state && t(`dots.states.${state}`),
          isChosen && t("pause.chosen"),
        ]
          .filter(Boolean)
          .join(", ")}
        onPress={() => onPick(date)}
        style={[
          styles.column,
          styles.day,
          date === today && styles.today,
          isChosen && styles.chosen,
        ]}
      >
        {content}
      </Touchable>
    );
  }

  return (
    <Card flush style={styles.card}>
      <View style={styles.pager}>
        <Stepper
          title={format.date(dateIn(month, 1), "month")}
          backLabel={t("progress.previousMonth")}
          forwardLabel={t("progress.nextMonth")}
          canGoBack={dates[0] > from}
          canGoForward={dates[dates.length - 1] < to}
          onStep={(step) => onMonth(addMonths(month, step))}
        />
      </View>
      <View style={styles.grid}>
        {weekdaysFrom(firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            aria-hidden
            variant="label"
            color="muted"
            centered
            style={styles.column}
          >
            {format.weekday(weekday, "initial")}
          </Text>
        ))}
        <View style={{ width: `${leadingDays * COLUMN_PERCENT}%` }} />
        {dates.map(renderDay)}
      </View>
    </Card>
  );
}

// Just under a seventh, so that rounding never wraps a week.
const COLUMN_PERCENT = 14.28;

const useStyles = themedStyles((colors) => ({
  card: { paddingHorizontal: 2, paddingBottom: SPACE.sm },
  pager: { padding: SPACE.md },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 2 },
  column: { width: `${COLUMN_PERCENT}%` },
  day: {
    minHeight: MIN_TARGET + SPACE.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.md,
  },
  today: { backgroundColor: colors.inset },
  chosen: { backgroundColor: colors.action },
}));
