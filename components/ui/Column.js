import { StyleSheet, View } from "react-native";
import { SPACE } from "../../src/design/index.js";

/** Children one under another. With `fill` it takes the room that a `Line` has left. */
export default function Column({ gap, fill, style, ...props }) {
  return <View {...props} style={[gaps[gap], fill && styles.fill, style]} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(
    Object.entries(SPACE).map(([name, gap]) => [name, { gap }]),
  ),
);
const styles = StyleSheet.create({ fill: { flex: 1 } });
