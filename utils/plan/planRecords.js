// Between the plan that rules work on and the records that are stored and synced.
import { dequal } from "dequal/lite";
import { DEFAULT_HABITS, DEFAULT_NOTES } from "../../constants/defaults.js";
import { unique } from "../common/collections.js";
import {
  NOTES_KEY,
  PROFILE_KEY,
  habitKey,
  kindOf,
  lifestyleKey,
} from "../records/keys.js";
import { inPlanOrder } from "./edits.js";

const keyedBy = (keyOf, values) =>
  Object.fromEntries(values.map((value) => [keyOf(value.id), value]));

const valuesOfPlan = (plan) => ({
  [PROFILE_KEY]: plan.profile,
  [NOTES_KEY]: plan.notes,
  ...keyedBy(habitKey, plan.habits),
  ...keyedBy(lifestyleKey, plan.lifestyles),
});

function planFromValues(values) {
  const entries = Object.entries({
    ...keyedBy(habitKey, DEFAULT_HABITS),
    ...values,
  });
  const living = (kind) =>
    entries
      .filter(([key, value]) => value && kindOf(key) === kind)
      .map(([, value]) => value);
  // An item edited on one phone stays gone when another phone removed its lifestyle.
  const hasHome = ({ sourceLifestyleId: id }) =>
    id === null || values[lifestyleKey(id)];
  return inPlanOrder({
    profile: values[PROFILE_KEY],
    notes: values[NOTES_KEY] ?? DEFAULT_NOTES,
    habits: living("habit").filter(hasHome),
    lifestyles: living("lifestyle"),
  });
}

/** Null until the records hold a profile. */
export function planFromRecords(records) {
  const values = Object.fromEntries(
    records.map(({ key, value }) => [key, value]),
  );
  return values[PROFILE_KEY] ? planFromValues(values) : null;
}

function differences(before, after) {
  return unique([...Object.keys(before), ...Object.keys(after)])
    .filter((key) => !dequal(before[key], after[key]))
    .map((key) => [key, after[key] ?? null]);
}

/** The changes that turn one plan into another. A null value deletes. */
export const changesBetween = (before, after) =>
  differences(before ? valuesOfPlan(before) : {}, valuesOfPlan(after)).map(
    ([key, value]) => ({ key, value }),
  );

/** Applies what a form changed to the current plan, which a sync may have altered while the form was open. */
export function replayEdit(opened, edited, current) {
  return planFromValues({
    ...valuesOfPlan(current),
    ...Object.fromEntries(
      differences(valuesOfPlan(opened), valuesOfPlan(edited)),
    ),
    [PROFILE_KEY]: {
      ...current.profile,
      ...Object.fromEntries(differences(opened.profile, edited.profile)),
    },
  });
}
