// Hermes has no plural rules of its own.
import "intl-pluralrules";

const LOADERS = {
  en: () => import("./en/index.js"),
  ar: () => import("./ar/index.js"),
  fr: () => import("./fr/index.js"),
  es: () => import("./es/index.js"),
};

export async function loadCatalogue(i18n, language) {
  if (i18n.hasResourceBundle(language, "translation")) return;
  i18n.addResourceBundle(language, "translation", {
    ...(await LOADERS[language]()),
  });
}
