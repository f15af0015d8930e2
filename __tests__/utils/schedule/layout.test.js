import fc from "fast-check";
import {
  assertProperty,
  planArbitrary,
} from "../../../test/helpers/arbitraries.js";
import { buildItem, buildPlan } from "../../../test/helpers/builders.js";
import { listSlotTimes } from "../../../test/helpers/schedule.js";
import { SATURDAY, THURSDAY } from "../../../test/helpers/time.js";
import { withHabitFields } from "../../../utils/plan/edits.js";
import { layOutDay, layOutWeek } from "../../../utils/schedule/layout.js";

const buildPlanWithItem = (rule, profile) =>
  buildPlan({ profile, items: [buildItem({ rule })] });
const listDroppedIds = (plan) =>
  layOutDay(plan, THURSDAY).dropped.map(({ id }) => id);

describe("the Quick Start plan", () => {
  test("has 23 slots", () => {
    expect(layOutDay(buildPlan(), THURSDAY).slots).toHaveLength(23);
  });

  test.each([
    ["sleep", "07:00 22:00"],
    ["hydration", "07:30 09:55 12:20 14:45 17:10 19:35"],
    ["movement", "10:00 11:00 12:00 13:00 14:00 15:00 16:00 17:00"],
    ["screen", "09:30 09:40 14:30 14:40 19:30 19:40"],
    ["nutrition", "20:00"],
  ])("schedules %s at %s", (habitId, expectedTimes) => {
    expect(listSlotTimes(buildPlan(), habitId).join(" ")).toBe(expectedTimes);
  });

  test("rotates movement through cardio, flexibility and strength", () => {
    const breaks = layOutDay(buildPlan(), THURSDAY).slots.filter(
      ({ role }) => role === "break",
    );
    expect(breaks.slice(0, 4).map(({ messageKey }) => messageKey)).toEqual([
      "cardio",
      "flexibility",
      "strength",
      "cardio",
    ]);
  });
});

describe("a day that crosses midnight", () => {
  test.each([
    ["09:00", "01:30", "00:30"],
    ["20:00", "11:00", "10:00"],
  ])(
    "wake %s and bed %s keep 23 slots, with screens-off at %s",
    (wakeTime, bedTime, expectedTime) => {
      const plan = buildPlan({ profile: { wakeTime, bedTime } });
      expect(layOutDay(plan, THURSDAY).slots).toHaveLength(23);
      expect(listSlotTimes(plan, "sleep")).toEqual([wakeTime, expectedTime]);
    },
  );
});

describe("the weekend shift", () => {
  test("moves Saturday's wake and screens-off", () => {
    const plan = buildPlan({ profile: { weekendShiftMin: 180 } });
    expect(listSlotTimes(plan, "sleep", SATURDAY)).toEqual(["10:00", "01:00"]);
  });

  test("applies only to the configured weekend days", () => {
    const plan = buildPlan({
      profile: { weekendShiftMin: 60, weekendDays: [THURSDAY] },
    });
    expect(listSlotTimes(plan, "sleep", THURSDAY)).toEqual(["08:00", "23:00"]);
    expect(listSlotTimes(plan, "sleep", SATURDAY)).toEqual(["07:00", "22:00"]);
  });
});

describe("the boundary", () => {
  test("holds with the sleep habit disabled", () => {
    const plan = buildPlanWithItem({ kind: "beforeBed", minutes: 30 });
    expect(
      listDroppedIds(withHabitFields(plan, ["sleep"], { enabled: false })),
    ).toEqual(["stretch.item.1"]);
  });

  test("sorts screens-off last in a tie", () => {
    const { slots } = layOutDay(
      buildPlanWithItem({ kind: "beforeBed", minutes: 60 }),
      THURSDAY,
    );
    expect(slots.slice(-2).map(({ role }) => role)).toEqual([
      "item",
      "screensOff",
    ]);
  });

  test("clamps the eating cutoff", () => {
    const plan = buildPlan({
      profile: { windDownMin: 180 },
      params: { nutrition: { cutoffMin: 120 } },
    });
    expect(listSlotTimes(plan, "nutrition")).toEqual(["20:00"]);
  });

  test("drops both slots of a check-in that ends after it", () => {
    const plan = buildPlan({
      profile: { bedTime: "12:00", sittingHours: 0 },
      params: { screen: { checkIns: 10, windowMin: 20 } },
    });
    expect(listDroppedIds(plan)).toEqual([
      "screen.checkInStart.10",
      "screen.checkInEnd.10",
    ]);
  });
});

test("a clock time before wake is dropped", () => {
  expect(
    listDroppedIds(buildPlanWithItem({ kind: "clock", minutes: 6 * 60 })),
  ).toEqual(["stretch.item.1"]);
});

test("a clock time after midnight is kept in a day that crosses midnight", () => {
  const plan = buildPlanWithItem(
    { kind: "clock", minutes: 120 },
    { wakeTime: "20:00", bedTime: "11:00" },
  );
  expect(listSlotTimes(plan, "stretch")).toEqual(["02:00"]);
});

test("slot ids do not depend on the clock time", () => {
  const listSlotIds = (plan) =>
    layOutDay(plan, THURSDAY)
      .slots.map(({ id }) => id)
      .sort();
  expect(listSlotIds(buildPlan({ profile: { wakeTime: "08:10" } }))).toEqual(
    listSlotIds(buildPlan()),
  );
});

describe("for any valid plan", () => {
  const assertForEveryDay = (assertDay) =>
    assertProperty(
      fc.property(planArbitrary, (plan) => layOutWeek(plan).forEach(assertDay)),
    );

  test("every slot lies between wake and the boundary", () => {
    assertForEveryDay(({ frame, slots }) => {
      expect(
        slots.filter(
          ({ minute }) => minute < frame.wake || minute > frame.boundary,
        ),
      ).toEqual([]);
    });
  });

  test("screens-off is last", () => {
    assertForEveryDay(({ slots }) =>
      expect(slots.at(-1).role).toBe("screensOff"),
    );
  });

  test("no slot runs into the next day", () => {
    assertForEveryDay(({ frame, slots }) => {
      expect(slots.at(-1).minute).toBeLessThan(
        Math.min(frame.end, frame.nextWake),
      );
    });
  });
});
