import { EVERY_DAY, LANGUAGES } from "../../constants/options.js";
import { TEMPLATES } from "../../constants/templates/index.js";
import { buildPlan } from "../../test/helpers/builders.js";
import { withAdoption } from "../../utils/lifestyles/adoption.js";
import { changesBetween } from "../../utils/plan/planRecords.js";
import { layOutWeek } from "../../utils/schedule/layout.js";
import { isValidChange } from "../../utils/schemas/record.js";

test("the eight templates are bundled", () => {
  expect(TEMPLATES.map(({ title }) => title.en)).toEqual([
    "Mindful Mornings",
    "Daily Calm",
    "Morning Runner",
    "Strength Foundations",
    "No-Gym Fitness",
    "Eat Well Daily",
    "Plant-Based Budget",
    "Weekly Meal Prep",
  ]);
});

describe.each(TEMPLATES)("$id", (template) => {
  const adoptedPlan = withAdoption(
    buildPlan(),
    template,
    { mode: "overlay" },
    1,
  );

  test("has 3 to 6 items on every weekday", () => {
    const itemCounts = EVERY_DAY.map(
      (weekday) =>
        template.items.filter(({ days }) => days.includes(weekday)).length,
    );
    expect(
      itemCounts.filter((itemCount) => itemCount < 3 || itemCount > 6),
    ).toEqual([]);
  });

  test("uses no fixed clock time", () => {
    expect(template.items.filter(({ rule }) => rule.kind === "clock")).toEqual(
      [],
    );
  });

  test("has a description in every language", () => {
    expect(Object.keys(template.description)).toEqual(LANGUAGES);
  });

  test("produces records that pass the schema, which requires every language", () => {
    expect(
      changesBetween(buildPlan(), adoptedPlan).filter(
        (change) => !isValidChange(change),
      ),
    ).toEqual([]);
  });

  test("fits the default day with no dropped slot", () => {
    expect(layOutWeek(adoptedPlan).flatMap(({ dropped }) => dropped)).toEqual(
      [],
    );
  });
});
