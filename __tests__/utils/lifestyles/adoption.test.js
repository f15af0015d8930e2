import fc from "fast-check";
import { BASE_HABITS, EVERY_DAY } from "../../../constants/options.js";
import { TEMPLATES } from "../../../constants/templates/index.js";
import {
  assertProperty,
  lifestyleArbitrary,
  planArbitrary,
} from "../../../test/helpers/arbitraries.js";
import {
  buildItems,
  buildLifestyle,
  buildPlan,
} from "../../../test/helpers/builders.js";
import {
  listCheckInPairs,
  listSlotTimes,
} from "../../../test/helpers/schedule.js";
import { THURSDAY } from "../../../test/helpers/time.js";
import {
  withAdoption,
  withoutAdoption,
} from "../../../utils/lifestyles/adoption.js";
import { withHabitFields } from "../../../utils/plan/edits.js";
import { layOutDay, layOutWeek } from "../../../utils/schedule/layout.js";
import { toTime } from "../../../utils/time/minutes.js";

const OVERLAY = { mode: "overlay" };
const REPLACE = { mode: "replace" };
const ADOPTED_AT = 1;

const listEnabledIds = (plan) =>
  plan.habits.filter(({ enabled }) => enabled).map(({ id }) => id);

const overlayItems = (itemCount, rule) =>
  withAdoption(
    buildPlan(),
    buildLifestyle({ items: buildItems(itemCount, { rule }) }),
    OVERLAY,
    ADOPTED_AT,
  );

const listAdoptedTimes = (plan, weekday = THURSDAY) =>
  layOutDay(plan, weekday)
    .slots.filter(({ lifestyleId }) => lifestyleId)
    .map(({ minute }) => toTime(minute));

describe("Overlay", () => {
  test.each(EVERY_DAY)(
    "moves Morning Runner from 07:30 to 07:35 on weekday %d",
    (weekday) => {
      const morningRunner = TEMPLATES.find(({ id }) => id === "morning-runner");
      const plan = withAdoption(
        buildPlan(),
        morningRunner,
        OVERLAY,
        ADOPTED_AT,
      );
      expect(listAdoptedTimes(plan, weekday)).toContain("07:35");
      expect(listSlotTimes(plan, "hydration", weekday)[0]).toBe("07:30");
    },
  );

  test("moves both slots of a check-in that collides with an earlier item", () => {
    const plan = overlayItems(1, { kind: "clock", minutes: 9 * 60 + 28 });
    expect(listSlotTimes(plan, "screen").slice(0, 2)).toEqual([
      "09:35",
      "09:45",
    ]);
  });

  test("moves a slot at most three times", () => {
    const plan = overlayItems(5, { kind: "clock", minutes: 8 * 60 });
    expect(listAdoptedTimes(plan)).toEqual([
      "08:00",
      "08:05",
      "08:10",
      "08:15",
      "08:15",
    ]);
  });

  test("makes no move that would reach the boundary", () => {
    expect(
      listAdoptedTimes(overlayItems(2, { kind: "beforeBed", minutes: 65 })),
    ).toEqual(["21:55", "21:55"]);
  });

  test("never moves screens-off", () => {
    expect(
      listSlotTimes(
        overlayItems(1, { kind: "beforeBed", minutes: 62 }),
        "sleep",
      ),
    ).toEqual(["07:00", "22:00"]);
  });
});

describe("Replace", () => {
  const planWithLifestyle = withAdoption(
    buildPlan(),
    buildLifestyle({ id: "first" }),
    OVERLAY,
    ADOPTED_AT,
  );
  const secondLifestyle = buildLifestyle({ id: "second" });

  test("disables own habits and keeps other lifestyles", () => {
    const plan = withAdoption(
      planWithLifestyle,
      secondLifestyle,
      REPLACE,
      ADOPTED_AT,
    );
    expect(listEnabledIds(plan)).toEqual(["first_stretch", "second_stretch"]);
  });

  test("disables other lifestyles on request", () => {
    const plan = withAdoption(
      planWithLifestyle,
      secondLifestyle,
      { ...REPLACE, includeLifestyles: true },
      ADOPTED_AT,
    );
    expect(listEnabledIds(plan)).toEqual(["second_stretch"]);
  });

  test("on removal re-enables only the habits that it disabled", () => {
    const withoutSleep = withHabitFields(buildPlan(), ["sleep"], {
      enabled: false,
    });
    const replaced = withAdoption(
      withoutSleep,
      secondLifestyle,
      REPLACE,
      ADOPTED_AT,
    );
    expect(
      listEnabledIds(withoutAdoption(replaced, "second", { switchBack: true })),
    ).toEqual(BASE_HABITS.slice(1));
  });
});

test("a second adoption updates the copy without duplicating it", () => {
  const adoptedOnce = withAdoption(
    buildPlan(),
    buildLifestyle(),
    OVERLAY,
    ADOPTED_AT,
  );
  const adoptedTwice = withAdoption(
    adoptedOnce,
    buildLifestyle({ version: 2 }),
    OVERLAY,
    ADOPTED_AT,
  );
  expect(adoptedTwice.lifestyles).toMatchObject([{ version: 2 }]);
  expect(adoptedTwice.habits).toEqual(adoptedOnce.habits);
});

describe("for any sequence of adoptions", () => {
  const adoptionsArbitrary = fc.array(
    fc.tuple(
      fc.oneof(fc.constantFrom(...TEMPLATES), lifestyleArbitrary),
      fc.constantFrom(OVERLAY, OVERLAY, OVERLAY, REPLACE),
    ),
    { minLength: 1, maxLength: 5 },
  );

  function assertAfterAdoptions(assertPlans) {
    const property = fc.property(
      planArbitrary,
      adoptionsArbitrary,
      (originalPlan, adoptions) => {
        const adoptedPlan = adoptions.reduce(
          (plan, [lifestyle, choice], index) =>
            withAdoption(plan, lifestyle, choice, index),
          originalPlan,
        );
        assertPlans(adoptedPlan, originalPlan);
      },
    );
    assertProperty(property, 150);
  }

  test("screens-off stays last, at the boundary", () => {
    assertAfterAdoptions((plan) => {
      for (const { frame, slots } of layOutWeek(
        withHabitFields(plan, ["sleep"], { enabled: true }),
      )) {
        expect(slots.at(-1)).toMatchObject({
          role: "screensOff",
          minute: frame.boundary,
        });
      }
    });
  });

  test("every check-in keeps both slots and its duration", () => {
    assertAfterAdoptions((plan) => {
      for (const [start, end] of layOutWeek(plan).flatMap(({ slots }) =>
        listCheckInPairs(slots),
      )) {
        expect(end.minute - start.minute).toBe(start.windowMin);
      }
    });
  });

  test("removal restores the original week", () => {
    assertAfterAdoptions((adoptedPlan, originalPlan) => {
      const restoredPlan = adoptedPlan.lifestyles.reduce(
        (plan, { id }) => withoutAdoption(plan, id, { switchBack: true }),
        adoptedPlan,
      );
      expect(layOutWeek(restoredPlan)).toEqual(layOutWeek(originalPlan));
    });
  });
});
