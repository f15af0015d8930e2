import { router, useLocalSearchParams } from "expo-router";
import { useCallback, useEffect } from "react";
import {
  findLifestyle,
  needsPurchase,
  setCreatorBlocked,
  shareLifestyle,
} from "../actions/lifestyles.js";
import { isLocked } from "../actions/plan.js";
import { purchase } from "../actions/purchases.js";
import { REPORT_REASONS } from "../constants/options.js";
import { useApp, useSignal, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { priceText } from "../src/i18n/lifestyleText.js";
import {
  lifestyleEntitlement,
  lifestyleProductId,
} from "../utils/access/access.js";
import { findAdoption } from "../utils/plan/habits.js";
import { ask, confirm } from "./common/ask.js";
import { confirmAndRemoveLifestyle } from "./common/removeLifestyle.js";
import { confirmAndUpdateLifestyle } from "./common/updateLifestyle.js";
import { useExits } from "./common/useExits.js";
import { useLoaded } from "./common/useLoaded.js";
import { useProducts } from "./common/useProducts.js";
import { useTask } from "./common/useTask.js";
import { useAdoption } from "./useAdoption.js";

async function buy(app, lifestyle) {
  if (
    isLocked(app) &&
    !(await confirm(app, "buyWhileLocked", { kind: "main" }))
  )
    return;
  await purchase(app, lifestyleProductId(lifestyle));
}

async function report(app, { id }) {
  const { t } = app.locale();
  if (!app.session.isActive()) return router.navigate("/sign-in");
  const choices = REPORT_REASONS.map((value) => ({
    value,
    title: t(`moderation.reasons.${value}`),
    kind: "outline",
  }));
  const reason = await ask(app, {
    title: t("lifestyle.reportTitle"),
    body: t("lifestyle.reportBody"),
    choices,
  });
  if (!reason) return undefined;
  await app.api.report(id, reason);
  return app.toast.set({ message: t("lifestyle.reported") });
}

export function useLifestyle() {
  const app = useApp();
  const locale = useLocale();
  const exits = useExits();
  const { id } = useLocalSearchParams();
  const plan = useStored((state) => state.plan);
  const ownerId = useStored(({ docs }) => docs.sync.owner?.id);
  const receipt = lifestyleEntitlement(
    useSignal(app.entitlements),
    id,
  )?.receipt;
  const {
    data: lifestyle,
    error,
    reload,
  } = useLoaded(
    useCallback(() => findLifestyle(app, id, receipt), [app, id, receipt]),
  );
  const { products } = useProducts();
  const adoption = useAdoption(plan, lifestyle, exits.onHome);
  const [run, isBusy] = useTask();
  const needsQuiz = plan === null;

  useEffect(() => {
    if (needsQuiz) app.pendingLink.set(`/lifestyle/${encodeURIComponent(id)}`);
  }, [app, id, needsQuiz]);

  const basics = { t: locale.t, exits, needsQuiz, error, reload };
  if (needsQuiz || !lifestyle) return basics;

  const { creator, version, locked } = lifestyle;
  const copy = findAdoption(plan, id);
  const act = (job) => () => run(() => job(app, lifestyle));

  async function block() {
    if (!(await confirm(app, "block", { name: locale.embed(creator.name) })))
      return;
    await setCreatorBlocked(app, creator, true);
    exits.onBack();
  }

  return {
    ...basics,
    overview: {
      lifestyle,
      profile: plan.profile,
      price: receipt
        ? locale.t("store.bought")
        : priceText(lifestyle, products, locale),
    },
    isBlocked: plan.notes.blockedCreators.some(
      (blocked) => blocked.id === creator.id,
    ),
    isAdopted: Boolean(copy),
    isBusy,
    sheet: adoption.sheet,
    buy: needsPurchase(app, lifestyle) && act(buy),
    adopt: !locked && adoption.open,
    update:
      !locked &&
      copy?.version < version &&
      (() => run(() => confirmAndUpdateLifestyle(app, id))),
    remove: () => run(() => confirmAndRemoveLifestyle(app, id)),
    share: lifestyle.status === "published" && act(shareLifestyle),
    safety: creator.id !== null &&
      creator.id !== ownerId && { report: act(report), block: act(block) },
  };
}
