import { buildItem, buildPlan } from "../helpers/builders.js";
import { launchAppWithPlan } from "../helpers/testApp.js";
import { expect, test } from "./support/fixtures.js";
import { openHabitEditor, saveAndOpenHome } from "./support/flows.js";
import {
  clickButton,
  clickRow,
  getDialog,
  getField,
  getReminderCheckbox,
  getReminderRows,
  getScreen,
  openTab,
  selectOption,
} from "./support/locators.js";

async function addCustomHabit(page) {
  await openHabitEditor(page, "Add a habit");
  await getField(page, "Name").fill("Vitamins");
  await selectOption(page, "To-do");
  await page.getByLabel("Step 1", { exact: true }).fill("Take them with water");
  await saveAndOpenHome(page);
}

test("the preview follows the typed value", async ({ homePage: page }) => {
  await openHabitEditor(page, "Movement");
  await getField(page, "Break every").fill("120");
  await expect(page.getByTestId("day-preview")).toContainText(
    "11:00 · 13:00 · 15:00 · 17:00",
  );
});

test("the editor names what the boundary drops", async ({ homePage: page }) => {
  await openHabitEditor(page, "Movement");
  await getField(page, "Sitting hours").fill("14");
  await expect(page.getByRole("status")).toContainText(
    "Movement break (23:00)",
  );
});

test("a tone override shows a sample of that habit's message", async ({
  homePage: page,
}) => {
  await openHabitEditor(page, "Sleep");
  await selectOption(page, "Firm");
  await expect(getScreen(page)).toContainText(
    "Sounds like “Time to get up. Feet on the floor.”",
  );
});

test("leaving an edited form asks first", async ({ homePage: page }) => {
  await openHabitEditor(page, "Hydration");
  await getField(page, "Weight").fill("90");
  await clickButton(page, "Back");
  await clickButton(getDialog(page), "Discard");
  await expect(getScreen(page)).toContainText("2,650 ml in 6 refills");
});

test("a switch removes a habit's reminders", async ({ homePage: page }) => {
  await openTab(page, "Habits");
  await page.getByRole("switch", { name: "Movement" }).click();
  await expect(getScreen(page)).toContainText("15 reminders today");
});

test("a custom habit appears on Home with its checklist", async ({
  homePage: page,
}) => {
  await addCustomHabit(page);
  await getReminderRows(page, "08:00Vitamins").getByRole("button").click();
  await expect(page.getByRole("checkbox")).toHaveText(["Take them with water"]);
});

test("a habit that falls in the quiet hours is marked in the list", async ({
  openPhone,
}) => {
  const plan = buildPlan({
    items: [buildItem({ rule: { kind: "beforeBed", minutes: 30 } })],
  });
  const page = await openPhone({
    seedApp: await launchAppWithPlan({ plan }),
    path: "/habits",
  });
  await expect(page.getByRole("button", { name: "Stretch" })).toContainText(
    "Left out: it falls in your quiet hours",
  );
});

test("a custom habit can be deleted", async ({ homePage: page }) => {
  await addCustomHabit(page);
  await openHabitEditor(page, "Vitamins");
  await clickButton(page, "Delete habit");
  await clickButton(getDialog(page), "Delete habit");
  await expect(getScreen(page)).toContainText("23 reminders today");
});

test("a Done whose slot moves into the future is listed under Done earlier", async ({
  openPhone,
}) => {
  const page = await openPhone({
    seedApp: await launchAppWithPlan(),
    localTime: "2027-01-07T15:00",
  });
  await getReminderCheckbox(page, "Refill 4").click();
  await openHabitEditor(page, "Sleep");
  await page.getByLabel("Wake time").fill("09:00");
  await saveAndOpenHome(page);
  await expect(page.getByTestId("entry-row")).toHaveText(["14:45Refill 4Done"]);
});

test("a longer wind-down moves screens-off", async ({ homePage: page }) => {
  await openTab(page, "Settings");
  await clickRow(page, "Wind-down");
  await getField(page, "Wind-down length").fill("90");
  await saveAndOpenHome(page);
  await expect(getReminderRows(page, "Screens off")).toContainText("21:30");
});

test("imperial units show ounces", async ({ homePage: page }) => {
  await openTab(page, "Settings");
  await selectOption(page, "lb · oz");
  await openTab(page, "Today");
  await expect(getReminderRows(page, "Refill 1")).toContainText("16.9 oz");
});

test("the theme choice survives a reload", async ({ homePage: page }) => {
  await openTab(page, "Settings");
  await selectOption(page, "Dark");
  await page.reload();
  await expect(getScreen(page)).toHaveCSS(
    "background-color",
    "rgb(15, 17, 16)",
  );
});

test("a test reminder fires", async ({ homePage: page }) => {
  await openTab(page, "Settings");
  await clickButton(page, "Send a test reminder");
  await expect(page.getByTestId("reminder-banner")).toContainText(
    "Test reminder",
  );
});

test("retaking the quiz updates the plan", async ({ homePage: page }) => {
  await openTab(page, "Settings");
  await clickButton(page, "Retake the quiz");
  await page.getByLabel("Wake time").fill("08:00");
  for (let stepIndex = 0; stepIndex < 7; stepIndex++)
    await clickButton(page, "Next");
  await clickButton(page, "Plan my day");
  await openTab(page, "Today");
  await expect(getReminderRows(page, "Wake up")).toContainText("08:00");
});

test("after an edit adds slots, Home's rows are in time order for a screen reader", async ({
  homePage: page,
}) => {
  await openHabitEditor(page, "Movement");
  await getField(page, "Break every").fill("30");
  await saveAndOpenHome(page);

  await expect(async () => {
    const rowTexts = await getReminderRows(page).allTextContents();
    const rowTimes = rowTexts.map((rowText) => rowText.slice(0, 5));
    expect(rowTimes).toHaveLength(31);
    expect(rowTimes).toEqual(rowTimes.toSorted());
  }).toPass({ timeout: 15_000 });
});
