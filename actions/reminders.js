import { pendingDates, pendingReminders } from "../notifications/pending.js";
import { labelsIn } from "../notifications/reminderScheduler.js";
import { readDayLogs } from "../storage/records.js";
import { todayIn } from "../storage/state.js";
import { nextPause } from "../utils/progress/pauses.js";
import { answerReminder } from "./answers.js";

const TEST_DELAY_MS = 3000;
const STATUS_BY_ACTION = { done: "done", snooze: "snoozed", skip: "skipped" };

export async function rebuildReminders({
  store,
  scheduler,
  present,
  locale,
  testReminderAt,
}) {
  const reminders = await store.transact(async (tx) => {
    const { plan, totals, docs } = tx.state;
    if (!plan) return null;
    const moment = present();
    const today = todayIn(tx.state, moment);
    const logs = await readDayLogs(tx, pendingDates(today));
    const situation = {
      ...docs.local,
      plan,
      logs,
      pause: nextPause(totals, today),
      testAt: testReminderAt.get(),
    };
    return pendingReminders(situation, moment, locale());
  });
  await (reminders
    ? scheduler.schedule(reminders, labelsIn(locale()))
    : scheduler.cancelAll());
}

export const checkPermission = async ({ scheduler, permission }) =>
  permission.set(await scheduler.permissionStatus());

export const askPermission = async ({ scheduler, permission, locale }) =>
  permission.set(await scheduler.requestPermission(labelsIn(locale())));

/** Once the system will no longer ask, only its settings can allow notifications. */
export const allowNotifications = (app) =>
  app.permission.get() === "undetermined"
    ? askPermission(app)
    : app.system.openSettings();

export const sendTestReminder = ({ testReminderAt, clock }) =>
  testReminderAt.set(clock.now() + TEST_DELAY_MS);

/** Applies a notification's button, unless its day is over or its reminder gone. Says whether it did. */
export async function respondToReminder(app, { action, slot }) {
  const state = app.store.get();
  if (
    !(action in STATUS_BY_ACTION) ||
    !state.plan ||
    slot?.date !== todayIn(state, app.present())
  )
    return false;
  try {
    await answerReminder(app, slot, STATUS_BY_ACTION[action]);
    return true;
  } catch (refusal) {
    if (refusal.code === "reminder_gone") return false;
    throw refusal;
  }
}
