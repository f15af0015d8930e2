import { CATALOGUES } from "../../src/i18n/catalogues.js";
import { launchAppWithPlan } from "../helpers/testApp.js";
import { createUniqueEmail } from "./support/devBackend.js";
import { disconnectNetwork, expect, test } from "./support/fixtures.js";
import {
  WITH_DEV_TOOLS,
  adoptOpenLifestyle,
  completeQuickStart,
  fireNextReminder,
  openHabitEditor,
  openLifestyle,
  saveAndOpenHome,
  submitSignInForm,
} from "./support/flows.js";
import {
  clickButton,
  clickRow,
  getDialog,
  getField,
  getHeading,
  getLifestyleCards,
  getReminderCheckbox,
  getReminderRows,
  getScreen,
  openTab,
  selectOption,
} from "./support/locators.js";

test("check 1: Quick Start shows dot 1 and 23 reminders, with none scheduled after the boundary", async ({
  openPhone,
}) => {
  const page = await openPhone(WITH_DEV_TOOLS);
  await completeQuickStart(page);

  await expect(page.getByTestId("year-grid")).toHaveAccessibleName(
    /at day 1 of 365/,
  );
  await expect(getReminderRows(page)).toHaveCount(23);
  await clickButton(page, "Dev tools");
  await expect(page.getByTestId("pending-reminder")).toHaveCount(46);
  const pendingTexts = await page
    .getByTestId("pending-reminder")
    .allTextContents();
  const pendingTimes = pendingTexts.map((text) => text.match(/\d\d:\d\d/)[0]);
  expect(pendingTimes.sort().at(-1)).toBe("22:00");
});

test("check 2: 70 kg, female, moderate and 500 ml give 2,650 ml in 6 refills", async ({
  openPhone,
}) => {
  const page = await openPhone();
  await clickButton(page, "Continue offline");
  await clickButton(page, "Next");
  await clickButton(page, "Next");
  await getField(page, "Weight").fill("70");
  await selectOption(page, "Female");
  await clickButton(page, "Next");
  await selectOption(page, "Moderate");
  await clickButton(page, "Next");
  await getField(page, "Bottle size").fill("500");
  await expect(page.getByText("2,650 ml")).toBeVisible();

  for (const buttonName of ["Next", "Next", "Next", "Plan my day"])
    await clickButton(page, buttonName);
  await expect(getReminderRows(page, "Refill")).toHaveCount(6);
});

test("check 3: bedtime 23:00 with wind-down 60 ends with screens-off firing at 22:00", async ({
  openPhone,
}) => {
  const page = await openPhone({
    ...WITH_DEV_TOOLS,
    localTime: "2027-01-07T21:00",
  });
  await completeQuickStart(page);

  await expect(getReminderRows(page).nth(22)).toContainText("22:00Screens off");
  await expect(await fireNextReminder(page)).toContainText("Screens off");
  await expect(page.getByTestId("next-card")).toContainText("Now · 22:00");
  await expect(await fireNextReminder(page)).toContainText("Wake up");
});

test("check 4: 11 check-ins are rejected, and 3 of 15 min give 6 reminders", async ({
  homePage: page,
}) => {
  await openHabitEditor(page, "Screen");
  await getField(page, "Check-ins a day").fill("11");
  await clickButton(page, "Save");
  await expect(
    page.getByText("Enter a whole number from 1 to 10."),
  ).toBeVisible();

  await getField(page, "Check-ins a day").fill("3");
  await selectOption(page, "15 min");
  await saveAndOpenHome(page);
  await expect(getReminderRows(page, "Check-in")).toHaveText([
    /09:30/,
    /09:45/,
    /14:30/,
    /14:45/,
    /19:30/,
    /19:45/,
  ]);
});

test("check 5: the Firm tone gives the next reminder a Firm variant", async ({
  openPhone,
}) => {
  const page = await openPhone({
    ...WITH_DEV_TOOLS,
    seedApp: await launchAppWithPlan(),
  });
  await openTab(page, "Settings");
  await selectOption(page, "Firm");
  await expect(await fireNextReminder(page)).toContainText(
    new RegExp(CATALOGUES.en.messages.wake.firm.join("|")),
  );
});

async function assertRecipeCanBeCompleted(page, title) {
  await getReminderRows(page, title).getByRole("button").click();
  await expect(getHeading(page, title)).toBeVisible();
  for (const stepCheckbox of await page.getByRole("checkbox").all())
    await stepCheckbox.click();
  await expect(page.getByRole("checkbox").last()).toBeChecked();
  await clickButton(page, "Done");

  await expect(getReminderCheckbox(page, title)).toBeChecked();
  await expect(getScreen(page).getByTestId("year-grid")).toHaveAccessibleName(
    /Today: Partly done/,
  );
}

test("check 6: ticking a recipe's steps and tapping Done updates the slot and today's dot", async ({
  homePage,
}) => {
  await assertRecipeCanBeCompleted(homePage, "Eating cutoff");
});

test("check 6, on a template's recipe", async ({ homePage: page }) => {
  await openLifestyle(page, "Eat Well Daily");
  await adoptOpenLifestyle(page);
  await assertRecipeCanBeCompleted(page, "Lemony red lentil soup");
});

test("check 7: offline, reminders fire and checklists open, while the Store shows the offline message", async ({
  openPhone,
}) => {
  const page = await openPhone({
    ...WITH_DEV_TOOLS,
    seedApp: await launchAppWithPlan(),
    localTime: "2027-01-07T19:45",
  });
  await disconnectNetwork(page);

  await clickRow(await fireNextReminder(page), "Eating cutoff");
  await expect(page.getByRole("checkbox")).toHaveCount(5);
  await clickButton(page, "Back");
  await openTab(page, "Store");
  await expect(getScreen(page).getByRole("alert")).toContainText(
    "You're offline",
  );
  await expect(getLifestyleCards(page)).toHaveCount(8);
});

test("check 8: overlaying Morning Runner keeps the old habits and moves a collision by 5 min", async ({
  homePage: page,
}) => {
  await openLifestyle(page, "Morning Runner");
  await adoptOpenLifestyle(page, "Overlay");

  await expect(getReminderRows(page)).toHaveCount(26);
  await expect(getReminderRows(page, "Refill 1 of 6")).toContainText("07:30");
  await expect(getReminderRows(page, "Loosen hips and ankles")).toContainText(
    "07:35",
  );
});

test("check 9: replacing with Daily Calm disables the prior habits after confirmation", async ({
  homePage: page,
}) => {
  await openLifestyle(page, "Daily Calm");
  await clickButton(page, "Adopt");
  await selectOption(page, "Replace");
  await expect(getDialog(page)).toContainText(
    "Sleep, Hydration, Movement, Screen, Nutrition",
  );
  await clickButton(page, "Confirm replace");

  await expect(getReminderRows(page)).toHaveCount(6);
  await openTab(page, "Habits");
  await expect(page.getByRole("switch", { checked: false })).toHaveCount(5);
});

test("check 10: 15 days into the trial, editing opens the Paywall and reminders still fire", async ({
  openPhone,
}) => {
  const page = await openPhone({
    ...WITH_DEV_TOOLS,
    seedApp: await launchAppWithPlan(),
  });
  await clickButton(page, "Dev tools");
  await clickButton(page, "15 days ago");
  await clickButton(page, "Close");

  await openHabitEditor(page, "Hydration");
  await expect(getScreen(page)).toContainText("Your trial has ended");
  await expect(await fireNextReminder(page)).toContainText("Wake up");
});

test("check 11: Arabic mirrors the layout and the dot grid runs right to left", async ({
  homePage: page,
}) => {
  const getLeftEdge = async (locator) => (await locator.boundingBox()).x;
  expect(await getLeftEdge(page.getByTestId("today-ring"))).toBeLessThan(50);

  await openTab(page, "Settings");
  await selectOption(page, "العربية");
  await openTab(page, CATALOGUES.ar.tabs.today);

  expect(await getLeftEdge(page.getByTestId("today-ring"))).toBeGreaterThan(
    340,
  );
  expect(await getLeftEdge(getReminderCheckbox(page).first())).toBeLessThan(50);
});

test("check 12: publishing 0 items is blocked, and 2 items appear in the Store", async ({
  homePage: page,
}) => {
  await openTab(page, "Store");
  await clickButton(page, "Creator studio");
  await clickButton(page, "New lifestyle");
  await getField(page, "Title").fill("Balcony Gardening");
  await clickButton(page, "Publish");
  await expect(
    page.getByText("A lifestyle needs 1 to 30 items."),
  ).toBeVisible();

  for (const itemName of ["Water the pots", "Pick herbs"]) {
    await clickButton(page, "Add an item");
    await getField(page, "Name").fill(itemName);
  }
  await clickButton(page, "Publish");
  await submitSignInForm(page, createUniqueEmail());
  await getField(page, "Creator name").fill("Test Studio");
  await clickButton(page, "Agree and publish");
  await expect(getScreen(page)).toContainText("Published · Version 1");

  await clickButton(page, "Back");
  await clickButton(page, "Back");
  await expect(getLifestyleCards(page, "Balcony Gardening")).toContainText(
    "Test Studio · 2 daily items",
  );
});
