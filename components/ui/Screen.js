import { useContext } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  ToastContext,
  themedStyles,
  useLocale,
} from "../../context/ThemeContext.js";
import { COLUMN, SPACE } from "../../src/design/index.js";
import Line from "./Line.js";
import RoundButton from "./RoundButton.js";
import Toast from "./Toast.js";

/**
 * The frame of every screen: a back button with a `corner` opposite, scrolling content and a
 * pinned `footer`. A `list` scrolls by itself, and takes the place of the children.
 */
export default function Screen({
  onBack,
  corner,
  footer,
  list,
  isTab,
  scrollRef,
  children,
}) {
  const { t } = useLocale();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const toast = useContext(ToastContext);
  const styles = useStyles();
  const clearance = {
    paddingTop: top,
    paddingBottom: isTab ? 0 : bottom,
    paddingHorizontal: Math.max(left, right),
  };
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <View style={[styles.column, clearance]}>
        {onBack && (
          <Line spread style={styles.bar}>
            <RoundButton
              icon="back"
              label={t("common.back")}
              onPress={onBack}
            />
            {corner}
          </Line>
        )}
        {list ?? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, onBack && styles.underBar]}
          >
            {children}
          </ScrollView>
        )}
        {(footer || toast) && (
          <View style={styles.footer}>
            {toast && <Toast {...toast} />}
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { ...COLUMN, flex: 1 },
  bar: {
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.gutter,
    paddingBottom: SPACE.sm,
  },
  content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.gutter },
  underBar: { paddingTop: SPACE.sm },
  footer: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.gutter,
  },
}));
