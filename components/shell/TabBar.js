import { Platform, View } from "react-native";
import { themedStyles, useLocale } from "../../context/ThemeContext.js";
import { COLUMN, FONTS, RADIUS, SPACE } from "../../src/design/index.js";
import { Icon, Text, Touchable } from "../ui/index.js";

// iOS has no trait for "tab", so VoiceOver would not announce a control.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export default function TabBar({ state, navigation, insets }) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name === "index" ? "today" : route.name;
          const selected = index === state.index;
          const ink = selected ? "text" : "muted";
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-selected={selected}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon name={name} color={ink} size={22} />
              <Text
                variant="tab"
                color={ink}
                centered
                style={selected && styles.selectedLabel}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    padding: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
  tabs: { ...COLUMN, flexDirection: "row" },
  tab: {
    flex: 1,
    minHeight: 54,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: RADIUS.lg,
  },
  selected: { backgroundColor: colors.inset },
  selectedLabel: { fontFamily: FONTS.strong },
}));
