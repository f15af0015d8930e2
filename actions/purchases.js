import { Refusal } from "../utils/common/refusal.js";

export const loadEntitlements = async ({ billing, entitlements }) =>
  entitlements.set(await billing.entitlements());

async function throughStore(app, work) {
  try {
    const outcome = await work();
    await loadEntitlements(app);
    return outcome;
  } catch (cause) {
    throw cause instanceof Refusal
      ? cause
      : new Refusal("purchase_failed", {}, { cause });
  }
}

export async function purchase(app, productId) {
  const outcome = await throughStore(app, () =>
    app.billing.purchase(productId),
  );
  if (outcome === "cancelled") throw new Refusal("purchase_cancelled");
}

/** Says whether there was anything still valid to restore. */
export async function restorePurchases(app) {
  await throughStore(app, () => app.billing.restore());
  return app.entitlements
    .get()
    .some(({ expiresAt }) => expiresAt === null || expiresAt > app.clock.now());
}
