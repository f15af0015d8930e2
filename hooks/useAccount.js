import { deleteAccount, signOut, syncNow } from "../actions/account.js";
import { useApp, useSignal, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import {
  accessText,
  momentText,
  refusalText,
  waitingText,
} from "../src/i18n/accountText.js";
import { queueLength } from "../storage/queue.js";
import { Refusal } from "../utils/common/refusal.js";
import { ask, confirm } from "./common/ask.js";
import { goTo } from "./common/navigation.js";
import { useAccess } from "./common/useAccess.js";
import { useTask } from "./common/useTask.js";
import { useToday } from "./common/useToday.js";
import { useBoughtLifestyles } from "./useBoughtLifestyles.js";

function useSyncStatus() {
  const app = useApp();
  const locale = useLocale();
  const { plan, moment } = useToday();
  const { syncedAt, download, refused } = useStored(({ docs }) => docs.sync);
  const queue = useStored(({ docs }) => docs.queue);
  const { isRunning, problem } = useSignal(app.sync.status);
  return {
    isRunning,
    problem: useSignal(app.isOnline) ? problem : new Refusal("offline"),
    lastSynced: syncedAt
      ? momentText(syncedAt, moment, locale)
      : locale.t("account.never"),
    waiting: waitingText(queue, locale),
    downloadShare: download && download.received / download.total,
    refusals: refused.map((each) => refusalText(each, plan, locale)),
    onSync: () => syncNow(app).catch(app.report),
  };
}

export function useAccount() {
  const app = useApp();
  const locale = useLocale();
  const { t } = locale;
  const { owner, session } = useStored(({ docs }) => docs.sync);
  const [run] = useTask();

  async function confirmAndSignOut() {
    const hasUnsent =
      queueLength(app.store.get().docs.queue) > 0 ||
      app.store.get().docs.sync.refused.length > 0;
    const options = await ask(app, {
      title: t("account.leaving.title"),
      body: hasUnsent
        ? `${t("account.leaving.unsent")}\n\n${t("account.leaving.body")}`
        : t("account.leaving.body"),
      choices: [
        { title: t("account.leaving.keep"), value: { keepData: true } },
        {
          title: t("account.leaving.remove"),
          value: { keepData: false },
          kind: "danger",
        },
      ],
    });
    if (options) await signOut(app, options);
  }

  return {
    t,
    user: session === "active" ? owner : null,
    hasExpired: session === "expired",
    access: accessText(useAccess(), app.present(), locale),
    syncStatus: useSyncStatus(),
    boughtLifestyles: useBoughtLifestyles(),
    signOut: () => run(confirmAndSignOut),
    deleteAccount: () =>
      run(
        async () => (await confirm(app, "deleteAccount")) && deleteAccount(app),
      ),
    openSignIn: goTo("/sign-in"),
    openPaywall: goTo("/paywall"),
    openStudio: goTo("/studio"),
    openModeration: goTo("/moderation"),
  };
}
