import { StyleSheet } from "react-native";
import Column from "./Column.js";

/** Children side by side. */
export default function Line({ gap = "md", spread, wrap, style, ...props }) {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.line, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
});
