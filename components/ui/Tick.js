import { View } from "react-native";
import { themedStyles } from "../../context/ThemeContext.js";
import { RADIUS } from "../../src/design/index.js";
import Icon from "./Icon.js";

/** Only the picture of a tick box. Whatever holds it carries the role and the state. */
export default function Tick({ checked, skipped }) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, checked && styles.checked]}>
      {checked && <Icon name="check" color="onAction" size={18} />}
      {skipped && <Icon name="minus" color="muted" size={16} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  checked: { backgroundColor: colors.done, borderColor: colors.done },
}));
