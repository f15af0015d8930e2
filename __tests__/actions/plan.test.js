import { adoptLifestyle } from "../../actions/lifestyles.js";
import { editSchedule, saveScheduleForm } from "../../actions/plan.js";
import { setPreference } from "../../actions/preferences.js";
import { createFakeClock } from "../../test/fakes/fakeClock.js";
import { buildItems, buildLifestyle } from "../../test/helpers/builders.js";
import {
  answerFirstSlots,
  answerSlot,
  editProfile,
  foregroundAppAt,
  getDaySummary,
  getPlan,
  launchAppWithPlan,
  readLog,
  rebuildPendingReminders,
} from "../../test/helpers/testApp.js";
import { TODAY, parseLocalTime } from "../../test/helpers/time.js";
import {
  withHabitFields,
  withParams,
  withProfile,
} from "../../utils/plan/edits.js";

test("an edit never changes a past day", async () => {
  const app = await launchAppWithPlan();
  await answerFirstSlots(app, 19);
  await foregroundAppAt(app, "2027-01-08T06:00");
  await editSchedule(app, (plan) =>
    withParams(plan, "screen", { checkIns: 4 }),
  );
  expect(getDaySummary(app, TODAY)).toEqual({
    dueCount: 23,
    doneCount: 19,
    state: "complete",
  });
});

describe("when wake moves to 09:00 at 15:00, after refills 1 and 4 were done", () => {
  let app;

  beforeEach(async () => {
    app = await launchAppWithPlan();
    await foregroundAppAt(app, `${TODAY}T15:00`);
    await answerSlot(app, "hydration.refill.1");
    await answerSlot(app, "hydration.refill.4");
    await editProfile(app, { wakeTime: "09:00" });
  });

  test("both Dones still count", () => {
    expect(getDaySummary(app).doneCount).toBe(2);
  });

  test("refill 1, which is still in the past, keeps its answer", async () => {
    expect((await readLog(app)).answers["hydration.refill.1"].status).toBe(
      "done",
    );
  });

  test("the new refill 4 fires at 15:45", async () => {
    expect(await rebuildPendingReminders(app)).toContainEqual(
      expect.objectContaining({
        id: `${TODAY}/hydration.refill.4`,
        at: parseLocalTime(`${TODAY}T15:45`),
      }),
    );
  });

  test("reverting the edit returns the Done to refill 4", async () => {
    await editProfile(app, { wakeTime: "07:00" });
    expect(Object.keys((await readLog(app)).answers)).toEqual([
      "hydration.refill.1",
      "hydration.refill.4",
    ]);
  });
});

test("disabling a habit keeps today's Done", async () => {
  const app = await launchAppWithPlan();
  await answerSlot(app, "hydration.refill.1");
  await editSchedule(app, (plan) =>
    withHabitFields(plan, ["hydration"], { enabled: false }),
  );
  expect(getDaySummary(app)).toMatchObject({ dueCount: 18, doneCount: 1 });
});

test("a slot that is already past at set-up is due only once it is done", async () => {
  const app = await launchAppWithPlan({
    clock: createFakeClock(`${TODAY}T15:00`),
  });
  expect(getDaySummary(app).dueCount).toBe(9);
  await answerSlot(app, "sleep.wake.1");
  expect(getDaySummary(app).dueCount).toBe(10);
});

test("an out-of-range value is rejected and the saved plan stays", async () => {
  const app = await launchAppWithPlan();
  await expect(editProfile(app, { weightKg: 251 })).rejects.toThrow(
    "invalid_record",
  );
  expect(getPlan(app).profile.weightKg).toBe(70);
});

test("an adoption that would exceed 200 slots a day is rejected", async () => {
  const app = await launchAppWithPlan();
  const adoptThirtyItems = (id) =>
    adoptLifestyle(app, buildLifestyle({ id, items: buildItems(30) }), {
      mode: "overlay",
    });
  for (const id of ["a", "b", "c", "d", "e"]) await adoptThirtyItems(id);
  await expect(adoptThirtyItems("f")).rejects.toMatchObject({
    code: "too_many_slots",
    details: { total: 203, max: 200 },
  });
});

test("saving a form keeps a field that changed while the form was open", async () => {
  const app = await launchAppWithPlan();
  const openedPlan = getPlan(app);
  await setPreference(app, { tone: "firm" });
  await saveScheduleForm(
    app,
    openedPlan,
    withProfile(openedPlan, { bottleMl: 750 }),
  );
  expect(getPlan(app).profile).toMatchObject({ tone: "firm", bottleMl: 750 });
});
