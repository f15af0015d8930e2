import { KeyboardAvoidingView, ScrollView } from "react-native";
import { themedStyles, useLocale } from "../../context/ThemeContext.js";
import { RADIUS, SPACE } from "../../src/design/index.js";
import Button from "./Button.js";
import Direction from "./Direction.js";
import ModalOverlay from "./ModalOverlay.js";
import Text from "./Text.js";

/** Open for as long as it is mounted. Escape and Android's back button cancel it. */
export default function Dialog({
  title,
  body,
  cancelTitle,
  onCancel,
  children,
}) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <ModalOverlay label={title} onClose={onCancel}>
      <Direction style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.centre}>
          <ScrollView
            style={styles.panel}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            <Text heading={2} variant="section">
              {title}
            </Text>
            {body && <Text color="secondary">{body}</Text>}
            {children}
            <Button
              kind="plain"
              title={cancelTitle ?? t("common.cancel")}
              onPress={onCancel}
            />
          </ScrollView>
        </KeyboardAvoidingView>
      </Direction>
    </ModalOverlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    backgroundColor: colors.scrim,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 56,
  },
  centre: { flex: 1, alignItems: "center", justifyContent: "center" },
  panel: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 420,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  content: { gap: SPACE.md, padding: SPACE.gutter, paddingBottom: SPACE.md },
}));
