import { View } from "react-native";
import { themedStyles } from "../../context/ThemeContext.js";
import { MIN_TARGET, RADIUS, SPACE } from "../../src/design/index.js";
import Touchable from "./Touchable.js";

export default function Toggle({ label, value, onChange }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: MIN_TARGET, justifyContent: "center" },
  track: {
    width: 48,
    padding: SPACE.xs,
    flexDirection: "row",
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  trackOn: {
    justifyContent: "flex-end",
    backgroundColor: colors.done,
    borderColor: colors.done,
  },
  thumb: {
    width: 18,
    height: 18,
    borderRadius: RADIUS.round,
    backgroundColor: colors.edge,
  },
  thumbOn: { backgroundColor: colors.onAction },
}));
