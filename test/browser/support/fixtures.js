import { test as baseTest, expect } from "@playwright/test";
import { launchAppWithPlan } from "../../helpers/testApp.js";
import { API_URL } from "./addresses.js";
import { createPhoneContext } from "./phoneContext.js";

/** Chromium itself logs each failed request: API errors, which the app handles, and the favicon while offline. */
function isBrowserNetworkLog(message) {
  const { url } = message.location();
  return url.startsWith(API_URL) || url.endsWith("/favicon.ico");
}

const waitForChunkPrefetch = (page) =>
  expect(page.locator("html")).toHaveAttribute("data-offline-ready");

export const test = baseTest.extend({
  /** `openPhone({ path, ...options })` opens the app on a new device. Console errors and warnings fail the test. */
  openPhone: async ({ browser }, provideFixture) => {
    const contexts = [];
    const consoleErrors = [];

    await provideFixture(async ({ path = "/", ...options } = {}) => {
      const context = await createPhoneContext(browser, options);
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => consoleErrors.push(error.stack));
      page.on("console", (message) => {
        const isErrorOrWarning = ["error", "warning"].includes(message.type());
        if (isErrorOrWarning && !isBrowserNetworkLog(message))
          consoleErrors.push(message.text());
      });
      await page.goto(path);
      return page;
    });

    for (const context of contexts) {
      await context.unrouteAll({ behavior: "ignoreErrors" });
      await context.close();
    }
    expect(consoleErrors).toEqual([]);
  },

  /** Home on the Quick Start plan, before the first reminder. */
  homePage: async ({ openPhone }, provideFixture) => {
    await provideFixture(
      await openPhone({ seedApp: await launchAppWithPlan() }),
    );
  },
});

export async function disconnectNetwork(page) {
  await waitForChunkPrefetch(page);
  await page.context().setOffline(true);
}

export const reconnectNetwork = (page) => page.context().setOffline(false);

export { expect };
