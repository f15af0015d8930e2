import { Text as NativeText, Platform, StyleSheet } from "react-native";
import { themedStyles, useLocale } from "../../context/ThemeContext.js";
import {
  MAX_SCALE_BY_VARIANT,
  MAX_TEXT_SCALE,
  TYPE,
} from "../../src/design/index.js";

/** `byUser` text keeps its own reading order, but lines up with the layout. `heading` is a level. */
export default function Text({
  variant = "body",
  color = "text",
  centered,
  byUser,
  heading,
  style,
  ...props
}) {
  const { direction } = useLocale();
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? MAX_TEXT_SCALE}
      {...(heading && { role: "heading", "aria-level": heading })}
      {...props}
      style={[
        faces[variant],
        inks[color],
        alignments[centered ? "centered" : direction],
        !byUser && flows[direction],
        style,
      ]}
    />
  );
}

const faces = StyleSheet.create(TYPE);
const flows = StyleSheet.create({
  ltr: { writingDirection: "ltr" },
  rtl: { writingDirection: "rtl" },
});
const alignments = StyleSheet.create({
  ltr: { flexShrink: 1, textAlign: "left" },
  // A phone swaps left and right by itself in a mirrored layout.
  rtl: { flexShrink: 1, textAlign: Platform.OS === "web" ? "right" : "left" },
  centered: { flexShrink: 1, textAlign: "center" },
});
const useInks = themedStyles((colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
