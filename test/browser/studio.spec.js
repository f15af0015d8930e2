import { saveDraft } from "../../actions/studio.js";
import { MODERATOR_EMAIL } from "../../dev/addresses.js";
import {
  buildItem,
  buildItems,
  buildLifestyleContent,
  buildPlan,
} from "../helpers/builders.js";
import { launchAppWithPlan } from "../helpers/testApp.js";
import { createUniqueEmail } from "./support/devBackend.js";
import {
  disconnectNetwork,
  expect,
  reconnectNetwork,
  test,
} from "./support/fixtures.js";
import {
  adoptOpenLifestyle,
  openLifestyle,
  signInFromAccountTab,
  waitForSync,
} from "./support/flows.js";
import {
  clickButton,
  getButton,
  getDialog,
  getField,
  getHeading,
  getReminderCheckbox,
  getScreen,
  openTab,
} from "./support/locators.js";

async function openNewDraft(page) {
  await openTab(page, "Account");
  await clickButton(page, "Creator studio");
  await clickButton(page, "New lifestyle");
}

async function addDraftItem(page, name) {
  await clickButton(page, "Add an item");
  await getField(page, "Name").fill(name);
}

test("a routine is published, found, adopted, counted, reported and hidden, and still works for its adopter", async ({
  openPhone,
}) => {
  async function openSignedInPhone(email) {
    const page = await openPhone({ seedApp: await launchAppWithPlan() });
    await signInFromAccountTab(page, email);
    return page;
  }
  const creatorPage = await openSignedInPhone(createUniqueEmail());
  const adopterPage = await openSignedInPhone(createUniqueEmail());
  const moderatorPage = await openSignedInPhone(MODERATOR_EMAIL);

  await test.step("published", async () => {
    await openNewDraft(creatorPage);
    await getField(creatorPage, "Title").fill("Harbour Swims");
    await addDraftItem(creatorPage, "Pack a towel");
    await clickButton(creatorPage, "Publish");
    await getField(creatorPage, "Creator name").fill("Test Studio");
    await clickButton(creatorPage, "Agree and publish");
    await expect(getScreen(creatorPage)).toContainText("Published");
  });

  await test.step("found, adopted and counted", async () => {
    await openLifestyle(adopterPage, "Harbour Swims");
    await adoptOpenLifestyle(adopterPage);
    await waitForSync(adopterPage);
    await clickButton(creatorPage, "Back");
    await expect(getScreen(creatorPage)).toContainText("1 adoption");
  });

  await test.step("reported", async () => {
    await openLifestyle(adopterPage, "Harbour Swims");
    await clickButton(adopterPage, "Report this lifestyle");
    await clickButton(adopterPage, "Unsafe advice");
    await expect(getScreen(adopterPage)).toContainText(
      "Your report has been sent",
    );
  });

  await test.step("hidden", async () => {
    await clickButton(moderatorPage, "Moderation");
    await clickButton(moderatorPage, "Hide");
    await getField(moderatorPage, "Reason").fill("Open water needs a warning");
    await clickButton(getDialog(moderatorPage), "Hide");
    await expect(getScreen(moderatorPage)).toContainText(
      "Nothing to look at here",
    );
    await getScreen(creatorPage).getByText("Harbour Swims").click();
    await expect(getScreen(creatorPage)).toContainText(
      "Open water needs a warning",
    );
    await expect(getButton(creatorPage, "Publish")).toBeDisabled();
  });

  await test.step("still working for its adopter", async () => {
    await adopterPage.reload();
    await expect(getHeading(adopterPage, "No longer available")).toBeVisible();
    await clickButton(adopterPage, "Go to Today");
    await getReminderCheckbox(adopterPage, "Pack a towel").click();
    await expect(
      getReminderCheckbox(adopterPage, "Pack a towel"),
    ).toBeChecked();
  });
});

test("a draft is saved as it is typed, offline and signed out", async ({
  homePage: page,
}) => {
  await disconnectNetwork(page);
  await openNewDraft(page);
  await getField(page, "Title").pressSequentially("Unfinished idea");
  await clickButton(page, "Back");
  await expect(getScreen(page)).toContainText("Unfinished idea");
  await reconnectNetwork(page);
  await page.reload();
  await expect(getScreen(page)).toContainText("Unfinished idea");
});

test("Publish scrolls to the first invalid item of a long draft", async ({
  openPhone,
}) => {
  const seedApp = await launchAppWithPlan();
  const items = buildItems(20).with(16, buildItem({ title: "" }));
  await saveDraft(seedApp, "draft", buildLifestyleContent({ items }));
  const page = await openPhone({ seedApp, path: "/studio/draft" });
  await clickButton(page, "Publish");
  await expect(
    page.getByText("A name needs 1 to 60 characters."),
  ).toBeInViewport();
});

test("Start from my day rejects a selection of over 30 items", async ({
  openPhone,
}) => {
  const plan = buildPlan({ params: { screen: { checkIns: 10 } } });
  const page = await openPhone({
    seedApp: await launchAppWithPlan({ plan }),
    path: "/studio",
  });
  await clickButton(page, "Start from my day");
  await expect(getDialog(page)).toContainText("37 of 30");
  await expect(getButton(page, "Continue")).toBeDisabled();
});

test("an item can be moved up", async ({ homePage: page }) => {
  await openNewDraft(page);
  await addDraftItem(page, "First");
  await addDraftItem(page, "Second");
  await clickButton(page, "Move up: Second");
  await expect(page.getByTestId("draft-item")).toHaveText([
    /^Second/,
    /^First/,
  ]);
});

test("an item can be duplicated", async ({ homePage: page }) => {
  await openNewDraft(page);
  await addDraftItem(page, "First");
  await clickButton(page, "Duplicate");
  await expect(page.getByTestId("draft-item")).toHaveText([/^First/, /^First/]);
});

test("the preview shows items at the user's times", async ({
  homePage: page,
}) => {
  await openNewDraft(page);
  await getField(page, "Title").fill("Preview me");
  await addDraftItem(page, "First");
  await clickButton(page, "Preview");
  await expect(getScreen(page)).toContainText("First08:00 · Every day");
});

test("Start from my day includes only the custom habits that are ticked", async ({
  openPhone,
}) => {
  const plan = buildPlan({
    items: [
      buildItem({ id: "piano", title: "Piano" }),
      buildItem({ id: "private", title: "Medication" }),
    ],
  });
  const page = await openPhone({
    seedApp: await launchAppWithPlan({ plan }),
    path: "/studio",
  });
  await clickButton(page, "Start from my day");
  await page.getByRole("checkbox", { name: "Piano" }).click();
  await clickButton(page, "Continue");
  await expect(page.getByTestId("draft-item")).toHaveCount(24);
  await expect(getScreen(page)).not.toContainText("Medication");
});
