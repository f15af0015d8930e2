import { loadEntitlements } from "../actions/purchases.js";
import { loadCatalogue } from "../src/i18n/loadCatalogue.js";
import { preferredLanguage } from "../src/i18n/locale.js";

/** A choice made on this phone beats the account's, which beats the system's. */
export const languageIn = ({ device, plan }, region) =>
  device.language ??
  plan?.profile.language ??
  preferredLanguage(region.languageTags);

export async function speakLanguage({ store, region, i18n }) {
  const wanted = () => languageIn(store.get(), region.get());
  const language = wanted();
  await loadCatalogue(i18n, language);
  if (language === wanted()) await i18n.changeLanguage(language);
}

/** Gets the app ready to draw. Gives the storage fault that keeps it from opening, or null. */
export async function launch(app) {
  const entitlements = loadEntitlements(app).catch(app.report);
  const fault = await app.store.open().then(
    () => null,
    (error) => error,
  );
  await Promise.all([speakLanguage(app), entitlements]);
  return fault;
}
