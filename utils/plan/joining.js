// What becomes of two plans when a phone's data first meets an account's.
import { dequal } from "dequal/lite";
import { DEFAULT_PLAN } from "../../constants/defaults.js";
import { earliestStarts } from "../records/merge.js";
import { findAdoption, findHabit } from "./habits.js";

function scheduleOf({ profile, habits }) {
  const { firstDay, trialStart, language, unitSystem, ...settings } = profile;
  return { settings, habits };
}

const isSameSchedule = (first, second) =>
  dequal(scheduleOf(first), scheduleOf(second));

/** "account" or "phone" when one side has nothing to lose, and null when the user must choose. */
export function obviousChoice(phone, account) {
  if (isSameSchedule(phone, DEFAULT_PLAN) || isSameSchedule(phone, account))
    return "account";
  return isSameSchedule(account, DEFAULT_PLAN) ? "phone" : null;
}

/** Habits that only the other side had are kept, switched off. */
export const joinPlans = (chosen, other) => ({
  ...chosen,
  profile: {
    ...chosen.profile,
    ...earliestStarts(chosen.profile, other.profile),
  },
  habits: [
    ...chosen.habits,
    ...other.habits
      .filter(({ id }) => !findHabit(chosen, id))
      .map((habit) => ({ ...habit, enabled: false })),
  ],
  lifestyles: [
    ...chosen.lifestyles,
    ...other.lifestyles.filter(({ id }) => !findAdoption(chosen, id)),
  ],
});
