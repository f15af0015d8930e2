import {
  buildChecklist,
  buildItem,
  buildItems,
  buildLifestyleContent,
} from "../../../test/helpers/builders.js";
import { problemsIn } from "../../../utils/schemas/basics.js";
import { LifestyleContent } from "../../../utils/schemas/lifestyle.js";

const validateContent = (overrides) =>
  problemsIn(LifestyleContent, buildLifestyleContent(overrides));
const LONG_STEP = { id: 1, text: "x".repeat(281), durationSec: null };

test.each([
  ["title", "title_length", { title: " ab " }],
  ["title", "title_length", { title: "x".repeat(61) }],
  ["description", "description_length", { description: "x".repeat(1001) }],
  ["tags", "tag_count", { tags: [..."abcdefghi"] }],
  ["items", "item_count", { items: [] }],
  ["items", "item_count", { items: buildItems(31) }],
  ["items.0.days", "no_days", { items: [buildItem({ days: [] })] }],
  [
    "items.0.checklist.steps",
    "step_count",
    { items: [buildItem({ checklist: buildChecklist(31) })] },
  ],
  [
    "items.0.checklist.steps.0.text",
    "step_length",
    { items: [buildItem({ checklist: { kind: "todo", steps: [LONG_STEP] } })] },
  ],
])("reports %s with %s", (fieldPath, expectedCode, overrides) => {
  expect(validateContent(overrides)).toEqual({ [fieldPath]: expectedCode });
});

test.each(["👨‍👩‍👧‍👦", "e\u0301", "بً"])(
  "counts %s as one character of a title",
  (grapheme) => {
    expect(validateContent({ title: grapheme.repeat(60) })).toEqual({});
    expect(validateContent({ title: grapheme.repeat(2) })).toEqual({
      title: "title_length",
    });
  },
);
