import { memo, useRef } from "react";
import { StyleSheet } from "react-native";
import { useLocale } from "../../context/ThemeContext.js";
import { SPACE } from "../../src/design/index.js";
import { slotMessage, slotTitle } from "../../src/i18n/slotText.js";
import { slotTile } from "../reminder/index.js";
import { DOUBLE_TAP_INTERVAL_MS } from "../ui/doubleTap.js";
import {
  Button,
  Card,
  Column,
  IconTile,
  Line,
  Text,
  Touchable,
} from "../ui/index.js";

/** The reminder to do now or next. With none left, `rest` says why, and `slot` is the next day's first. */
export default memo(function NextCard({
  rest,
  when,
  slot,
  minute,
  onOpen,
  onToggle,
}) {
  const locale = useLocale();
  const { t, format } = locale;
  const lastDoneTime = useRef(-Infinity);

  // The card advances on Done, so the second tap of a double tap would answer the next reminder.
  function handleDone() {
    const elapsedMs = performance.now() - lastDoneTime.current;
    if (elapsedMs < DOUBLE_TAP_INTERVAL_MS) return;
    lastDoneTime.current = performance.now();
    onToggle(slot, true);
  }

  const summary = slot && (
    <>
      <IconTile {...slotTile(slot)} large />
      <Column style={styles.words}>
        <Text variant="label" color="muted">
          {`${when === "later" ? format.date(slot.date, "shortDay") : t(`home.when.${when}`)} · ${format.time(minute)}`}
        </Text>
        <Text variant="strong" byUser={slot.role === "item"}>
          {slotTitle(slot, locale)}
        </Text>
      </Column>
    </>
  );

  return (
    <Card testID="next-card">
      {rest ? (
        <>
          <Column gap="xs">
            <Text variant="section">{t(`home.rest.${rest}.title`)}</Text>
            <Text color="secondary">{t(`home.rest.${rest}.body`)}</Text>
          </Column>
          {slot && <Line>{summary}</Line>}
        </>
      ) : (
        <Line wrap>
          <Touchable onPress={() => onOpen(slot)} style={styles.summary}>
            {summary}
          </Touchable>
          <Button compact title={t("common.done")} onPress={handleDone} />
        </Line>
      )}
      {slot && <Text color="secondary">{slotMessage(slot, locale)}</Text>}
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    minWidth: 150,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
  },
  words: { flex: 1 },
});
