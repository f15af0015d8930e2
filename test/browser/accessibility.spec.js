import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "./support/fixtures.js";
import { openLifestyle } from "./support/flows.js";
import {
  SCALE_CAPS,
  enlargeText,
  findClippedTexts,
} from "./support/layoutChecks.js";
import {
  getButton,
  getDialog,
  getHeading,
  getReminderCheckbox,
} from "./support/locators.js";
import { visitAllScreens } from "./support/screenTour.js";

const NARROW_VIEWPORT = { width: 320, height: 640 };
const MAX_TAB_PRESSES = 80;

for (const language of ["en", "ar"]) {
  for (const colorScheme of ["light", "dark"]) {
    test(`no screen has an axe violation in ${language}, ${colorScheme}`, ({
      openPhone,
    }) =>
      visitAllScreens(
        openPhone,
        { language, colorScheme },
        async (page, screenName) => {
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .analyze();
          expect
            .soft(
              violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
              screenName,
            )
            .toEqual([]);
        },
      ));
  }
}

for (const language of ["fr", "es"]) {
  test(`no text is clipped at 320 px in ${language}`, ({ openPhone }) =>
    visitAllScreens(
      openPhone,
      { language, viewport: NARROW_VIEWPORT },
      async (page, screenName) => {
        expect
          .soft(await page.evaluate(findClippedTexts), screenName)
          .toEqual([]);
      },
    ));
}

for (const language of ["fr", "ar"]) {
  test(`no text is clipped at 200% text size in ${language}`, ({ openPhone }) =>
    visitAllScreens(
      openPhone,
      { language, viewport: NARROW_VIEWPORT, fontScale: 2 },
      async (page, screenName) => {
        await page.evaluate(enlargeText, SCALE_CAPS);
        expect
          .soft(await page.evaluate(findClippedTexts), screenName)
          .toEqual([]);
      },
    ));
}

async function activateByKeyboard(page, target, key = "Enter") {
  await target.waitFor();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await target.evaluate((element) => element === document.activeElement))
      break;
    await page.keyboard.press("Tab");
  }
  await expect(target).toBeFocused();
  await page.keyboard.press(key);
}

test("set-up, a tick and a tab change work by keyboard", async ({
  openPhone,
}) => {
  const page = await openPhone();
  await activateByKeyboard(page, getButton(page, "Continue offline"));
  await activateByKeyboard(page, getButton(page, "Quick Start"));
  await activateByKeyboard(
    page,
    getReminderCheckbox(page, "Screens off"),
    "Space",
  );
  await expect(getReminderCheckbox(page, "Screens off")).toBeChecked();
  await activateByKeyboard(page, page.getByRole("tab", { name: "Habits" }));
  await expect(getHeading(page, "Habits")).toBeVisible();
});

for (const openerName of ["Adopt", "Block this creator"]) {
  test(`the "${openerName}" dialog traps focus`, async ({ homePage: page }) => {
    await openLifestyle(page, "Deep Work Days");
    await activateByKeyboard(page, getButton(page, openerName));
    await getDialog(page).waitFor();
    for (let pressCount = 0; pressCount < 15; pressCount++) {
      await page.keyboard.press("Tab");
      await expect(
        getDialog(page).and(page.locator(":focus-within")),
      ).toBeVisible();
    }
  });

  test(`Escape closes the "${openerName}" dialog and returns focus`, async ({
    homePage: page,
  }) => {
    await openLifestyle(page, "Deep Work Days");
    await activateByKeyboard(page, getButton(page, openerName));
    await getDialog(page).waitFor();
    await page.keyboard.press("Escape");
    await expect(getButton(page, openerName)).toBeFocused();
  });
}
