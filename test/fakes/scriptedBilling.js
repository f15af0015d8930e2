/**
 * A `Billing` that follows a script. `outcome` is "purchased", "cancelled" or "failed".
 * A successful purchase or a restore grants `grantedEntitlements`.
 */
export function createScriptedBilling({
  outcome = "purchased",
  grantedEntitlements = [],
} = {}) {
  let activeEntitlements = [];

  return {
    getProducts: async () => [
      { id: "monthly", amount: 4, currency: "EUR" },
      { id: "annual", amount: 30, currency: "EUR" },
    ],
    async purchase(productId) {
      if (outcome === "failed")
        throw new Error(`Scripted purchase failure for ${productId}`);
      if (outcome === "purchased") activeEntitlements = grantedEntitlements;
      return outcome;
    },
    async restore() {
      activeEntitlements = grantedEntitlements;
    },
    entitlements: async () => activeEntitlements,
  };
}
