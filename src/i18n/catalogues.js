// Every language at once, for the server and the tests. The app uses `loadCatalogue`.
import * as ar from "./ar/index.js";
import * as en from "./en/index.js";
import * as es from "./es/index.js";
import * as fr from "./fr/index.js";

export const CATALOGUES = {
  en: { ...en },
  ar: { ...ar },
  fr: { ...fr },
  es: { ...es },
};
