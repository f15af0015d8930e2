import { DateTime } from "luxon";
import { receiptFor } from "./receipts.js";

const LEDGER_KEY = "dotwell-dev/store-ledger";
const ENTITLEMENTS_KEY = "dotwell-dev/entitlements";

const PRICES = {
  monthly: 3.99,
  annual: 29.99,
  tier1: 1.99,
  tier2: 4.99,
  tier3: 9.99,
};
const TERMS = { monthly: { months: 1 }, annual: { years: 1 } };

/** A `Billing` whose ledger plays the app store's part, so that Restore has something to restore. */
export function createLocalBilling({ disk, clock, outcome }) {
  const read = async (key) => JSON.parse(await disk.getItem(key)) ?? [];
  const append = async (key, entitlement) =>
    disk.setItem(key, JSON.stringify([...(await read(key)), entitlement]));

  function entitlementFor(productId) {
    const receipt = receiptFor(productId);
    if (!(productId in TERMS))
      return {
        kind: "lifestyle",
        lifestyleId: productId.split(":")[1],
        expiresAt: null,
        receipt,
      };
    return {
      kind: productId,
      lifestyleId: null,
      expiresAt: DateTime.fromMillis(clock.now())
        .plus(TERMS[productId])
        .toMillis(),
      receipt,
    };
  }

  return {
    getProducts: async () =>
      Object.entries(PRICES).map(([id, amount]) => ({
        id,
        amount,
        currency: "USD",
      })),
    entitlements: () => read(ENTITLEMENTS_KEY),
    async purchase(productId) {
      if (outcome() === "cancel") return "cancelled";
      if (outcome() === "fail") throw new Error("Purchases are set to fail");
      await append(LEDGER_KEY, entitlementFor(productId));
      await append(ENTITLEMENTS_KEY, entitlementFor(productId));
      return "purchased";
    },
    restore: async () =>
      disk.setItem(ENTITLEMENTS_KEY, JSON.stringify(await read(LEDGER_KEY))),
    /** As a reinstall would. */
    forget: () => disk.removeItem(ENTITLEMENTS_KEY),
  };
}
