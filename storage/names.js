// A document's name is its kind, and for some kinds "/" and an id.
import { lifestyleIdIn } from "../utils/plan/habits.js";
import { idOfKey, isHistoryKey, kindOf } from "../utils/records/keys.js";
import { monthOf, yearOf } from "../utils/time/dates.js";

export const monthDoc = (dateOrMonth) => `month/${monthOf(dateOrMonth)}`;
export const totalsDoc = (dateOrMonth) => `totals/${yearOf(dateOrMonth)}`;
export const draftDoc = (id) => `draft/${id}`;

export const docKind = (name) => name.split("/")[0];
export const docId = (name) => name.split("/")[1];

export const isMonthDoc = (name) => docKind(name) === "month";
export const isDraftDoc = (name) => docKind(name) === "draft";
export const isTotalsDoc = (name) => docKind(name) === "totals";
export const isPlanDoc = (name) =>
  name === "plan" || docKind(name) === "lifestyle";
export const holdsRecords = (name) => isPlanDoc(name) || isMonthDoc(name);

export function docOfKey(key) {
  if (isHistoryKey(key)) return monthDoc(key);
  const lifestyleId = kindOf(key) === "habit" && lifestyleIdIn(idOfKey(key));
  return lifestyleId ? `lifestyle/${lifestyleId}` : "plan";
}
