import { parseNumber } from "./numbers.js";

const WHOLE = { size: 1, shownDecimals: 0, storedDecimals: 0 };

/** `size` is in the stored unit: kilograms or millilitres. */
const UNITS = {
  kg: { size: 1, shownDecimals: 1, storedDecimals: 3 },
  lb: { size: 0.45359237, shownDecimals: 1, storedDecimals: 3 },
  oz: { size: 29.5735295625, shownDecimals: 1, storedDecimals: 0 },
};

export const UNITS_BY_SYSTEM = {
  metric: { weight: "kg", volume: "ml" },
  imperial: { weight: "lb", volume: "oz" },
};

const rounded = (number, decimals, round = Math.round) =>
  round(number * 10 ** decimals) / 10 ** decimals;

export const isWholeUnit = (unit) => !(unit in UNITS);

export function shownIn(unit, stored, round) {
  const { size, shownDecimals } = UNITS[unit] ?? WHOLE;
  return rounded(stored / size, shownDecimals, round);
}

/** Rounds inwards, so both stated limits are accepted. */
export const rangeIn = (unit, { min, max }) => ({
  min: shownIn(unit, min, Math.ceil),
  max: shownIn(unit, max, Math.floor),
});

/** Gives { value } in the stored unit, or { problem }. The text may end in the unit's name. */
export function readAmount(typed, { unit, range, unitName = "" }) {
  const suffix =
    [unitName, unit].find(
      (name) => name && typed.trim().toLowerCase().endsWith(name),
    ) ?? "";
  const whole = isWholeUnit(unit);
  const number = parseNumber(
    typed.trim().slice(0, -suffix.length || undefined),
    { whole },
  );
  const { min, max } = rangeIn(unit, range);
  if (Number.isNaN(number)) return { problem: "unreadable" };
  if (number < min) return { problem: "tooLow" };
  if (number > max) return { problem: "tooHigh" };
  if (whole && !Number.isInteger(number)) return { problem: "notWhole" };
  const { size, storedDecimals } = UNITS[unit] ?? WHOLE;
  return { value: rounded(number * size, storedDecimals) };
}
