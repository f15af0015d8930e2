import { openDay } from "../../actions/day.js";
import { startPlan } from "../../actions/plan.js";
import { putRecords } from "../../storage/records.js";
import { dueEntryOf } from "../../utils/progress/dueList.js";
import { dueKey } from "../../utils/records/keys.js";
import { layOutDay } from "../../utils/schedule/layout.js";
import {
  addDays,
  datesBetween,
  utcMidnight,
  weekdayOf,
} from "../../utils/time/dates.js";
import { MINUTE_MS } from "../../utils/time/minutes.js";
import { localDate } from "../../utils/time/zones.js";
import { buildAnswerRecord, buildPlan } from "./builders.js";
import { createRandom } from "./random.js";
import { launchTestApp } from "./testApp.js";

export const TEN_YEARS_IN_DAYS = 3652;

/** Answers every slot: 87% done and the rest skipped, each up to 10 minutes late. */
function createTypicalResponder(seed) {
  const random = createRandom(seed);
  return () => ({
    status: random.nextBoolean(0.87) ? "done" : "skipped",
    delayMs: random.nextInteger(0, 10 * MINUTE_MS),
  });
}

/** Builds one day's records in UTC. `chooseAnswer(slot, date)` returns { status, delayMs }, or null for no answer. */
export function buildDayRecords({
  plan,
  date,
  chooseAnswer,
  device = "device-a",
}) {
  const { slots } = layOutDay(plan, weekdayOf(date));
  const midnight = utcMidnight(date);
  const dueList = slots.map((slot) => dueEntryOf(slot));
  const records = [
    { key: dueKey(date), value: dueList, updatedAt: midnight, device },
  ];

  for (const slot of slots) {
    const answer = chooseAnswer(slot, date);
    if (!answer) continue;
    const { status, delayMs = 0 } = answer;
    const updatedAt = midnight + slot.minute * MINUTE_MS + delayMs;
    records.push(
      buildAnswerRecord({ date, slotId: slot.id, status, updatedAt, device }),
    );
  }
  return records;
}

/** Launches an app that has `dayCount` days of history before today, and whose trial starts today. */
export async function launchAppWithHistory({
  dayCount,
  plan,
  seed = 1,
  chooseAnswer = createTypicalResponder(seed),
  ...overrides
}) {
  const app = await launchTestApp(overrides);
  const today = localDate(app.present());
  const historyPlan = plan ?? buildPlan();
  const device = app.store.get().device.id;
  const records = datesBetween(
    addDays(today, -dayCount),
    addDays(today, -1),
  ).flatMap((date) =>
    buildDayRecords({ plan: historyPlan, date, chooseAnswer, device }),
  );

  await app.store.transact((transaction) => putRecords(transaction, records), {
    isAtomic: true,
  });
  await startPlan(app, plan);
  await openDay(app);
  return app;
}

/** Fourteen days on which only the 10:00 break was missed, which yields a tune-up. */
export const launchAppWithTuneUp = () =>
  launchAppWithHistory({
    dayCount: 14,
    chooseAnswer: ({ id }) =>
      id === "movement.break.1" ? null : { status: "done" },
  });
