import { createApi } from "../services/api.js";
import { NO_BILLING } from "../services/billing.js";
import { createSession } from "../services/session.js";
import { createSync } from "../services/sync/index.js";
import { createI18n, localeOf } from "../src/i18n/locale.js";
import { createStore } from "../storage/store.js";
import { createSignal } from "../utils/common/signal.js";

/** What every action is handed: the entry's services, the store, and what lives only in memory. */
export function createApp({ billing = NO_BILLING, ...services }) {
  const { apiUrl, clock, disk, fetch, makeId, tokenStore } = services;
  const store = createStore({ disk, makeId, now: clock.now });
  const session = createSession({ store, tokenStore });
  const api = createApi({ apiUrl, fetch, session });
  const i18n = createI18n();
  const region = createSignal(clock.region());
  const toast = createSignal(null);
  const present = () => ({ now: clock.now(), timeZone: region.get().timeZone });

  return {
    ...services,
    billing,
    store,
    session,
    api,
    sync: createSync({ store, api, session, clock }),
    i18n,
    region,
    present,
    locale: () =>
      localeOf(i18n.t, {
        ...region.get(),
        language: i18n.language,
        unitSystem: store.get().plan?.profile.unitSystem,
      }),
    /** The present, renewed each minute, for screens to draw by. */
    minute: createSignal(present()),
    permission: createSignal(null),
    entitlements: createSignal([]),
    isOnline: createSignal(true),
    testReminderAt: createSignal(0),
    tuneUp: createSignal(null),
    /** Step countdowns by "<date>/<slot id>", which keep running after their screen closes. */
    countdowns: createSignal({}),
    /** A shared link that waits for the quiz to end. */
    pendingLink: createSignal(null),
    question: createSignal(null),
    toast,
    report: (error) => toast.set({ error }),
  };
}
