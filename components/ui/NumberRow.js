import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useLocale } from "../../context/ThemeContext.js";
import { MAX_TEXT_SCALE, SPACE } from "../../src/design/index.js";
import {
  isWholeUnit,
  rangeIn,
  readAmount,
  shownIn,
} from "../../utils/input/units.js";
import Input from "./Input.js";
import Line from "./Line.js";
import Row from "./Row.js";
import Text from "./Text.js";

const INPUT_WIDTH = 84;

/**
 * A number typed in `unit` and reported in the stored unit. Text that is refused stays on
 * screen and is reported as NaN. An `optional` field that is left empty reports null.
 */
export default function NumberRow({
  label,
  spokenLabel = label,
  hint,
  unit,
  range,
  optional,
  value,
  onChange,
}) {
  const { t, format } = useLocale();
  const { fontScale } = useWindowDimensions();
  const [typed, setTyped] = useState(null);
  const [isTyping, setIsTyping] = useState(false);

  const unitName = unit ? t(`units.${unit}`) : "";
  const read = (text) =>
    optional && text.trim() === ""
      ? { value: null }
      : { value: NaN, ...readAmount(text, { unit, range, unitName }) };
  const isOwnText =
    typed !== null && typed.unit === unit && Object.is(typed.value, value);
  const shown = Number.isFinite(value)
    ? format.typed(shownIn(unit, value))
    : "";

  function change(text) {
    const reading = read(text);
    setTyped({ text, unit, ...reading });
    setIsTyping(true);
    onChange(reading.value);
  }

  // "7" on the way to "70" is no mistake yet.
  const mayBeUnfinished =
    isTyping && isOwnText && (typed.text === "" || typed.problem === "tooLow");
  const isRefused =
    (Number.isNaN(value) || (value === null && !optional)) && !mayBeUnfinished;
  const { min, max } = rangeIn(unit, range);
  const rangeText = () =>
    t(isWholeUnit(unit) ? "errors.whole_range" : "errors.number_range", {
      min: format.number(min),
      max: `${format.number(max)} ${unitName}`.trim(),
    });

  return (
    <Row title={label} subtitle={hint} error={isRefused && rangeText()}>
      <Line gap="sm">
        <Input
          label={unit ? `${spokenLabel} (${unitName})` : spokenLabel}
          invalid={isRefused}
          inputMode={isWholeUnit(unit) ? "numeric" : "decimal"}
          returnKeyType="done"
          selectTextOnFocus
          value={isOwnText ? typed.text : shown}
          onChangeText={change}
          onBlur={() => setIsTyping(false)}
          style={{
            width: INPUT_WIDTH * Math.min(fontScale, MAX_TEXT_SCALE * 0.7),
            paddingHorizontal: SPACE.xs,
            textAlign: "center",
          }}
        />
        <Text variant="label" color="secondary" style={{ minWidth: SPACE.xl }}>
          {unitName}
        </Text>
      </Line>
    </Row>
  );
}
