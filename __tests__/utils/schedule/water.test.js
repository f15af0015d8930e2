import { buildPlan } from "../../../test/helpers/builders.js";
import {
  isNewHighTarget,
  refillAmounts,
  suggestedWaterMl,
} from "../../../utils/schedule/water.js";

const buildPlanWithTarget = (ownTargetMl) =>
  buildPlan({ params: { hydration: { ownTargetMl } } });

test.each([
  [70, "female", "moderate", 2650],
  [75, "female", "low", 2500],
  [70, "male", "low", 2600],
  [250, "male", "high", 9250],
])(
  "%d kg, %s, %s activity gives %d ml",
  (weightKg, sex, activity, expectedMl) => {
    expect(suggestedWaterMl({ weightKg, sex, activity })).toBe(expectedMl);
  },
);

test("the last refill holds the remainder", () => {
  expect(refillAmounts(buildPlan())).toEqual([500, 500, 500, 500, 500, 150]);
});

test("a custom target replaces the formula", () => {
  expect(refillAmounts(buildPlanWithTarget(1000))).toEqual([500, 500]);
});

test.each([
  [2650, 4000, false],
  [2650, 4050, true],
  [4050, 4050, false],
])(
  "a change from %d ml to %d ml needs confirmation: %s",
  (savedMl, editedMl, expected) => {
    expect(
      isNewHighTarget(
        buildPlanWithTarget(savedMl),
        buildPlanWithTarget(editedMl),
      ),
    ).toBe(expected);
  },
);
