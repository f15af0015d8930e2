import { HIGH_WATER_TARGET_ML } from "../../constants/limits.js";
import { times } from "../common/collections.js";
import { findHabit } from "../plan/habits.js";

const ML_PER_KG = 33;
const MALE_EXTRA_ML = 300;
const ACTIVITY_EXTRA_ML = { low: 0, moderate: 350, high: 700 };
const ROUND_TO_ML = 50;

export function suggestedWaterMl({ weightKg, sex, activity }) {
  const ml =
    weightKg * ML_PER_KG +
    (sex === "male" ? MALE_EXTRA_ML : 0) +
    ACTIVITY_EXTRA_ML[activity];
  return Math.round(ml / ROUND_TO_ML) * ROUND_TO_ML;
}

export const waterTargetMl = (plan) =>
  findHabit(plan, "hydration").params.ownTargetMl ??
  suggestedWaterMl(plan.profile);

/** A full bottle for each refill, and the remainder for the last. */
export function refillAmounts(plan) {
  const targetMl = waterTargetMl(plan);
  const { bottleMl } = plan.profile;
  return times(Math.ceil(targetMl / bottleMl), (index) =>
    Math.min(bottleMl, targetMl - index * bottleMl),
  );
}

export const isNewHighTarget = (saved, edited) =>
  waterTargetMl(edited) > HIGH_WATER_TARGET_ML &&
  waterTargetMl(edited) !== waterTargetMl(saved);
