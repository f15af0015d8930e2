import { CATALOGUES } from "../src/i18n/catalogues.js";
import { createI18n, localeOf } from "../src/i18n/locale.js";

const i18n = createI18n(CATALOGUES);

export const LOCALES = Object.fromEntries(
  Object.keys(CATALOGUES).map((language) => [
    language,
    localeOf(i18n.getFixedT(language), { language }),
  ]),
);
