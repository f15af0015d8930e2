import { createFakeClock } from "../../test/fakes/fakeClock.js";
import {
  answerSlot,
  foregroundAppAt,
  getDaySummary,
  getToday,
  launchAppWithPlan,
  rebuildPendingReminders,
} from "../../test/helpers/testApp.js";
import { TODAY, formatLocalTime } from "../../test/helpers/time.js";

const NEW_YORK = "America/New_York";

test.each([
  ["2027-01-10", null],
  ["2027-01-11", "2027-01-11"],
])(
  "a return on %s sets the greeting date to %s",
  async (returnDate, expectedDate) => {
    const app = await launchAppWithPlan();
    await foregroundAppAt(app, `${returnDate}T08:00`);
    expect(app.store.get().docs.local.greetOn).toBe(expectedDate);
  },
);

describe("when the zone changes from London to New York at 15:10 London time", () => {
  let app;

  beforeEach(async () => {
    app = await launchAppWithPlan();
    await answerSlot(app, "hydration.refill.4");
    await foregroundAppAt(app, `${TODAY}T15:10`);
    await foregroundAppAt(app, `${TODAY}T10:10`, NEW_YORK);
  });

  test("answers stay", () => {
    expect(getDaySummary(app)).toMatchObject({ dueCount: 23, doneCount: 1 });
  });

  test("slots that fired in London do not fire again", async () => {
    const [nextReminder] = await rebuildPendingReminders(app);
    expect(formatLocalTime(nextReminder.at, NEW_YORK)).toBe(`${TODAY}T16:00`);
  });
});

test("crossing the date line eastwards does not move today back", async () => {
  const app = await launchAppWithPlan({
    clock: createFakeClock(`${TODAY}T06:00`, "Pacific/Auckland"),
  });
  await foregroundAppAt(app, "2027-01-09T08:00");
  await foregroundAppAt(app, "2027-01-08T18:00", "Pacific/Honolulu");
  expect(getToday(app)).toBe("2027-01-09");
});

test("today follows a wrong clock back once it is corrected", async () => {
  const app = await launchAppWithPlan();
  await foregroundAppAt(app, "2027-03-01T08:00");
  await foregroundAppAt(app, "2027-01-08T08:00");
  expect(getToday(app)).toBe("2027-01-08");
});
