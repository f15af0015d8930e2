import { buildPlan } from "../../../test/helpers/builders.js";
import { listSlotTimes } from "../../../test/helpers/schedule.js";
import { TODAY } from "../../../test/helpers/time.js";
import {
  buildDayLogs,
  measureSuggestionRate,
} from "../../../test/helpers/tuneUpSimulation.js";
import { withNotes } from "../../../utils/plan/edits.js";
import { addDays } from "../../../utils/time/dates.js";
import { MINUTE_MS } from "../../../utils/time/minutes.js";
import { suggestTuneUp } from "../../../utils/tuneUps/suggest.js";

const DONE = { status: "done" };
const missFirstBreak = (slot) => (slot.id === "movement.break.1" ? null : DONE);

const getSuggestion = (chooseAnswer, { notes, dayCount } = {}) =>
  suggestTuneUp(
    withNotes(buildPlan(), notes),
    buildDayLogs(chooseAnswer, dayCount),
    TODAY,
    "UTC",
  );

test("a missed first break starts the breaks an hour later", () => {
  expect(
    listSlotTimes(getSuggestion(missFirstBreak).edited, "movement")[0],
  ).toBe("11:00");
});

test("a slot that is done 30 minutes late moves by 30 minutes", () => {
  const { edited } = getSuggestion((slot) => ({
    ...DONE,
    delayMs: slot.id === "hydration.refill.1" ? 30 * MINUTE_MS : 0,
  }));
  expect(listSlotTimes(edited, "hydration").slice(0, 2)).toEqual([
    "08:00",
    "09:55",
  ]);
});

test("an ignored habit gets a lighter setting", () => {
  const { edited } = getSuggestion((slot) =>
    slot.habitId === "movement" ? null : DONE,
  );
  expect(listSlotTimes(edited, "movement")).toEqual([
    "11:00",
    "13:00",
    "15:00",
    "17:00",
  ]);
});

test("a missed wake reminder does not mark the whole sleep habit as ignored", () => {
  const isMissed = ({ role }, date) =>
    role === "wake" || (role === "screensOff" && date >= "2027-01-03");
  expect(
    getSuggestion((slot, date) => (isMissed(slot, date) ? null : DONE)).id,
  ).toBe("missed:sleep.wake.1");
});

test("under 7 days of use give no suggestion", () => {
  expect(getSuggestion(missFirstBreak, { dayCount: 6 })).toBeNull();
});

test("a dismissed suggestion is not repeated", () => {
  expect(
    getSuggestion(missFirstBreak, {
      notes: { dismissedTuneUps: ["missed:movement.break.1"] },
    }),
  ).toBeNull();
});

test.each([
  [6, false],
  [7, true],
])(
  "%d days after another suggestion, a new one is offered: %s",
  (dayCount, expected) => {
    const lastTuneUp = {
      id: "ignored:screen",
      offeredOn: addDays(TODAY, -dayCount),
      applied: true,
    };
    expect(
      getSuggestion(missFirstBreak, { notes: { lastTuneUp } }) !== null,
    ).toBe(expected);
  },
);

describe("on simulated users", () => {
  const SIMULATION = { seed: 1, userCount: 500 };

  test.each(["missed", "late", "ignored"])(
    "at least 90%% of planted %s patterns are found",
    (patternKind) => {
      expect(
        measureSuggestionRate(patternKind, SIMULATION),
      ).toBeGreaterThanOrEqual(0.9);
    },
  );

  test("at most 5% of users who miss at random get a suggestion", () => {
    expect(measureSuggestionRate("none", SIMULATION)).toBeLessThanOrEqual(0.05);
  });
});
