import fc from "fast-check";
import {
  assertProperty,
  planArbitrary,
  zonedDateArbitrary,
} from "../../../test/helpers/arbitraries.js";
import { buildItem, buildPlan } from "../../../test/helpers/builders.js";
import { listCheckInPairs } from "../../../test/helpers/schedule.js";
import { formatLocalTime } from "../../../test/helpers/time.js";
import { timetableOn } from "../../../utils/schedule/timetable.js";
import { addDays, datesBetween } from "../../../utils/time/dates.js";
import { MINUTE_MS } from "../../../utils/time/minutes.js";

const NEW_YORK = "America/New_York";

test("a 02:15 slot in a skipped hour does not fire after a 03:00 screens-off", () => {
  const plan = buildPlan({
    profile: { wakeTime: "12:00", bedTime: "04:00" },
    items: [buildItem({ rule: { kind: "clock", minutes: 135 } })],
  });
  const [item, screensOff] = timetableOn(
    plan,
    "2027-03-13",
    NEW_YORK,
  ).slots.slice(-2);

  expect(formatLocalTime(screensOff.at, NEW_YORK)).toBe("2027-03-14T03:00");
  expect(item).toMatchObject({ role: "item", at: screensOff.at });
});

test.each(["2027-03-14", "2027-11-07"])(
  "wake stays at 07:00 on %s, when the offset changes",
  (date) => {
    const [wake] = timetableOn(buildPlan(), date, NEW_YORK).slots;
    expect(formatLocalTime(wake.at, NEW_YORK)).toBe(`${date}T07:00`);
  },
);

describe("for any plan, zone and date", () => {
  const assertForEveryTimetable = (assertTimetable) =>
    assertProperty(
      fc.property(
        planArbitrary,
        zonedDateArbitrary,
        (plan, { date, timeZone }) => {
          assertTimetable(timetableOn(plan, date, timeZone));
        },
      ),
      1000,
    );

  test("slots fire in list order", () => {
    assertForEveryTimetable(({ slots }) => {
      const instants = slots.map(({ at }) => at);
      expect(instants).toEqual(
        instants.toSorted((first, second) => first - second),
      );
    });
  });

  test("screens-off fires exactly at the boundary", () => {
    assertForEveryTimetable(({ slots, boundaryAt }) => {
      expect(slots.at(-1)).toMatchObject({
        role: "screensOff",
        at: boundaryAt,
      });
    });
  });

  test("a check-in keeps its duration", () => {
    assertForEveryTimetable(({ slots }) => {
      for (const [start, end] of listCheckInPairs(slots)) {
        expect(end.at - start.at).toBe(start.windowMin * MINUTE_MS);
      }
    });
  });

  test("no message key repeats a variant consecutively, overnight included", () => {
    assertProperty(
      fc.property(
        planArbitrary,
        zonedDateArbitrary,
        (plan, { date, timeZone }) => {
          const slots = datesBetween(date, addDays(date, 8)).flatMap(
            (day) => timetableOn(plan, day, timeZone).slots,
          );
          const previousVariants = new Map();
          const repeatedSlotIds = [];
          for (const { id, messageKey, variant } of slots) {
            if (previousVariants.get(messageKey) === variant)
              repeatedSlotIds.push(id);
            previousVariants.set(messageKey, variant);
          }
          expect(repeatedSlotIds).toEqual([]);
        },
      ),
    );
  });
});
