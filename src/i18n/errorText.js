import { COUNTS, TEXT_LENGTHS } from "../../constants/limits.js";
import { Refusal } from "../../utils/common/refusal.js";

const LIMITS_BY_CODE = {
  title_length: TEXT_LENGTHS.title,
  item_title_length: TEXT_LENGTHS.itemTitle,
  description_length: TEXT_LENGTHS.description,
  step_length: TEXT_LENGTHS.step,
  tag_length: TEXT_LENGTHS.tag,
  name_length: TEXT_LENGTHS.creatorName,
  reason_length: TEXT_LENGTHS.hideReason,
  item_count: COUNTS.items,
  step_count: COUNTS.steps,
  tag_count: COUNTS.tags,
};

/** Null for no code, so that a field can be given its problem as it is. */
export const problemText = (code, { t }, details = LIMITS_BY_CODE[code]) =>
  code
    ? t([`errors.${code}`, "errors.unexpected"], { replace: details })
    : null;

export function errorText(error, locale) {
  if (!(error instanceof Refusal)) return problemText("unexpected", locale);
  const { minutes = 0, ...details } = error.details;
  return problemText(error.code, locale, {
    ...details,
    duration: locale.format.duration(minutes),
  });
}
