import { createInstance } from "i18next";
import { LANGUAGES } from "../../constants/options.js";
import { textIn } from "../../utils/lifestyles/content.js";
import { createFormat } from "./format.js";

const ARABIC_LETTER = /[\u0600-\u06ff]/;
const LATIN_LETTER = /[a-z]/i;

const languageOfTag = (tag) => tag.split("-")[0].toLowerCase();

export const preferredLanguage = (languageTags) =>
  languageTags
    .map(languageOfTag)
    .find((language) => LANGUAGES.includes(language)) ?? "en";

export function createI18n(catalogues = {}) {
  const i18n = createInstance();
  i18n.init({
    initAsync: false,
    fallbackLng: false,
    resources: Object.fromEntries(
      Object.entries(catalogues).map(([language, translation]) => [
        language,
        { translation },
      ]),
    ),
    // React and the share page escape what they show.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** All that is needed to put something into words. */
export function localeOf(
  t,
  {
    language,
    unitSystem = "metric",
    uses24Hour = true,
    firstWeekday = 1,
    languageTags = [],
  },
) {
  const isRtl = language === "ar";
  const tag =
    languageTags.find((each) => languageOfTag(each) === language) ?? language;
  return {
    t,
    language,
    isRtl,
    direction: isRtl ? "rtl" : "ltr",
    firstWeekday,
    uses24Hour,
    format: createFormat(t, {
      tag,
      deviceTag: languageTags[0] ?? tag,
      unitSystem,
      uses24Hour,
      firstWeekday,
    }),
    text: (text) => textIn(text, language),
    /** For a user's text inside a sentence: isolates it if it runs the other way. */
    embed(text) {
      const plain = textIn(text, language);
      return (isRtl ? LATIN_LETTER : ARABIC_LETTER).test(plain)
        ? `\u2068${plain}\u2069`
        : plain;
    },
  };
}
