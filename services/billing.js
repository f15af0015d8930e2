/**
 * What the app needs from an app store. A release that hands none in sells and grants nothing.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Product[]>} getProducts "monthly", "annual" and each price tier.
 * @property {(productId: string) => Promise<"purchased" | "cancelled">} purchase
 *   A lifestyle's product is "<tier>:<lifestyle id>". A failure rejects and changes nothing.
 * @property {() => Promise<void>} restore
 * @property {() => Promise<Entitlement[]>} entitlements Works offline.
 *
 * @typedef {{ id: string, amount: number, currency: string }} Product
 *
 * @typedef {object} Entitlement
 * @property {"monthly" | "annual" | "lifestyle"} kind
 * @property {string | null} lifestyleId
 * @property {number | null} expiresAt
 * @property {string} receipt What the server's receipt check is given.
 */
import { Refusal } from "../utils/common/refusal.js";

async function unavailable() {
  throw new Refusal("purchases_unavailable");
}

/** @type {Billing} */
export const NO_BILLING = {
  getProducts: async () => [],
  purchase: unavailable,
  restore: unavailable,
  entitlements: async () => [],
};
