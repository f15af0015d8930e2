import { quietFor, setPaused } from "../../actions/pauses.js";
import {
  foregroundAppAt,
  getDaySummary,
  launchAppWithPlan,
  rebuildPendingReminders,
} from "../../test/helpers/testApp.js";
import {
  TODAY,
  formatLocalTime,
  parseLocalTime,
} from "../../test/helpers/time.js";

const PAUSE_RANGE = { from: TODAY, to: "2027-01-13" };
let app;

beforeEach(async () => {
  app = await launchAppWithPlan();
});

async function getNextReminderTime() {
  const [nextReminder] = await rebuildPendingReminders(app);
  return formatLocalTime(nextReminder.at);
}

test.each([
  [120, `${TODAY}T09:30`],
  [Infinity, "2027-01-08T07:00"],
])(
  "quiet for %d minutes from 06:00 defers the next reminder to %s",
  async (minutes, expectedTime) => {
    await quietFor(app, minutes);
    expect(await getNextReminderTime()).toBe(expectedTime);
  },
);

test("quiet leaves every slot due", async () => {
  await quietFor(app, Infinity);
  expect(getDaySummary(app).dueCount).toBe(23);
});

test("a pause schedules only one notice, on the first morning after it", async () => {
  await setPaused(app, PAUSE_RANGE, true);
  expect(await rebuildPendingReminders(app)).toMatchObject([
    { id: "pauseOver", at: parseLocalTime("2027-01-14T07:00") },
  ]);
});

test("resuming restores the reminders", async () => {
  const expectedReminders = await rebuildPendingReminders(app);
  await setPaused(app, PAUSE_RANGE, true);
  await setPaused(app, PAUSE_RANGE, false);
  expect(await rebuildPendingReminders(app)).toEqual(expectedReminders);
});

test("paused days do not count as days away", async () => {
  await setPaused(app, PAUSE_RANGE, true);
  await foregroundAppAt(app, "2027-01-14T08:00");
  expect(app.store.get().docs.local.greetOn).toBeNull();
});
