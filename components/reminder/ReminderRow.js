import { memo } from "react";
import { View, useWindowDimensions } from "react-native";
import { themedStyles, useLocale } from "../../context/ThemeContext.js";
import { MIN_TARGET, RADIUS, SPACE } from "../../src/design/index.js";
import { slotSubtitle, slotTitle } from "../../src/i18n/slotText.js";
import { Column, IconTile, Text, Tick, Touchable } from "../ui/index.js";
import { slotTile } from "./slotTile.js";

const NARROWEST_FOR_A_TIME_COLUMN = 280;

/** One line of a day. Together, the rows from `isFirst` to `isLast` make a card. A `note` replaces the subtitle. */
export default memo(function ReminderRow({
  slot,
  status,
  note,
  isFirst,
  isLast,
  onOpen,
  onToggle,
  testID,
}) {
  const locale = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const styles = useStyles();
  const title = slotTitle(slot, locale);
  const time = slot.minute === null ? "" : locale.format.time(slot.minute);
  const isDone = status === "done";
  const hasTimeColumn = width / fontScale >= NARROWEST_FOR_A_TIME_COLUMN;

  const timeText = (
    <Text
      variant="label"
      color="secondary"
      style={
        hasTimeColumn && { minWidth: (locale.uses24Hour ? 42 : 62) * fontScale }
      }
    >
      {time}
    </Text>
  );
  const summary = (
    <>
      {hasTimeColumn && timeText}
      <IconTile {...slotTile(slot)} />
      <Column fill>
        {!hasTimeColumn && timeText}
        <Text variant="strong" byUser={slot.role === "item"}>
          {title}
        </Text>
        <Text variant="label" color="muted">
          {note ?? slotSubtitle(slot, locale)}
        </Text>
      </Column>
    </>
  );

  return (
    <View
      testID={testID}
      style={[styles.row, isFirst && styles.first, isLast && styles.last]}
    >
      {onOpen ? (
        <Touchable onPress={() => onOpen(slot)} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <Touchable
        role="checkbox"
        label={`${title}, ${time}`}
        aria-checked={isDone}
        onPress={() => onToggle(slot, !isDone)}
        style={styles.tick}
      >
        <Tick checked={isDone} skipped={status === "skipped"} />
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  last: {
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
  summary: {
    flex: 1,
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingStart: SPACE.md + 2,
    paddingVertical: SPACE.sm,
  },
  tick: {
    width: MIN_TARGET + SPACE.md + 2,
    alignItems: "center",
    justifyContent: "center",
  },
}));
