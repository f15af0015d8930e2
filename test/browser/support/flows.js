import { devBackend } from "./devBackend.js";
import { expect } from "./fixtures.js";
import {
  clickButton,
  clickRow,
  getDialog,
  getField,
  getHeading,
  getLifestyleCards,
  getScreen,
  openTab,
  selectOption,
} from "./locators.js";

export const WITH_DEV_TOOLS = { devSettings: { showsTools: true } };

export async function completeQuickStart(page) {
  await clickButton(page, "Continue offline");
  await clickButton(page, "Quick Start");
}

export async function openHabitEditor(page, habitName) {
  await openTab(page, "Habits");
  await clickRow(page, habitName);
}

export async function saveAndOpenHome(page) {
  await clickButton(page, "Save");
  await openTab(page, "Today");
}

export async function openLifestyle(page, title) {
  await openTab(page, "Store");
  await page.getByLabel("Search lifestyles").fill(title);
  await getLifestyleCards(page, title).click();
}

/** `mode` is "Overlay" or "Replace". Ends on Home. */
export async function adoptOpenLifestyle(page, mode = "Overlay") {
  await clickButton(page, "Adopt");
  await selectOption(getDialog(page), mode);
  await clickButton(page, `Confirm ${mode.toLowerCase()}`);
  await expect(getHeading(page, "Today")).toBeVisible();
}

export async function fillSignInForm(page, email) {
  await getField(page, "Email").fill(email);
  await clickButton(page, "Send code");
  await expect(getField(page, "Code")).toBeVisible();
  await getField(page, "Code").fill(await devBackend.readLatestCode(email));
}

export async function submitSignInForm(page, email) {
  await fillSignInForm(page, email);
  await clickButton(page, "Sign in");
}

export async function waitForSync(page) {
  await openTab(page, "Account");
  await expect(getScreen(page).getByTestId("edits-waiting")).toContainText(
    "None",
  );
  await expect(getScreen(page).getByTestId("last-synced")).toContainText(
    /\d\d:\d\d/,
  );
}

export async function signInFromAccountTab(page, email) {
  await openTab(page, "Account");
  await clickButton(page, "Sign in");
  await submitSignInForm(page, email);
  await waitForSync(page);
}

export async function selectBackupFile(page, buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    clickRow(page, "Restore backup"),
  ]);
  await fileChooser.setFiles({
    name: "backup.json",
    mimeType: "application/json",
    buffer,
  });
}

/** Needs WITH_DEV_TOOLS. Returns the notification banner. */
export async function fireNextReminder(page) {
  await clickButton(page, "Dev tools");
  await clickButton(page, "Jump to next reminder");
  return page.getByTestId("reminder-banner");
}
