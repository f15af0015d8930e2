// Keeps the record of what was due in step with the calendar and the plan.
import { dequal } from "dequal/lite";
import { DOTS_A_YEAR } from "../constants/limits.js";
import { readDayLog, saveChanges } from "../storage/records.js";
import { planRecordsIn, todayIn } from "../storage/state.js";
import { dueEntryOf, refitDay } from "../utils/progress/dueList.js";
import { dayStateOf, talliesBetween } from "../utils/progress/tally.js";
import { answerKey, dueKey } from "../utils/records/keys.js";
import { highestStamp, weakStamp } from "../utils/records/stamps.js";
import { layOutDay } from "../utils/schedule/layout.js";
import { timetableOn } from "../utils/schedule/timetable.js";
import { addDays, laterOf, weekdayOf } from "../utils/time/dates.js";
import { wallPositionAt } from "../utils/time/zones.js";

const MIN_INACTIVE_DAYS_FOR_GREETING = 3;

/** Among phones that only sat idle, the one with the newer plan wins. */
export const idleStamp = (tx) =>
  weakStamp(highestStamp(planRecordsIn(tx.docs)));

/** A pause can be on record for a day whose due list is not. */
const mayBeUnseen = (tally) =>
  !tally || (tally[0] === 0 && dayStateOf(tally) === "paused");

/** The plan cannot have changed here while the app was closed, so it says what was due meanwhile. */
export async function recordUnseenDays(tx, moment) {
  const { plan, totals } = tx.state;
  const today = todayIn(tx.state, moment);
  const earliest = laterOf(plan.profile.firstDay, addDays(today, -DOTS_A_YEAR));
  const unseen = talliesBetween(totals, earliest, addDays(today, -1)).flatMap(
    (tally, index) => (mayBeUnseen(tally) ? addDays(earliest, index) : []),
  );
  const changes = [];
  for (const date of [...unseen, today]) {
    if ((await readDayLog(tx, date)).due) continue;
    const value = layOutDay(plan, weekdayOf(date)).slots.map((slot) =>
      dueEntryOf(slot),
    );
    changes.push({ key: dueKey(date), value, stamp: idleStamp(tx) });
  }
  await saveChanges(tx, changes, moment.now);
}

/** Without a `stamp`, the refit counts as the user's own doing. */
export async function refitToday(tx, plan, moment, stamp) {
  const today = todayIn({ ...tx.state, plan }, moment);
  const log = await readDayLog(tx, today);
  const { due, changedAnswers } = refitDay(
    log,
    timetableOn(plan, today, moment.timeZone).slots,
    moment.now,
  );
  const changes = changedAnswers.map(([slotId, value]) => ({
    key: answerKey(today, slotId),
    value,
    stamp,
  }));
  if (!dequal(due, log.due))
    changes.push({ key: dueKey(today), value: due, stamp });
  await saveChanges(tx, changes, moment.now);
}

/** Stores the last opened date and time zone, which the greeting and the scheduler read. */
async function recordAppOpen(tx, moment) {
  const today = todayIn(tx.state, moment);
  const { opened, timeZone, rungThrough } = await tx.read("local");

  if (opened?.date !== today) {
    const talliesSinceLastOpen = talliesBetween(
      tx.state.totals,
      addDays(opened?.date ?? today, 1),
      addDays(today, -1),
    );
    const inactiveDayCount = talliesSinceLastOpen.filter(
      (tally) => dayStateOf(tally) === "empty",
    ).length;
    await tx.assign("local", {
      opened: { date: today, at: moment.now },
      greetOn:
        inactiveDayCount >= MIN_INACTIVE_DAYS_FOR_GREETING ? today : null,
    });
  }

  if (timeZone !== moment.timeZone) {
    const wallTimeInPreviousZone = timeZone
      ? wallPositionAt({ now: moment.now, timeZone })
      : 0;
    await tx.assign("local", {
      timeZone: moment.timeZone,
      rungThrough: Math.max(rungThrough, wallTimeInPreviousZone),
    });
  }
}

/** Runs at launch, and whenever the day, the zone or a synced plan changes. */
export const openDay = ({ store, present }) =>
  store.transact(async (tx) => {
    if (!tx.state.plan) return;
    const moment = present();
    await recordUnseenDays(tx, moment);
    await refitToday(tx, tx.state.plan, moment, idleStamp(tx));
    await recordAppOpen(tx, moment);
  });

export const dismissGreeting = ({ store }) =>
  store.transact((tx) => tx.assign("local", { greetOn: null }));
