import { FlashList, useFlashListContext } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../src/design/index.js";

const DISABLED_SCROLL_ANCHORING = { disabled: true };

const getItemId = (item) => item.id;

/**
 * Layout events are asynchronous, and FlashList throws on one whose `index` is out of range
 * because `data` has shrunk since (Shopify/flash-list#2291). This cell drops those events.
 */
function ListCell({ index, onLayout, ...viewProps }) {
  const { getRef } = useFlashListContext();

  function handleLayout(event) {
    const isIndexInRange = getRef()?.getLayout(index) !== undefined;
    if (isIndexInRange) onLayout(event);
  }
  return <View {...viewProps} onLayout={handleLayout} />;
}

/** A screen's recycling list. It takes FlashList's props, and each item of `data` needs an `id`. */
export default function List(flashListProps) {
  return (
    <FlashList
      keyExtractor={getItemId}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={DISABLED_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...flashListProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.gutter },
});
