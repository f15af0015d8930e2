import { RANGES } from "../../../constants/limits.js";
import { rangeIn, readAmount, shownIn } from "../../../utils/input/units.js";

const WEIGHT_IN_KG = { unit: "kg", range: RANGES.weightKg };
const BOTTLE_IN_ML = { unit: "ml", range: RANGES.bottleMl };

test.each([
  "70,5",
  " 70.5 ",
  "٧٠٫٥",
  "۷۰.۵",
  "７０．５",
  "\u200f70.5",
  "70.5 kg",
  "70,5KG",
])("parses %j as 70.5 kg", (text) => {
  expect(readAmount(text, WEIGHT_IN_KG)).toEqual({ value: 70.5 });
});

test.each(["1,000", "1 000", "1\u202f000", "1.000", "١٬٠٠٠", "1000 ml"])(
  "parses %j as 1000 ml",
  (text) => {
    expect(readAmount(text, BOTTLE_IN_ML)).toEqual({ value: 1000 });
  },
);

test.each([
  ["199", "tooLow"],
  ["2001", "tooHigh"],
  ["500.5", "notWhole"],
  ["", "unreadable"],
  ["1e3", "unreadable"],
  ["half a litre", "unreadable"],
])("rejects %j ml as %s", (text, expectedCode) => {
  expect(readAmount(text, BOTTLE_IN_ML)).toEqual({ problem: expectedCode });
});

test("16 oz is stored as 473 ml and displayed as 16", () => {
  expect(readAmount("16", { ...BOTTLE_IN_ML, unit: "oz" })).toEqual({
    value: 473,
  });
  expect(shownIn("oz", 473)).toBe(16);
});

test.each([
  ["lb", RANGES.weightKg, { min: 66.2, max: 551.1 }],
  ["oz", RANGES.bottleMl, { min: 6.8, max: 67.6 }],
])("converts limits to %s", (unit, range, expectedRange) => {
  expect(rangeIn(unit, range)).toEqual(expectedRange);
});
