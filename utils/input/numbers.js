const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const GROUPED = /^[1-9]\d{0,2}([,. '’]\d{3})+$/;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Replaces Arabic-Indic digits and Arabic decimal and group separators in `text` with ASCII. */
export const convertArabicNumerals = (text) =>
  text
    .replace(ARABIC_DIGITS, (digit) => digit.charCodeAt(0) % 16)
    .replaceAll("\u066b", ".")
    .replaceAll("\u066c", ",");

/** Removes bidi marks and outer whitespace from `text`, and converts its digits to ASCII. */
export const normalizeInput = (text) =>
  convertArabicNumerals(text.normalize("NFKC"))
    .replace(DIRECTION_MARKS, "")
    .trim();

/**
 * Reads a number as people type it, or gives NaN. Only whole-number fields reach a
 * thousand, so only there does a separator before three digits group them.
 */
export function parseNumber(typed, { whole }) {
  const text = normalizeInput(typed).replace(/\u060c/g, ",");
  if (whole && GROUPED.test(text)) return Number(text.replace(/\D/g, ""));
  const decimal = text.replace(",", ".");
  return DECIMAL.test(decimal) ? Number(decimal) : NaN;
}
