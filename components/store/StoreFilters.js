import { ScrollView, StyleSheet, View } from "react-native";
import { MAX_SEARCH_LENGTH } from "../../constants/limits.js";
import { COMMON_TAGS } from "../../constants/options.js";
import { useLocale } from "../../context/ThemeContext.js";
import { MIN_TARGET, SPACE } from "../../src/design/index.js";
import { Chip, Icon, Input, Line } from "../ui/index.js";

export default function StoreFilters({ filter, onChange }) {
  const { t, direction } = useLocale();
  return (
    <>
      <View>
        <Input
          label={t("store.search")}
          placeholder={t("store.search")}
          dir={direction}
          inputMode="search"
          autoCorrect={false}
          maxLength={MAX_SEARCH_LENGTH}
          value={filter.query}
          onChangeText={(query) => onChange({ query })}
          style={styles.search}
        />
        <View style={styles.glass}>
          <Icon name="search" color="muted" />
        </View>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.toEdges}
      >
        <Line
          role="radiogroup"
          aria-label={t("studio.tags")}
          gap="sm"
          style={styles.tags}
        >
          {["", ...COMMON_TAGS].map((tag) => (
            <Chip
              key={tag}
              role="radio"
              title={t(tag ? `tags.${tag}` : "store.all")}
              checked={tag === filter.tag}
              onPress={() => onChange({ tag })}
            />
          ))}
        </Line>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { minHeight: 48, paddingHorizontal: MIN_TARGET },
  glass: {
    position: "absolute",
    top: 0,
    bottom: 0,
    start: SPACE.md + 2,
    justifyContent: "center",
    pointerEvents: "none",
  },
  toEdges: { marginHorizontal: -SPACE.gutter },
  tags: { paddingHorizontal: SPACE.gutter, paddingVertical: 2 },
});
