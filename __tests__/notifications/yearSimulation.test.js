import { openDay } from "../../actions/day.js";
import { createFakeClock } from "../../test/fakes/fakeClock.js";
import { TIME_ZONES } from "../../test/helpers/arbitraries.js";
import { buildPlan } from "../../test/helpers/builders.js";
import { createRandom } from "../../test/helpers/random.js";
import {
  getDaySummary,
  launchAppWithPlan,
  rebuildPendingReminders,
} from "../../test/helpers/testApp.js";
import { BEFORE_WAKE, TODAY } from "../../test/helpers/time.js";
import { timetableOn } from "../../utils/schedule/timetable.js";
import { addDays, datesBetween } from "../../utils/time/dates.js";
import { HOUR_MS, MINUTE_MS } from "../../utils/time/minutes.js";

// Awake through the hours in which UTC offsets change.
const PLAN = buildPlan({ profile: { wakeTime: "13:00", bedTime: "05:00" } });
const DATES = datesBetween(addDays(TODAY, 1), addDays(TODAY, 365));
const SLOTS_PER_DAY = 23;

/** Opens the app every 10 to 40 hours for a year. Returns the app and the reminders that fired. */
async function simulateYear(timeZone, flightProbability) {
  const random = createRandom(TIME_ZONES.indexOf(timeZone));
  const clock = createFakeClock(BEFORE_WAKE, timeZone);
  const app = await launchAppWithPlan({ plan: PLAN, clock });
  const endInstant = clock.now() + 369 * 24 * HOUR_MS;
  const firedReminders = [];

  while (clock.now() < endInstant) {
    const pendingReminders = await rebuildPendingReminders(app);
    clock.advanceTime(random.nextInteger(600, 2400) * MINUTE_MS);
    for (const reminder of pendingReminders) {
      if (reminder.at <= clock.now())
        firedReminders.push({ ...reminder, timeZone: clock.region().timeZone });
    }
    if (random.nextBoolean(flightProbability)) {
      clock.setTimeZone(random.pickElement(TIME_ZONES));
      app.region.set(clock.region());
    }
    await openDay(app);
  }
  return { app, firedReminders };
}

describe.each(TIME_ZONES)("a year from %s", (startTimeZone) => {
  test("without flights, every slot fires exactly once and in order", async () => {
    const { firedReminders } = await simulateYear(startTimeZone, 0);
    const expectedIds = DATES.flatMap((date) =>
      timetableOn(PLAN, date, startTimeZone).slots.map(
        ({ id }) => `${date}/${id}`,
      ),
    );
    const firedIds = firedReminders
      .filter(({ slot }) => DATES.includes(slot.date))
      .map(({ id }) => id);
    expect(firedIds).toEqual(expectedIds);
  });

  describe("with flights", () => {
    let simulation;

    beforeAll(async () => {
      simulation = await simulateYear(startTimeZone, 0.1);
    });

    test("no slot fires twice", () => {
      const firedIds = simulation.firedReminders.map(({ id }) => id);
      expect(new Set(firedIds).size).toBe(firedIds.length);
    });

    test("no slot fires after the boundary", () => {
      const isLate = ({ at, slot, timeZone }) =>
        at > timetableOn(PLAN, slot.date, timeZone).boundaryAt;
      expect(simulation.firedReminders.filter(isLate)).toEqual([]);
    });

    test("every date keeps all its slots", () => {
      expect(
        DATES.filter(
          (date) =>
            getDaySummary(simulation.app, date).dueCount !== SLOTS_PER_DAY,
        ),
      ).toEqual([]);
    });
  });
});
