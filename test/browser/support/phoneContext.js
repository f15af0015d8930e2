import { BEFORE_WAKE, TIME_ZONE, parseLocalTime } from "../../helpers/time.js";
import { APP_URL } from "./addresses.js";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const buildStorageState = (origin, entries) => ({
  cookies: [],
  origins: [
    { origin, localStorage: entries.map(([name, value]) => ({ name, value })) },
  ],
});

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

  const context = await browser.newContext({
    baseURL,
    viewport: PHONE_VIEWPORT,
    locale: "en-GB",
    timezoneId: TIME_ZONE,
    storageState: buildStorageState(baseURL, entries),
    ...contextOptions,
  });
  if (fontScale) await overrideFontScale(context, fontScale);
  return context;
}
