// Not in the barrel: with its animation library it is large, so it loads after Home.
import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  themedStyles,
  useLocale,
  useTheme,
} from "../../context/ThemeContext.js";
import { COLUMN, RADIUS, SHEET_MS, SPACE } from "../../src/design/index.js";
import Direction from "./Direction.js";
import Line from "./Line.js";
import ModalOverlay from "./ModalOverlay.js";
import RoundButton from "./RoundButton.js";
import Text from "./Text.js";

const SNAP_POINTS = ["92%"];
const ANIMATION = { duration: SHEET_MS };

// The library's own handle and background claim to be sliders.
function Handle() {
  return <View style={useStyles().handle} />;
}

function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

export default function Sheet({ title, footer, onClose, children }) {
  const { t } = useLocale();
  const { top, bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <ModalOverlay label={title} onClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={SNAP_POINTS}
          topInset={top}
          // An attached sheet clips its container, which then scrolls when focus enters during the slide-in.
          detached
          enableOverDrag={false}
          enableDynamicSizing={false}
          enablePanDownToClose
          animateOnMount={!useTheme().reducesMotion}
          animationConfigs={ANIMATION}
          handleComponent={Handle}
          backgroundComponent={Background}
          onClose={onClose}
        >
          <Direction style={[COLUMN, { paddingBottom: bottom }]}>
            <Line spread style={styles.bar}>
              <Text heading={2} variant="section">
                {title}
              </Text>
              <RoundButton
                icon="close"
                label={t("common.close")}
                onPress={onClose}
              />
            </Line>
            <BottomSheetScrollView>
              <View style={styles.content}>{children}</View>
            </BottomSheetScrollView>
            <View style={styles.content}>{footer}</View>
          </Direction>
        </BottomSheet>
      </GestureHandlerRootView>
    </ModalOverlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.page,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    margin: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.edge,
  },
  bar: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xs },
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.md,
  },
}));
