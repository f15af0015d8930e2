import { createElement, useContext } from "react";
import {
  TimeControlContext,
  useLocale,
  useTheme,
} from "../../context/ThemeContext.js";
import { onClock } from "../../utils/time/minutes.js";
import Button from "./Button.js";
import Row from "./Row.js";

/** The entry's control draws the field itself, or asks for a button that opens its picker. */
export default function TimeRow({ label, hint, error, minute, onChange }) {
  const { format, language, uses24Hour } = useLocale();
  const { scheme } = useTheme();
  const renderButton = (open) => (
    <Button
      kind="outline"
      compact
      title={format.time(minute)}
      label={`${label}, ${format.time(minute)}`}
      onPress={open}
    />
  );
  return (
    <Row title={label} subtitle={hint} error={error}>
      {createElement(useContext(TimeControlContext), {
        label,
        minute: onClock(minute),
        onChange,
        uses24Hour,
        language,
        scheme,
        renderButton,
      })}
    </Row>
  );
}
