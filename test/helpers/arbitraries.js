import fc from "fast-check";
import { RANGES } from "../../constants/limits.js";
import {
  CHECK_IN_WINDOWS,
  EVERY_DAY,
  TIME_RULES,
} from "../../constants/options.js";
import { frameProblem } from "../../utils/schedule/frame.js";
import { addDays } from "../../utils/time/dates.js";
import { toTime } from "../../utils/time/minutes.js";
import { buildItem, buildLifestyle, buildPlan } from "./builders.js";

/** Covers offset changes at midnight, of 30 minutes, and in both hemispheres. */
export const TIME_ZONES = [
  "America/New_York",
  "America/Los_Angeles",
  "America/Santiago",
  "America/St_Johns",
  "Europe/London",
  "Europe/Paris",
  "Africa/Cairo",
  "Africa/Casablanca",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Auckland",
  "Pacific/Honolulu",
];

const OFFSET_CHANGES = [
  { timeZone: "America/New_York", date: "2027-03-14" },
  { timeZone: "America/New_York", date: "2027-11-07" },
  { timeZone: "Europe/Paris", date: "2027-03-28" },
  { timeZone: "Europe/Paris", date: "2027-10-31" },
  { timeZone: "America/Santiago", date: "2027-09-05" },
  { timeZone: "Australia/Lord_Howe", date: "2027-10-03" },
];

export const assertProperty = (property, runCount = 300) =>
  fc.assert(property, { seed: 20270107, numRuns: runCount });

export const timeArbitrary = fc.integer(RANGES.ruleMinutes).map(toTime);

/** Half of the values fall on an offset change or on the day before one. */
export const zonedDateArbitrary = fc.oneof(
  fc.record({
    timeZone: fc.constantFrom(...TIME_ZONES),
    date: fc.nat(1000).map((dayOffset) => addDays("2027-02-01", dayOffset)),
  }),
  fc
    .tuple(fc.constantFrom(...OFFSET_CHANGES), fc.constantFrom(-1, 0))
    .map(([change, dayOffset]) => ({
      ...change,
      date: addDays(change.date, dayOffset),
    })),
);

export const planArbitrary = fc
  .record({
    profile: fc.record({
      wakeTime: timeArbitrary,
      bedTime: timeArbitrary,
      weekendShiftMin: fc.integer(RANGES.weekendShiftMin),
      weekendDays: fc.subarray(EVERY_DAY),
      windDownMin: fc.integer(RANGES.windDownMin),
      weightKg: fc.integer(RANGES.weightKg),
      bottleMl: fc.integer(RANGES.bottleMl),
      sittingHours: fc.integer(RANGES.sittingHours),
    }),
    params: fc.record({
      movement: fc.record({
        intervalMin: fc.integer(RANGES.intervalMin),
        days: fc.subarray(EVERY_DAY),
      }),
      screen: fc.record({
        checkIns: fc.integer(RANGES.checkIns),
        windowMin: fc.constantFrom(...CHECK_IN_WINDOWS),
      }),
      nutrition: fc.record({ cutoffMin: fc.integer(RANGES.cutoffMin) }),
    }),
  })
  .map(buildPlan)
  .filter(({ profile }) => frameProblem(profile) === null);

const itemTimingArbitrary = fc.record({
  rule: fc.record({
    kind: fc.constantFrom(...TIME_RULES),
    minutes: fc.nat(280).map((step) => step * 5),
  }),
  days: fc.subarray(EVERY_DAY, { minLength: 1 }),
});

export const lifestyleArbitrary = fc
  .tuple(
    fc.nat(5),
    fc.array(itemTimingArbitrary, { minLength: 1, maxLength: 30, size: "max" }),
  )
  .map(([idSuffix, timings]) =>
    buildLifestyle({
      id: `generated-${idSuffix}`,
      items: timings.map((timing, index) =>
        buildItem({ ...timing, id: `item-${index}` }),
      ),
    }),
  );
