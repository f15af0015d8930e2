import { Pressable } from "react-native";
import { useTheme } from "../../context/ThemeContext.js";
import { PRESSED, PRESSED_IN_MOTION } from "../../src/design/index.js";

const DISABLED = { opacity: 0.45 };

export default function Touchable({
  role = "button",
  label,
  onPress,
  disabled,
  style,
  ...props
}) {
  const pressedStyle = useTheme().reducesMotion ? PRESSED : PRESSED_IN_MOTION;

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
      onPress={() => onPress()}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        disabled && DISABLED,
      ]}
    />
  );
}
