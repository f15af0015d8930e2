import { StyleSheet, View } from "react-native";
import { useTheme } from "../../context/ThemeContext.js";
import { RADIUS, tint } from "../../src/design/index.js";
import Icon from "./Icon.js";

export default function IconTile({ icon, color = icon, large }) {
  const { colors, hasLargeText } = useTheme();
  if (hasLargeText) return null;
  const backgroundColor = tint(colors[color]);
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor }]}>
      <Icon name={icon} color={color} size={large ? 24 : 18} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.md,
    alignItems: "center",
    justifyContent: "center",
  },
  large: { width: 48, height: 48 },
});
