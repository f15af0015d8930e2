import { CATALOGUES } from "../../../src/i18n/catalogues.js";
import {
  createI18n,
  localeOf,
  preferredLanguage,
} from "../../../src/i18n/locale.js";

const i18n = createI18n(CATALOGUES);
const createLocale = (language, options) =>
  localeOf(i18n.getFixedT(language), { language, ...options });

test.each([
  [["de-DE", "fr-CA"], "fr"],
  [["ja-JP"], "en"],
])("device languages %j select %s", (languageTags, expectedLanguage) => {
  expect(preferredLanguage(languageTags)).toBe(expectedLanguage);
});

test.each([
  [true, /^00:30$/],
  [false, /^12:30\sAM$/],
])(
  "minute 1470 with uses24Hour %s matches %s",
  (uses24Hour, expectedPattern) => {
    expect(createLocale("en", { uses24Hour }).format.time(1470)).toMatch(
      expectedPattern,
    );
  },
);

test.each([
  [[1, 2, 3, 4, 5], "Mon – Fri"],
  [[0, 6], "Sat, Sun"],
  [[1, 2, 3, 5], "Mon, Tue, Wed, Fri"],
  [[0, 1, 2, 3, 4, 5, 6], "Every day"],
])("weekdays %j are formatted as %s", (weekdays, expectedText) => {
  expect(createLocale("en").format.weekdays(weekdays)).toBe(expectedText);
});

test.each([
  ["ar", "5k run!"],
  ["en", "جري!"],
])("in %s, embedding %s adds bidi isolation", (language, text) => {
  expect(createLocale(language).embed(text)).toBe(`\u2068${text}\u2069`);
});
