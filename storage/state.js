// What screens read: the documents in memory, and the plan and totals derived from them.
import { planFromRecords } from "../utils/plan/planRecords.js";
import { dayLogOf } from "../utils/progress/dayLog.js";
import { todayOf } from "../utils/schedule/today.js";
import { isDraftDoc, isPlanDoc, isTotalsDoc, monthDoc } from "./names.js";

const docsOfKind = (docs, isKind) =>
  Object.keys(docs)
    .filter(isKind)
    .map((name) => docs[name]);

export const planRecordsIn = (docs) =>
  docsOfKind(docs, isPlanDoc).flatMap(Object.values);

/** The plan and the totals keep their identity unless one of their documents changed. */
export function withDocs(state, docs) {
  const isUnchanged = (isKind) =>
    Object.keys(docs).every(
      (name) => !isKind(name) || docs[name] === state.docs[name],
    );
  return {
    ...state,
    docs,
    plan: isUnchanged(isPlanDoc)
      ? state.plan
      : planFromRecords(planRecordsIn(docs)),
    totals: isUnchanged(isTotalsDoc)
      ? state.totals
      : Object.assign({}, ...docsOfKind(docs, isTotalsDoc)),
  };
}

export const emptyState = (device) => ({
  device,
  docs: {},
  plan: null,
  totals: {},
});

export const todayIn = ({ plan, docs }, moment) =>
  todayOf(plan.profile, moment, docs.local.opened);

/** Empty unless the date's month is in memory. */
export const dayLogIn = ({ docs }, date) =>
  dayLogOf(docs[monthDoc(date)]?.[date]);

/** The drafts that have been read, the latest first. */
export const draftsIn = (docs) =>
  docsOfKind(docs, isDraftDoc).sort(
    (first, second) => second.editedAt - first.editedAt,
  );
