import { getBackendServices, signInApp } from "../helpers/accounts.js";
import { launchAppWithHistory } from "../helpers/history.js";
import { createUniqueEmail, devBackend } from "./support/devBackend.js";
import {
  disconnectNetwork,
  expect,
  reconnectNetwork,
  test,
} from "./support/fixtures.js";
import {
  completeQuickStart,
  openHabitEditor,
  saveAndOpenHome,
  signInFromAccountTab,
  submitSignInForm,
  waitForSync,
} from "./support/flows.js";
import {
  clickButton,
  getButton,
  getDialog,
  getField,
  getReminderCheckbox,
  getReminderRows,
  getScreen,
  openTab,
} from "./support/locators.js";

async function createAccountWithHistory(email = createUniqueEmail()) {
  const seedApp = await launchAppWithHistory({
    ...getBackendServices(devBackend),
    dayCount: 40,
    chooseAnswer: () => ({ status: "done" }),
  });
  await signInApp(seedApp, devBackend, { email });
  return seedApp;
}

test("two devices that edit and tick offline agree after reconnecting, and so does a third", async ({
  openPhone,
}) => {
  const email = createUniqueEmail();
  const firstPage = await openPhone({
    seedApp: await createAccountWithHistory(email),
  });
  const secondPage = await openPhone();
  await clickButton(secondPage, "Sign in");
  await submitSignInForm(secondPage, email);
  await waitForSync(secondPage);

  await disconnectNetwork(firstPage);
  await openHabitEditor(firstPage, "Movement");
  await getField(firstPage, "Break every").fill("120");
  await saveAndOpenHome(firstPage);
  await getReminderCheckbox(firstPage, "Wake up").click();

  await disconnectNetwork(secondPage);
  await openHabitEditor(secondPage, "Screen");
  await getField(secondPage, "Check-ins a day").fill("2");
  await saveAndOpenHome(secondPage);
  await getReminderCheckbox(secondPage, "Refill 1").click();

  for (const page of [firstPage, secondPage]) {
    await reconnectNetwork(page);
    await waitForSync(page);
  }
  await clickButton(firstPage, "Sync now");
  const thirdPage = await openPhone();
  await completeQuickStart(thirdPage);
  await signInFromAccountTab(thirdPage, email);

  for (const page of [firstPage, secondPage, thirdPage]) {
    await openTab(page, "Today");
    await expect(getScreen(page)).toContainText("2 of 17 done");
    await expect(getButton(page, "40-day streak")).toBeVisible();
  }
});

test("signing in offline shows the offline message with a retry", async ({
  openPhone,
}) => {
  const page = await openPhone({ path: "/sign-in" });
  await getField(page, "Email").fill(createUniqueEmail());
  await disconnectNetwork(page);
  await clickButton(page, "Send code");
  await expect(page.getByRole("alert")).toContainText("You're offline");

  await reconnectNetwork(page);
  await clickButton(page, "Retry");
  await expect(getField(page, "Code")).toBeVisible();
});

test("a 401 opens Sign in, and Continue offline returns to the plan", async ({
  openPhone,
}) => {
  const seedApp = await createAccountWithHistory();
  await seedApp.tokenStore.set("revoked");
  const page = await openPhone({ seedApp });
  await expect(getScreen(page)).toContainText("Please sign in again");
  await clickButton(page, "Continue offline");
  await expect(getReminderRows(page)).toHaveCount(23);
});

test("sign-out warns of unsent edits", async ({ openPhone }) => {
  const page = await openPhone({ seedApp: await createAccountWithHistory() });
  await disconnectNetwork(page);
  await getReminderCheckbox(page, "Wake up").click();
  await openTab(page, "Account");
  await clickButton(page, "Sign out");
  await expect(getDialog(page)).toContainText(
    "Some edits haven’t reached your account yet",
  );
});

for (const [rowName, confirmationName] of [
  ["Sign out", "Remove data from this phone"],
  ["Delete account", "Delete account"],
]) {
  test(`"${confirmationName}" returns to a fresh Welcome`, async ({
    openPhone,
  }) => {
    const page = await openPhone({ seedApp: await createAccountWithHistory() });
    for (const tabName of ["Habits", "Store", "Settings", "Account"])
      await openTab(page, tabName);
    await clickButton(page, rowName);
    await clickButton(getDialog(page), confirmationName);
    await completeQuickStart(page);
    await expect(getScreen(page)).toContainText("Day 1 of 365");
  });
}

test("a new account on a used phone starts the quiz and sees none of the earlier data", async ({
  openPhone,
}) => {
  const page = await openPhone({
    seedApp: await createAccountWithHistory(),
    path: "/account",
  });
  await clickButton(page, "Sign out");
  await clickButton(page, "Keep data on this phone");
  await clickButton(page, "Sign in");
  await submitSignInForm(page, createUniqueEmail());
  await clickButton(page, "Quick Start");
  await expect(getScreen(page)).toContainText("Day 1 of 365");
});
