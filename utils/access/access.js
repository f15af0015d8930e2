import { TRIAL_DAYS } from "../../constants/limits.js";
import { SUBSCRIPTIONS } from "../../constants/options.js";
import { daysBetween } from "../time/dates.js";
import { localDate } from "../time/zones.js";

/** The one decision on who may change the schedule. */
export function accessOf({ trialStart }, entitlements, moment) {
  const daysUsed = Math.max(0, daysBetween(trialStart, localDate(moment)));
  const trialDaysLeft = Math.max(0, TRIAL_DAYS - daysUsed);
  const subscription = entitlements.find(
    ({ kind, expiresAt }) =>
      SUBSCRIPTIONS.includes(kind) && expiresAt > moment.now,
  );
  return {
    trialDaysLeft,
    subscription: subscription ?? null,
    isLocked: trialDaysLeft === 0 && !subscription,
  };
}

/** A subscription unlocks no paid lifestyle. */
export const lifestyleEntitlement = (entitlements, id) =>
  entitlements.find(
    ({ kind, lifestyleId }) => kind === "lifestyle" && lifestyleId === id,
  );

export const lifestyleProductId = ({ id, priceTier }) => `${priceTier}:${id}`;
