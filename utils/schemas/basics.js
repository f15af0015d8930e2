// Where a form shows a check's message, that message is an error code for the app to translate.
import { countGraphemes } from "unicode-segmenter/grapheme";
import * as v from "valibot";
import { LANGUAGES } from "../../constants/options.js";
import { Refusal } from "../common/refusal.js";
import { isDate } from "../time/dates.js";

// Room for emoji and vowel marks, but not for one letter under a thousand accents.
const CODE_UNITS_A_CHARACTER = 12;
const LAST_INSTANT = Date.UTC(9999, 0);

export const wholeIn = ({ min, max }) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const Count = wholeIn({ min: 0, max: Number.MAX_SAFE_INTEGER });
export const Instant = wholeIn({ min: 0, max: LAST_INSTANT });
export const CalendarDate = v.pipe(v.string(), v.check(isDate));
export const Month = v.pipe(
  v.string(),
  v.check((month) => isDate(`${month}-01`)),
);
export const Time = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
export const Id = v.pipe(v.string(), v.regex(/^[a-z0-9-]{1,36}$/));
export const HabitId = v.pipe(
  v.string(),
  v.regex(/^[a-z0-9-]{1,36}(_[a-z0-9-]{1,36})?$/),
);
export const Language = v.picklist(LANGUAGES);

export const distinctBy = (keyOf) =>
  v.check((values) => new Set(values.map(keyOf)).size === values.length);

export const Weekdays = v.pipe(
  v.array(wholeIn({ min: 0, max: 6 })),
  distinctBy(Number),
);

/** Text with its length counted as a person would count it. */
export const textOf = ({ min, max }, code) =>
  v.pipe(
    v.string(code),
    v.trim(),
    v.check((text) => {
      if (text.length > max * CODE_UNITS_A_CHARACTER) return false;
      if (min <= 1 && text.length <= max) return text.length >= min;
      const length = countGraphemes(text);
      return length >= min && length <= max;
    }, code),
  );

export const listOf = (schema, { min, max }, code) =>
  v.pipe(v.array(schema), v.minLength(min, code), v.maxLength(max, code));

/** A built-in template's text comes in every language. */
export const translatable = (Text) => {
  const Translations = v.object(v.entriesFromList(LANGUAGES, Text));
  return v.lazy((input) => (typeof input === "string" ? Text : Translations));
};

export function parseOrRefuse(schema, input, code) {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  throw new Refusal(code, { field: v.getDotPath(result.issues[0]) });
}

/** The error code for each faulty field of a form, by its dotted path. */
export function problemsIn(schema, input) {
  const { issues = [] } = v.safeParse(schema, input);
  return Object.fromEntries(
    issues.map((issue) => [v.getDotPath(issue), issue.message]),
  );
}
