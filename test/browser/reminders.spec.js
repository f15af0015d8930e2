import { buildPlan } from "../helpers/builders.js";
import { launchAppWithPlan } from "../helpers/testApp.js";
import { TODAY } from "../helpers/time.js";
import {
  disconnectNetwork,
  expect,
  reconnectNetwork,
  test,
} from "./support/fixtures.js";
import {
  WITH_DEV_TOOLS,
  completeQuickStart,
  fireNextReminder,
} from "./support/flows.js";
import {
  clickButton,
  clickRow,
  getButton,
  getHeading,
  getReminderCheckbox,
  getReminderRows,
  getScreen,
} from "./support/locators.js";

const openReminderAt = async (openPhone, slotId, time) =>
  openPhone({
    ...WITH_DEV_TOOLS,
    seedApp: await launchAppWithPlan(),
    path: `/reminder/${TODAY}/${slotId}`,
    localTime: `${TODAY}T${time}`,
  });

test("a Done given offline is still there after a reload", async ({
  openPhone,
}) => {
  const page = await openPhone(WITH_DEV_TOOLS);
  await completeQuickStart(page);
  await disconnectNetwork(page);
  await clickRow(await fireNextReminder(page), "Wake up");
  await expect(getHeading(page, "Wake up")).toBeVisible();
  await clickButton(page, "Done");
  await expect(getReminderCheckbox(page, "Wake up")).toBeChecked();

  await reconnectNetwork(page);
  await page.reload();
  await expect(getReminderCheckbox(page, "Wake up")).toBeChecked();
});

test("a second tap undoes a tick", async ({ homePage: page }) => {
  await getReminderCheckbox(page, "Wake up").click();
  await expect(page.getByText("1 of 23 done")).toBeVisible();
  await getReminderCheckbox(page, "Wake up").click();
  await expect(page.getByText("0 of 23 done")).toBeVisible();
});

test("a double tap on the Next card's Done answers one reminder", async ({
  homePage: page,
}) => {
  await expect(getReminderRows(page)).toHaveCount(23);
  // Freezes the interval between the taps, whatever the speed of the machine.
  await page.evaluate(() => {
    const frozenTime = performance.now();
    performance.now = () => frozenTime;
  });
  await clickButton(page, "Done");
  await expect(page.getByTestId("next-card")).toContainText("Refill 1 of 6");
  await clickButton(page, "Done");
  await page.reload();
  await expect(page.getByText("1 of 23 done")).toBeVisible();
});

test("a snoozed reminder fires again after 10 minutes", async ({
  openPhone,
}) => {
  const page = await openReminderAt(openPhone, "hydration.refill.1", "07:31");
  await clickButton(page, "Snooze 10 min");
  await expect(getReminderRows(page, "Refill 1")).toContainText(
    "Snoozed until 07:41",
  );
  await expect(await fireNextReminder(page)).toContainText("Refill 1 of 6");
});

test("Snooze is disabled, with the reason, near the boundary", async ({
  openPhone,
}) => {
  const page = await openReminderAt(openPhone, "nutrition.cutoff.1", "21:55");
  await expect(getButton(page, "Snooze 10 min")).toBeDisabled();
  await expect(getScreen(page)).toContainText(
    "it would ring after wind-down begins",
  );
});

test("a running countdown completes its steps across a clock jump", async ({
  openPhone,
}) => {
  const page = await openReminderAt(openPhone, "movement.break.2", "11:01");
  await clickButton(page, "Start");
  for (const buttonName of ["Dev tools", "+10 min", "Close"])
    await clickButton(page, buttonName);
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(4);
});

test("a countdown keeps running after its screen is closed", async ({
  openPhone,
}) => {
  const page = await openReminderAt(openPhone, "nutrition.cutoff.1", "20:01");
  await clickButton(page, "Start");
  await clickButton(page, "Back");
  await getReminderRows(page, "Eating cutoff").getByRole("button").click();
  await expect(getButton(page, "Pause")).toBeVisible();
});

test("a night shift's wake on the same date is not called tomorrow", async ({
  openPhone,
}) => {
  const plan = buildPlan({ profile: { wakeTime: "20:00", bedTime: "11:00" } });
  const page = await openPhone({
    seedApp: await launchAppWithPlan({ plan }),
    localTime: `${TODAY}T10:40`,
  });
  await expect(page.getByTestId("next-card")).toContainText(
    "Next · 20:00Wake up",
  );
});

test("a running check-in shows its remaining time", async ({ openPhone }) => {
  const page = await openReminderAt(
    openPhone,
    "screen.checkInStart.1",
    "09:33",
  );
  await expect(page.getByRole("timer")).toHaveText(/^6:\d\d$/);
});

test("an unknown reminder opens an explanation", async ({ openPhone }) => {
  const page = await openReminderAt(openPhone, "removed.item.1", "09:00");
  await expect(getHeading(page, "Not on today’s list")).toBeVisible();
});

test("after the boundary, Home shows tomorrow's first reminder", async ({
  openPhone,
}) => {
  const page = await openPhone({
    seedApp: await launchAppWithPlan(),
    localTime: `${TODAY}T22:30`,
  });
  await expect(page.getByTestId("next-card")).toContainText(
    "Tomorrow · 07:00Wake up",
  );
});

test("an open Home moves to the next day", async ({ openPhone }) => {
  const page = await openPhone({ seedApp: await launchAppWithPlan() });
  await page.clock.install();
  await page.reload();
  await expect(page.getByText("Day 1 of 365")).toBeVisible();
  await page.clock.fastForward("22:00:00");
  await expect(page.getByText("Day 2 of 365")).toBeVisible();
});

test("a failed write is shown and leaves the row unticked", async ({
  homePage: page,
}) => {
  await expect(getReminderRows(page)).toHaveCount(23);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Injected write failure");
    };
  });
  await getReminderCheckbox(page, "Wake up").click();
  await expect(page.getByRole("alert")).toContainText("That couldn’t be saved");
  await expect(getReminderCheckbox(page, "Wake up")).not.toBeChecked();
});

test("a corrupt document can be set aside at launch", async ({ openPhone }) => {
  const seedApp = await launchAppWithPlan();
  await seedApp.disk.setItem(seedApp.disk.findKey("totals/2027"), "corrupt");
  const page = await openPhone({ seedApp });
  await clickButton(page, "Set it aside");
  await expect(getReminderRows(page)).toHaveCount(23);
});
