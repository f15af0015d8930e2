import fc from "fast-check";
import { respondToReminder } from "../../actions/reminders.js";
import { createFakeClock } from "../../test/fakes/fakeClock.js";
import {
  assertProperty,
  planArbitrary,
  timeArbitrary,
  zonedDateArbitrary,
} from "../../test/helpers/arbitraries.js";
import { buildItem, buildPlan } from "../../test/helpers/builders.js";
import {
  answerSlot,
  editProfile,
  foregroundAppAt,
  getDaySummary,
  launchAppWithPlan,
  rebuildPendingReminders,
  relaunchApp,
} from "../../test/helpers/testApp.js";
import { TODAY, formatLocalTime } from "../../test/helpers/time.js";
import { timetableOn } from "../../utils/schedule/timetable.js";
import { HOUR_MS } from "../../utils/time/minutes.js";

const listPendingIds = async (app) =>
  (await rebuildPendingReminders(app)).map(({ id }) => id);

test("the Quick Start plan has 46 reminders in 48 hours", async () => {
  expect(await rebuildPendingReminders(await launchAppWithPlan())).toHaveLength(
    46,
  );
});

test("33 slots a day are capped at the earliest 64", async () => {
  const app = await launchAppWithPlan({
    plan: buildPlan({ params: { screen: { checkIns: 8 } } }),
  });
  const pendingIds = await listPendingIds(app);
  expect(pendingIds).toHaveLength(64);
  expect(pendingIds[0]).toBe(`${TODAY}/sleep.wake.1`);
});

test("only the last reminder asks the user to open the app", async () => {
  const reminders = await rebuildPendingReminders(await launchAppWithPlan());
  expect(reminders.filter(({ body }) => body.includes("Open Dotwell"))).toEqual(
    [reminders.at(-1)],
  );
});

test("slots in the same minute make one sound", async () => {
  const plan = buildPlan({
    items: [buildItem({ rule: { kind: "afterWake", minutes: 0 } })],
  });
  const reminders = await rebuildPendingReminders(
    await launchAppWithPlan({ plan }),
  );
  expect(reminders.slice(0, 3).map(({ sound }) => sound)).toEqual([
    true,
    false,
    true,
  ]);
});

test("an answer cancels its own pending reminder and no other", async () => {
  const app = await launchAppWithPlan();
  const [, ...expectedIds] = await listPendingIds(app);
  await answerSlot(app, "sleep.wake.1");
  expect(await listPendingIds(app)).toEqual(expectedIds);
});

test("an answer dismisses its displayed notification", async () => {
  const app = await launchAppWithPlan();
  await answerSlot(app, "sleep.wake.1");
  expect(app.scheduler.dismissedIds).toEqual([
    `${TODAY}/sleep.wake.1`,
    `${TODAY}/sleep.wake.1/snooze`,
  ]);
});

describe("a snooze", () => {
  async function snoozeAt(time) {
    const app = await launchAppWithPlan();
    await foregroundAppAt(app, `${TODAY}T${time}`);
    await answerSlot(app, "hydration.refill.1", "snoozed");
    return app;
  }

  async function listSnoozeTimes(app) {
    const reminders = await rebuildPendingReminders(app);
    return reminders
      .filter(({ id }) => id.endsWith("/snooze"))
      .map(({ at }) => formatLocalTime(at));
  }

  test("survives an edit and a restart", async () => {
    const app = await snoozeAt("07:31");
    await editProfile(app, { bottleMl: 750 });
    expect(await listSnoozeTimes(await relaunchApp(app))).toEqual([
      `${TODAY}T07:41`,
    ]);
  });

  test("fires once", async () => {
    const app = await snoozeAt("07:31");
    await foregroundAppAt(app, `${TODAY}T07:42`);
    expect(await listSnoozeTimes(app)).toEqual([]);
  });

  test("adds nothing to the due count", async () => {
    expect(getDaySummary(await snoozeAt("07:31")).dueCount).toBe(23);
  });

  test("is rejected when it would reach the boundary", async () => {
    await expect(snoozeAt("21:50")).rejects.toThrow("snooze_after_boundary");
  });

  test("is cancelled when an edit moves the boundary before it", async () => {
    const app = await snoozeAt("21:25");
    await editProfile(app, { windDownMin: 90 });
    expect(await listSnoozeTimes(app)).toEqual([]);
  });
});

describe("Done on a notification", () => {
  const response = {
    action: "done",
    slot: { date: TODAY, slotId: "sleep.wake.1" },
  };

  test("answers its slot", async () => {
    const app = await launchAppWithPlan();
    await respondToReminder(app, response);
    expect(getDaySummary(app).doneCount).toBe(1);
  });

  test("from an earlier day answers nothing", async () => {
    const app = await launchAppWithPlan();
    await foregroundAppAt(app, "2027-01-08T08:00");
    expect(await respondToReminder(app, response)).toBe(false);
    expect([
      getDaySummary(app).doneCount,
      getDaySummary(app, TODAY).doneCount,
    ]).toEqual([0, 0]);
  });
});

describe("for any plan, zone and time", () => {
  const assertForPendingReminders = (assertReminders) =>
    assertProperty(
      fc.asyncProperty(
        planArbitrary,
        zonedDateArbitrary,
        timeArbitrary,
        async (plan, { date, timeZone }, time) => {
          const clock = createFakeClock(`${date}T${time}`, timeZone);
          const reminders = await rebuildPendingReminders(
            await launchAppWithPlan({ plan, clock }),
          );
          assertReminders(reminders, { plan, timeZone, now: clock.now() });
        },
      ),
      150,
    );

  test("between 1 and 64 reminders are pending", () =>
    assertForPendingReminders((reminders) => {
      expect(reminders.length).toBeGreaterThan(0);
      expect(reminders.length).toBeLessThanOrEqual(64);
    }));

  test("every reminder is within the next 48 hours", () =>
    assertForPendingReminders((reminders, { now }) => {
      expect(
        reminders.filter(({ at }) => at <= now || at > now + 48 * HOUR_MS),
      ).toEqual([]);
    }));

  test("no reminder is after its day's boundary", () =>
    assertForPendingReminders((reminders, { plan, timeZone }) => {
      expect(
        reminders.filter(
          ({ at, slot }) =>
            at > timetableOn(plan, slot.date, timeZone).boundaryAt,
        ),
      ).toEqual([]);
    }));
});
