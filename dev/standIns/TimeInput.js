import { useState } from "react";
import {
  MIN_TARGET,
  PALETTES,
  RADIUS,
  SPACE,
  TYPE,
} from "../../src/design/index.js";
import { toMinute, toTime } from "../../utils/time/minutes.js";

export default function TimeInput({ label, minute, onChange, scheme }) {
  // The browser reports an empty value while a time is half typed.
  const [isUnfinished, setIsUnfinished] = useState(false);
  const colors = PALETTES[scheme];

  function change({ target: { value } }) {
    setIsUnfinished(value === "");
    if (value) onChange(toMinute(value));
  }

  const style = {
    boxSizing: "border-box",
    minHeight: MIN_TARGET,
    paddingInline: SPACE.sm,
    border: `1px solid ${colors.edge}`,
    borderRadius: RADIUS.md,
    background: colors.card,
    color: colors.text,
    colorScheme: scheme,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
  };
  return (
    <input
      type="time"
      aria-label={label}
      value={isUnfinished ? "" : toTime(minute)}
      onChange={change}
      onBlur={() => setIsUnfinished(false)}
      style={style}
    />
  );
}
