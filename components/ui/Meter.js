import { View } from "react-native";
import { themedStyles, useTheme } from "../../context/ThemeContext.js";
import { RADIUS } from "../../src/design/index.js";

/** A bar filled to `share`. Without a label it only illustrates the text beside it. */
export default function Meter({ share, label, color = "done", thick }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, share) * 100);
  const meaning = label && {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuenow": percent,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
  };
  return (
    <View {...meaning} style={[styles.track, thick && styles.thick]}>
      <View
        style={{
          width: `${percent}%`,
          borderRadius: RADIUS.round,
          backgroundColor: useTheme().colors[color],
        }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 4,
    alignSelf: "stretch",
    flexDirection: "row",
    borderRadius: RADIUS.round,
    backgroundColor: colors.hairline,
  },
  thick: { height: 8 },
}));
