import { loadTemplates } from "../actions/lifestyles.js";
import { loadSheet } from "../components/ui/loadSheet.js";
import { CATALOGUE_LOADERS } from "../src/i18n/loadCatalogue.js";

const PREFETCH_DELAY_MS = 200;

async function prefetchChunks() {
  await Promise.allSettled([
    loadTemplates(),
    loadSheet(),
    import("../src/i18n/historyCsv.js"),
    ...Object.values(CATALOGUE_LOADERS).map((loadCatalogue) => loadCatalogue()),
  ]);
  document.documentElement.dataset.offlineReady = "true";
}

/** A phone has every lazy module in its bundle. A browser must fetch them before it goes offline. */
export function scheduleChunkPrefetch() {
  requestAnimationFrame(() => setTimeout(prefetchChunks, PREFETCH_DELAY_MS));
}
