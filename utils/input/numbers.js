const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const GROUPED = /^[1-9]\d{0,2}([,. '’\u066c]\d{3})+$/;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Pasted text often carries invisible marks, and keyboards type several kinds of digit. */
export const tidyTyped = (text) =>
  text
    .normalize("NFKC")
    .replace(DIRECTION_MARKS, "")
    .replace(ARABIC_DIGITS, (digit) => digit.charCodeAt(0) % 16)
    .trim();

/**
 * Reads a number as people type it, or gives NaN. Only whole-number fields reach a
 * thousand, so only there does a separator before three digits group them.
 */
export function parseNumber(typed, { whole }) {
  const text = tidyTyped(typed).replace(/\u060c/g, ",");
  if (whole && GROUPED.test(text)) return Number(text.replace(/\D/g, ""));
  const decimal = text.replace(/[,\u066b]/, ".");
  return DECIMAL.test(decimal) ? Number(decimal) : NaN;
}
