import { useState } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../src/design/index.js";
import { Column, List } from "../ui/index.js";

// Recycled rows reach a keyboard or screen reader out of order, so all rows mount once the visible ones have.
const FULL_DRAW_DISTANCE = 30_000;

// Keyed by slot id, cells would also leave that order when a plan edit moves or adds slots.
const getIndexKey = (_slot, index) => String(index);

/** `renderRow` is called with { slot, isFirst, isLast }. */
export default function ReminderList({ header, footer, slots, renderRow }) {
  const [drawDistance, setDrawDistance] = useState(0);
  const renderItem = ({ item, index }) =>
    renderRow({
      slot: item,
      isFirst: index === 0,
      isLast: index === slots.length - 1,
    });

  return (
    <List
      data={slots}
      keyExtractor={getIndexKey}

      renderItem={renderItem}
      drawDistance={drawDistance}
      onLoad={() => setDrawDistance(FULL_DRAW_DISTANCE)}

      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          {header}
        </Column>
      }
      ListFooterComponent={
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.sm },
  footer: { paddingTop: SPACE.lg },
});
