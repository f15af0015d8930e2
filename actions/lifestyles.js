import { lifestyleEntitlement } from "../utils/access/access.js";
import { Refusal } from "../utils/common/refusal.js";
import { withAdoption, withoutAdoption } from "../utils/lifestyles/adoption.js";
import { withNotes } from "../utils/plan/edits.js";
import { editPlan, editSchedule } from "./plan.js";

/** Loaded late: in four languages they are as large as a good part of the app. */
export const loadTemplates = async () =>
  (await import("../constants/templates/index.js")).TEMPLATES;

export async function findLifestyle({ api }, id, receipt) {
  const template = (await loadTemplates()).find((each) => each.id === id);
  return template ?? api.lifestyle(id, receipt);
}

/** A creator does not buy their own. */
export const needsPurchase = (
  { store, entitlements },
  { id, priceTier, creator },
) =>
  priceTier !== null &&
  !lifestyleEntitlement(entitlements.get(), id) &&
  creator.id !== store.get().docs.sync.owner?.id;

export const adoptLifestyle = (app, lifestyle, choice) =>
  editSchedule(app, (plan) => {
    if (lifestyle.locked || needsPurchase(app, lifestyle))
      throw new Refusal("purchase_unconfirmed");
    return withAdoption(plan, lifestyle, choice, app.clock.now());
  });

/** Replaces the adopted copy of lifestyle `id` with its latest version. */
export async function updateLifestyle(app, id) {
  const receipt = lifestyleEntitlement(app.entitlements.get(), id)?.receipt;
  const lifestyle = await findLifestyle(app, id, receipt);
  await adoptLifestyle(app, lifestyle, { mode: "update" });
}

export const removeLifestyle = (app, id, options) =>
  editPlan(app, (plan) => withoutAdoption(plan, id, options));

export const setCreatorBlocked = (app, creator, isBlocked) =>
  editPlan(app, (plan) => {
    const others = plan.notes.blockedCreators.filter(
      ({ id }) => id !== creator.id,
    );
    return withNotes(plan, {
      blockedCreators: isBlocked ? [...others, creator] : others,
    });
  });

export async function shareLifestyle(
  { apiUrl, system, locale },
  { id, title },
) {
  if (!apiUrl) throw new Refusal("no_server");
  await system.shareLink({
    title: locale().text(title),
    url: `${apiUrl}/l/${id}`,
  });
}
