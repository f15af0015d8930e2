import { FlashList } from "@shopify/flash-list";
import { useCallback } from "react";
import { SPACE } from "../../src/design/index.js";
import { ReminderRow } from "../reminder/index.js";
import { Column } from "../ui/index.js";

const PADDING = { padding: SPACE.gutter };
// Recycled rows would reach a keyboard or screen reader out of order, so a whole day is drawn.
const WHOLE_DAY = 30_000;
const STAY_PUT = { disabled: true };

const idOf = ({ slot }) => slot.id;

export default function ReminderList({
  header,
  footer,
  rows,
  onOpen,
  onToggle,
}) {
  const last = rows.length - 1;
  const renderRow = useCallback(
    ({ item, index }) => (
      <ReminderRow
        testID="reminder-row"
        {...item}
        isFirst={index === 0}
        isLast={index === last}
        onOpen={onOpen}
        onToggle={onToggle}
      />
    ),
    [last, onOpen, onToggle],
  );
  return (
    <FlashList
      key={rows.map(idOf).join()}
      data={rows}
      keyExtractor={idOf}
      renderItem={renderRow}
      drawDistance={WHOLE_DAY}
      maintainVisibleContentPosition={STAY_PUT}
      contentContainerStyle={PADDING}
      ListHeaderComponent={
        <Column gap="lg" style={{ paddingBottom: SPACE.sm }}>
          {header}
        </Column>
      }
      ListFooterComponent={
        footer ? (
          <Column gap="sm" style={{ paddingTop: SPACE.lg }}>
            {footer}
          </Column>
        ) : null
      }
    />
  );
}
