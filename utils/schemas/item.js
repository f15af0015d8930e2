import * as v from "valibot";
import { COUNTS, RANGES, TEXT_LENGTHS } from "../../constants/limits.js";
import {
  CATEGORIES,
  CHECKLIST_KINDS,
  TIME_RULES,
} from "../../constants/options.js";
import {
  Id,
  Weekdays,
  distinctBy,
  listOf,
  textOf,
  translatable,
  wholeIn,
} from "./basics.js";

export const Category = v.picklist(CATEGORIES);
export const StepId = wholeIn({ min: 1, max: 9999 });
export const ItemTitle = textOf(TEXT_LENGTHS.itemTitle, "item_title_length");
const StepText = textOf(TEXT_LENGTHS.step, "step_length");

function itemFields(Title, Text) {
  const Step = v.object({
    id: StepId,
    text: Text,
    durationSec: v.nullable(wholeIn(RANGES.stepSeconds)),
  });
  return {
    title: Title,
    rule: v.object({
      kind: v.picklist(TIME_RULES),
      minutes: wholeIn(RANGES.ruleMinutes),
    }),
    days: v.pipe(Weekdays, v.minLength(1, "no_days")),
    checklist: v.nullable(
      v.object({
        kind: v.picklist(CHECKLIST_KINDS),
        steps: v.pipe(
          listOf(Step, COUNTS.steps, "step_count"),
          distinctBy(({ id }) => id),
        ),
      }),
    ),
  };
}

/** The params of a custom or adopted habit. */
export const ItemParams = v.object(
  itemFields(translatable(ItemTitle), translatable(StepText)),
);

/** An item as a creator writes it. */
export const Item = v.object({
  id: Id,
  category: Category,
  ...itemFields(ItemTitle, StepText),
});
