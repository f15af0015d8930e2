import { adoptLifestyle } from "../../actions/lifestyles.js";
import { times } from "../../utils/common/collections.js";
import { buildItem, buildLifestyle } from "../helpers/builders.js";
import { launchAppWithPlan } from "../helpers/testApp.js";
import { API_URL } from "./support/addresses.js";
import { disconnectNetwork, expect, test } from "./support/fixtures.js";
import {
  WITH_DEV_TOOLS,
  adoptOpenLifestyle,
  completeQuickStart,
  openLifestyle,
} from "./support/flows.js";
import {
  clickButton,
  clickRow,
  getButton,
  getDialog,
  getField,
  getHeading,
  getLifestyleCards,
  getReminderRows,
  getScreen,
  openTab,
  selectOption,
} from "./support/locators.js";

const openAfterTrial = async (openPhone, path) =>
  openPhone({
    ...WITH_DEV_TOOLS,
    seedApp: await launchAppWithPlan(),
    localTime: "2027-01-22T06:00",
    path,
  });

/** The plan holds version 1 of a lifestyle. The server has version 2, whose only item is "Stroll". */
async function openWithOutdatedLifestyle(openPhone) {
  const seedApp = await launchAppWithPlan();
  await adoptLifestyle(seedApp, buildLifestyle(), { mode: "overlay" });
  const page = await openPhone({ seedApp });
  const latest = buildLifestyle({
    version: 2,
    items: [buildItem({ id: "stroll", title: "Stroll" })],
  });
  await page.route(`${API_URL}/lifestyles/${latest.id}`, (route) =>
    route.fulfill({ json: latest }),
  );
  await openTab(page, "Habits");
  return page;
}

test("a tag filters templates and community routines", async ({
  homePage: page,
}) => {
  await openTab(page, "Store");
  await selectOption(page, "Strength");
  await expect(getLifestyleCards(page)).toHaveText([
    /Strength Foundations/,
    /Living Room Strength/,
  ]);
});

test("scrolling to the end of the Store loads the next page", async ({
  homePage: page,
}) => {
  // Mocked, since publishing 40 routines would change the Store for the other tests.
  await page.route(`${API_URL}/lifestyles?*`, (route) => {
    const pageNumber = route.request().url().includes("cursor=") ? 2 : 1;
    const lifestyles = times(20, (index) =>
      buildLifestyle({
        id: `routine-${pageNumber}-${index}`,
        title: `From page ${pageNumber}`,
        dailyItems: 1,
      }),
    );
    return route.fulfill({
      json: { lifestyles, cursor: pageNumber === 1 ? "0.20" : null },
    });
  });
  await openTab(page, "Store");
  await getLifestyleCards(page, "Daily Calm").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(
      await getLifestyleCards(page, "From page 2").count(),
    ).toBeGreaterThan(0);
  }).toPass({ timeout: 30_000 });
});

test("a template can be adopted offline", async ({ homePage: page }) => {
  await disconnectNetwork(page);
  await openLifestyle(page, "Morning Runner");
  await adoptOpenLifestyle(page);
  await expect(getReminderRows(page)).toHaveCount(26);
});

test("the adoption preview marks a moved item", async ({ homePage: page }) => {
  await openLifestyle(page, "Morning Runner");
  await clickButton(page, "Adopt");
  await expect(getDialog(page)).toContainText("New · Moved from 07:3007:35");
});

test("adopting again warns that edits to the items are replaced", async ({
  homePage: page,
}) => {
  await openLifestyle(page, "Morning Runner");
  await adoptOpenLifestyle(page);
  await openLifestyle(page, "Morning Runner");
  await clickButton(page, "Adopt again");
  await expect(getDialog(page)).toContainText(
    "will be replaced by the originals",
  );
});

test("Habits updates an adopted lifestyle to a newer version", async ({
  openPhone,
}) => {
  const page = await openWithOutdatedLifestyle(openPhone);
  await clickButton(page, "Update to version 2");
  await clickButton(page, "Update");
  await expect(getScreen(page)).toContainText("Stroll");
  await expect(getButton(page, "Update to version 2")).toBeHidden();
});

test("an adopted lifestyle's page updates it to a newer version", async ({
  openPhone,
}) => {
  const page = await openWithOutdatedLifestyle(openPhone);
  await clickButton(page, "Details and updates");
  await expect(getButton(page, "Adopt again")).toBeVisible();
  await clickButton(page, "Update to version 2");
  await clickButton(page, "Update");
  await clickButton(page, "Back");
  await expect(page.getByRole("switch", { name: "Stroll" })).toBeVisible();
});

test("removing a lifestyle can re-enable the habits that it replaced", async ({
  homePage: page,
}) => {
  await openLifestyle(page, "Daily Calm");
  await adoptOpenLifestyle(page, "Replace");
  await openTab(page, "Habits");
  await clickButton(page, "Remove lifestyle");
  await clickButton(page, "Remove and switch them back on");
  await expect(getScreen(page)).toContainText("23 reminders today");
});

test("buying a paid lifestyle allows its adoption, with steps", async ({
  homePage: page,
}) => {
  await openLifestyle(page, "Desk Posture Reset");
  await clickRow(page, "Buy ·");
  await adoptOpenLifestyle(page);
  await expect(getReminderRows(page, "Neck and shoulders")).toContainText(
    "Workout",
  );
});

test("Account lists a purchased lifestyle", async ({ homePage: page }) => {
  await openLifestyle(page, "Desk Posture Reset");
  await clickRow(page, "Buy ·");
  await clickButton(page, "Back");
  await openTab(page, "Account");
  await expect(getButton(page, "Desk Posture Reset")).toBeVisible();
});

test("Home mentions the trial on its last day", async ({ openPhone }) => {
  const page = await openPhone({
    seedApp: await launchAppWithPlan(),
    localTime: "2027-01-20T06:00",
  });
  await expect(getScreen(page)).toContainText("1 day left in your trial");
});

for (const purchaseOutcome of ["cancel", "fail"]) {
  test(`a purchase with the outcome "${purchaseOutcome}" reports that nothing changed`, async ({
    openPhone,
  }) => {
    const page = await openPhone({
      seedApp: await launchAppWithPlan(),
      devSettings: { purchaseOutcome },
      path: "/lifestyle/sample-2",
    });
    await clickRow(page, "Buy ·");
    await expect(page.getByRole("alert")).toContainText("Nothing has changed");
    await expect(getButton(page, "Adopt")).toBeHidden();
  });
}

test("a direct link to an editor opens the Paywall until the user subscribes", async ({
  openPhone,
}) => {
  const page = await openAfterTrial(openPhone, "/habit/hydration");
  await clickRow(page, "Monthly");
  await expect(getHeading(page, "You’re subscribed")).toBeVisible();
  await page.goto("/habit/hydration");
  await expect(getField(page, "Weight")).toBeVisible();
});

test("Restore brings back a subscription after a reinstall", async ({
  openPhone,
}) => {
  const page = await openAfterTrial(openPhone, "/paywall");
  await clickRow(page, "Annual");
  await clickButton(page, "Dev tools");
  await clickRow(page, "Forget purchases");
  await clickButton(getDialog(page), "Close");
  await expect(getScreen(page)).toContainText("Your trial has ended");
  await clickButton(page, "Restore");
  await expect(getScreen(page)).toContainText("Annual, until 22 January 2028");
});

test("a shared link opens the detail after the quiz", async ({ openPhone }) => {
  const page = await openPhone({ path: `${API_URL}/l/sample-1` });
  await page.getByRole("link", { name: "Open in Dotwell" }).click();
  await completeQuickStart(page);
  await expect(getHeading(page, "Deep Work Days")).toBeVisible();
});

test("Share gives the link", async ({ homePage: page }) => {
  await openLifestyle(page, "Deep Work Days");
  await clickButton(page, "Share");
  await expect(page.getByRole("status")).toContainText(`${API_URL}/l/sample-1`);
});

test("blocking a creator removes their routines from the Store", async ({
  homePage: page,
}) => {
  await openLifestyle(page, "Deep Work Days");
  await clickButton(page, "Block this creator");
  await clickButton(getDialog(page), "Block this creator");
  await expect(getScreen(page)).toContainText("Nothing matches");
});
