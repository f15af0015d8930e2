import { synchronise } from "../../actions/account.js";
import { watchConnection } from "../../services/connectivity.js";
import { retryDelay } from "../../services/sync/retryDelay.js";
import { queueLength } from "../../storage/queue.js";
import { watch } from "../../utils/common/signal.js";
import { onBackground, onForeground } from "./appState.js";
import { createDebouncedJob } from "./debouncedJob.js";

const GATHER_EDITS_MS = 800;

export function keepInSync(app) {
  const { store, session, sync, isOnline, tokenStore } = app;
  let failures = 0;
  let wantsPull = false;

  const job = createDebouncedJob(app, async () => {
    if (!session.isActive() || !isOnline.get()) return;
    const pull = wantsPull || failures > 0;
    wantsPull = false;
    await synchronise(app, { pull });
    failures = sync.status.get().problem ? failures + 1 : 0;
    if (failures > 0) job.requestIn(retryDelay(failures, Math.random()));
  });

  function requestPull() {
    wantsPull = true;
    job.request();
  }

  function requestPush() {
    if (failures === 0 && queueLength(store.get().docs.queue) > 0)
      job.requestIn(GATHER_EDITS_MS);
  }

  // On iOS a token outlives an uninstall. A locked phone refuses, and the next launch tries again.
  if (!session.isActive()) tokenStore.clear().catch(() => {});
  requestPull();
  return [
    job.cancel,
    onForeground(requestPull),
    onBackground(job.flush),
    watchConnection(isOnline.set),
    isOnline.subscribe(requestPull),
    watch(store, ({ docs }) => [docs.queue], requestPush),
    watch(store, ({ docs }) => [docs.sync.session], requestPull),
  ];
}
