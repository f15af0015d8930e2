import { CATALOGUES } from "../../src/i18n/catalogues.js";
import { expect, test } from "./support/fixtures.js";
import { completeQuickStart } from "./support/flows.js";
import {
  clickButton,
  getField,
  getHeading,
  getReminderRows,
  selectOption,
} from "./support/locators.js";

async function openWeightStep(openPhone) {
  const page = await openPhone({ path: "/quiz" });
  await clickButton(page, "Next");
  await clickButton(page, "Next");
  return page;
}

test("Welcome preselects the device's language", async ({ openPhone }) => {
  const page = await openPhone({ locale: "es-MX" });
  await expect(getHeading(page, CATALOGUES.es.welcome.headline)).toBeVisible();
});

test("a night shift gets all 23 reminders", async ({ openPhone }) => {
  const page = await openPhone({
    path: "/quiz",
    localTime: "2027-01-07T19:00",
  });
  await page.getByLabel("Wake time").fill("20:00");
  await page.getByLabel("Bedtime").fill("11:00");
  await clickButton(page, "Quick Start");
  await expect(getReminderRows(page).nth(22)).toContainText("10:00Screens off");
});

test("a day under 4 hours is rejected with the reason", async ({
  openPhone,
}) => {
  const page = await openPhone({ path: "/quiz" });
  await page.getByLabel("Bedtime").fill("10:00");
  await clickButton(page, "Next");
  await expect(page.getByRole("alert")).toHaveText(
    "Leave at least 4 hours between waking and wind-down.",
  );
});

test("an out-of-range weight shows the range in the selected unit", async ({
  openPhone,
}) => {
  const page = await openWeightStep(openPhone);
  await selectOption(page, "lb");
  await getField(page, "Weight").fill("20");
  await clickButton(page, "Next");
  await expect(page.getByRole("alert")).toHaveText(
    "Enter a number from 66.2 to 551.1 lb.",
  );
});

test("Back keeps earlier answers", async ({ openPhone }) => {
  const page = await openWeightStep(openPhone);
  await getField(page, "Weight").fill("82,5");
  await clickButton(page, "Next");
  await clickButton(page, "Back");
  await expect(getField(page, "Weight")).toHaveValue("82.5");
});

test("a water target above 4,000 ml can be lowered before it is scheduled", async ({
  openPhone,
}) => {
  const page = await openWeightStep(openPhone);
  await getField(page, "Weight").fill("200");
  for (const buttonName of [
    "Next",
    "Next",
    "Next",
    "Lower it to 4,000 ml",
    "Next",
    "Next",
    "Plan my day",
  ]) {
    await clickButton(page, buttonName);
  }
  await expect(getReminderRows(page, "Refill")).toHaveCount(8);
});

test("denied notifications show a banner above the full list", async ({
  openPhone,
}) => {
  const page = await openPhone({ devSettings: { permission: "denied" } });
  await completeQuickStart(page);
  await expect(page.getByText("Notifications are off")).toBeVisible();
  await expect(getReminderRows(page)).toHaveCount(23);
});

test("a 12-hour device shows 12-hour times", async ({ openPhone }) => {
  const page = await openPhone({ locale: "en-US" });
  await completeQuickStart(page);
  await expect(getReminderRows(page, "Screens off")).toContainText(/10:00\sPM/);
});
