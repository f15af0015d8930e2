import { useId } from "react";
import { Pressable } from "react-native";
import { useTheme } from "../../context/ThemeContext.js";
import { PRESSED, PRESSED_IN_MOTION } from "../../src/design/index.js";
import { isTapThrough } from "./doubleTap.js";

const DISABLED = { opacity: 0.45 };

export default function Touchable({
  role = "button",
  label,
  onPress,
  disabled,
  style,
  ...props
}) {
  const controlId = useId();
  const pressedStyle = useTheme().reducesMotion ? PRESSED : PRESSED_IN_MOTION;

  function handlePress(event) {
    if (!isTapThrough(event, controlId)) onPress();
  }

  // In a browser, Space presses only buttons by itself.
  function pressOnSpace(event) {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        disabled && DISABLED,
      ]}
    />
  );
}
