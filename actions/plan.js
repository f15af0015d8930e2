import { DEFAULT_PLAN } from "../constants/defaults.js";
import { MAX_SLOTS_A_DAY } from "../constants/limits.js";
import { saveChanges } from "../storage/records.js";
import { accessOf } from "../utils/access/access.js";
import { Refusal } from "../utils/common/refusal.js";
import { withProfile } from "../utils/plan/edits.js";
import { changesBetween, replayEdit } from "../utils/plan/planRecords.js";
import { firstDateIn } from "../utils/progress/tally.js";
import { busiestDayCount } from "../utils/schedule/layout.js";
import { firstDayOf } from "../utils/schedule/today.js";
import { localDate } from "../utils/time/zones.js";
import { idleStamp, recordUnseenDays, refitToday } from "./day.js";

const UNTOUCHED_STAMP = 1;

export const isLocked = ({ store, entitlements, present }) =>
  accessOf(store.get().plan.profile, entitlements.get(), present()).isLocked;

function assertSlotLimit(before, after) {
  const count = busiestDayCount(after);
  if (count > MAX_SLOTS_A_DAY && count > busiestDayCount(before)) {
    throw new Refusal("too_many_slots", { total: count, max: MAX_SLOTS_A_DAY });
  }
}

/** Ends the quiz. What is left at its default is stamped so that it never beats an account's settings. */
export const startPlan = (
  { store, present, locale },
  answered = DEFAULT_PLAN,
) =>
  store.transact(async (tx) => {
    if (tx.state.plan) return;
    const moment = present();
    const starts = {
      language: locale().language,
      // History can be there already, when a damaged plan was set aside.
      firstDay: firstDateIn(tx.state.totals) ?? firstDayOf(answered, moment),
      trialStart: localDate(moment),
    };
    const plan = withProfile(answered, starts);
    const touched = changesBetween(DEFAULT_PLAN, answered).map(
      ({ key }) => key,
    );
    const changes = changesBetween(null, plan).map((change) =>
      touched.includes(change.key)
        ? change
        : { ...change, stamp: UNTOUCHED_STAMP },
    );
    await saveChanges(tx, changes, moment.now);
    await refitToday(tx, plan, moment, idleStamp(tx));
  });

/** Days up to now are first recorded under the old plan, so that the new one cannot change them. */
export async function replacePlan(tx, plan, moment) {
  if (tx.state.plan) await recordUnseenDays(tx, moment);
  await saveChanges(tx, changesBetween(tx.state.plan, plan), moment.now);
  await refitToday(tx, plan, moment);
}

/** For edits that stay free after the trial. */
export const editPlan = ({ store, present }, edit) =>
  store.transact((tx) => replacePlan(tx, edit(tx.state.plan), present()));

/** For edits that need the trial or a subscription. */
export const editSchedule = (app, edit) =>
  editPlan(app, (plan) => {
    if (isLocked(app)) throw new Refusal("locked");
    const edited = edit(plan);
    assertSlotLimit(plan, edited);
    return edited;
  });

export const saveScheduleForm = (app, opened, edited) =>
  editSchedule(app, (plan) => replayEdit(opened, edited, plan));
