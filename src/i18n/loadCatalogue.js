export const CATALOGUE_LOADERS = {
  en: () => import("./en/index.js"),
  ar: () => import("./ar/index.js"),
  fr: () => import("./fr/index.js"),
  es: () => import("./es/index.js"),
};

export async function loadCatalogue(i18n, language) {
  if (i18n.hasResourceBundle(language, "translation")) return;
  const catalogue = await CATALOGUE_LOADERS[language]();
  i18n.addResourceBundle(language, "translation", { ...catalogue });
}
