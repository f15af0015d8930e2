import { BEFORE_WAKE, TIME_ZONE, parseLocalTime } from "../../helpers/time.js";
import { APP_URL } from "./addresses.js";

const PHONE_VIEWPORT = { width: 390, height: 844 };
const MAX_SEED_ATTEMPTS = 3;

/** Creates a context whose localStorage holds `entries`, a list of [key, value]. */
export async function createSeededContext(browser, entries, contextOptions) {
  const localStorage = entries.map(([name, value]) => ({ name, value }));
  const storageState = {
    cookies: [],
    origins: [{ origin: contextOptions.baseURL, localStorage }],
  };

  // Chromium occasionally drops the last writes of a large storageState.
  for (let attempt = 0; attempt < MAX_SEED_ATTEMPTS; attempt++) {
    const context = await browser.newContext({
      viewport: PHONE_VIEWPORT,
      storageState,
      ...contextOptions,
    });
    const { origins } = await context.storageState();
    if (
      origins.flatMap((origin) => origin.localStorage).length === entries.length
    )
      return context;
    await context.close();
  }
  throw new Error(
    `Failed to seed ${entries.length} localStorage entries in ${MAX_SEED_ATTEMPTS} attempts`,
  );
}

/** react-native-web has no setting for `fontScale`, so its constant is replaced in the served bundle. */
const overrideFontScale = (context, fontScale) =>
  context.route("**/*.js", async (route) => {
    const response = await route.fetch();
    const script = await response.text();
    await route.fulfill({
      response,
      body: script.replaceAll("fontScale:1", `fontScale:${fontScale}`),
    });
  });

/**
 * Creates a browser context whose app clock starts at `localTime`. `seedApp` is a test app whose
 * storage and token are copied in. `devSettings` presets the dev tools.
 */
export async function createPhoneContext(
  browser,
  {
    seedApp,
    localTime = BEFORE_WAKE,
    devSettings,
    fontScale,
    baseURL = APP_URL,
    ...contextOptions
  } = {},
) {
  const initialDevSettings = {
    clockOffsetMs: parseLocalTime(localTime) - Date.now(),
    permission: seedApp ? "granted" : "undetermined",
    ...devSettings,
  };
  const entries = [["dotwell-dev/knobs", JSON.stringify(initialDevSettings)]];
  if (seedApp) entries.push(...seedApp.disk.getEntries());
  const token = await seedApp?.tokenStore.get();
  if (token) entries.push(["dotwell-dev/token", token]);

  const context = await createSeededContext(browser, entries, {
    baseURL,
    locale: "en-GB",
    timezoneId: TIME_ZONE,
    ...contextOptions,
  });
  if (fontScale) await overrideFontScale(context, fontScale);
  return context;
}
