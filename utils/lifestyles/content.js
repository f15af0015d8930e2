import { sum, unique } from "../common/collections.js";

/** Users write plain strings. A template's text holds one for each language. */
export const textIn = (text, language) =>
  typeof text === "string" ? text : text[language];

/** The usual number of items on a day that has any. */
export function dailyItemCount(items) {
  const days = items.flatMap((item) => item.days);
  return Math.round(days.length / unique(days).length);
}

/** Null unless every step is timed, since a part of the time would mislead. */
export const checklistMinutes = ({ steps }) =>
  steps.every(({ durationSec }) => durationSec)
    ? Math.max(
        1,
        Math.round(sum(steps.map(({ durationSec }) => durationSec)) / 60),
      )
    : null;

export const firstSentence = (text) =>
  /^.{20,}?[.!?؟](?=\s)/.exec(text)?.[0] ?? text;
