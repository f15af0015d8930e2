import { answerReminder, tickSteps } from "../../actions/answers.js";
import { buildPlan } from "../../test/helpers/builders.js";
import {
  answerFirstSlots,
  answerSlot,
  foregroundAppAt,
  getDaySummary,
  launchAppWithPlan,
  readAllRecords,
  readLog,
  rebuildPendingReminders,
  relaunchApp,
} from "../../test/helpers/testApp.js";
import { TODAY } from "../../test/helpers/time.js";
import { historyOf } from "../../utils/progress/agenda.js";

test("19 Dones complete the Quick Start day", async () => {
  const app = await launchAppWithPlan();
  await answerFirstSlots(app, 19);
  expect(getDaySummary(app)).toEqual({
    dueCount: 23,
    doneCount: 19,
    state: "complete",
  });
});

test("a skipped slot stays due", async () => {
  const app = await launchAppWithPlan();
  await answerSlot(app, "sleep.wake.1", "skipped");
  expect(getDaySummary(app)).toMatchObject({ dueCount: 23, doneCount: 0 });
});

test("a Done can be undone", async () => {
  const app = await launchAppWithPlan();
  await answerSlot(app, "sleep.wake.1");
  await answerSlot(app, "sleep.wake.1", "open");
  expect(getDaySummary(app).state).toBe("empty");
});

test("concurrent answers are all stored", async () => {
  const app = await launchAppWithPlan();
  const { due } = await readLog(app);
  await Promise.all(due.map(({ id }) => answerSlot(app, id)));
  expect(getDaySummary(await relaunchApp(app)).doneCount).toBe(23);
});

test("a Done at 00:40 counts for the date of waking", async () => {
  const app = await launchAppWithPlan({
    plan: buildPlan({ profile: { wakeTime: "09:00", bedTime: "01:30" } }),
  });
  await foregroundAppAt(app, "2027-01-08T00:40");
  await answerSlot(app, "sleep.screensOff.1");
  expect(getDaySummary(app, TODAY).doneCount).toBe(1);
});

test("checklist steps survive a restart", async () => {
  const app = await launchAppWithPlan();
  await tickSteps(
    app,
    { date: TODAY, slotId: "nutrition.cutoff.1" },
    [3, 1],
    true,
  );
  const { answers } = await readLog(await relaunchApp(app));
  expect(answers["nutrition.cutoff.1"]).toMatchObject({
    status: "open",
    stepsDone: [1, 3],
  });
});

test("an unknown slot id is rejected", async () => {
  const app = await launchAppWithPlan();
  await expect(answerSlot(app, "hydration.refill.9")).rejects.toThrow(
    "reminder_gone",
  );
});

test("missed is derived and never stored", async () => {
  const app = await launchAppWithPlan();
  await foregroundAppAt(app, "2027-01-08T08:00");
  expect(historyOf(await readLog(app, TODAY), true)[0].outcome).toBe("missed");
  expect(
    (await readAllRecords(app)).filter(({ key }) => key.includes("/answer/")),
  ).toEqual([]);
});

describe("a Done on a past day", () => {
  const UNOPENED_DATE = "2027-01-08";
  let app;
  const repairPastDay = () =>
    answerReminder(
      app,
      { date: UNOPENED_DATE, slotId: "nutrition.cutoff.1" },
      "done",
    );

  beforeEach(async () => {
    app = await launchAppWithPlan();
    await foregroundAppAt(app, "2027-01-10T08:00");
  });

  test("updates that day's state", async () => {
    await repairPastDay();
    expect(getDaySummary(app, UNOPENED_DATE)).toEqual({
      dueCount: 23,
      doneCount: 1,
      state: "partial",
    });
  });

  test("leaves the pending reminders unchanged", async () => {
    const expectedReminders = await rebuildPendingReminders(app);
    await repairPastDay();
    expect(await rebuildPendingReminders(app)).toEqual(expectedReminders);
  });
});
