import { randomUUID } from "node:crypto";
import { answerReminder } from "../../actions/answers.js";
import { openDay } from "../../actions/day.js";
import { editSchedule, startPlan } from "../../actions/plan.js";
import { rebuildReminders } from "../../actions/reminders.js";
import { createApp } from "../../context/createApp.js";
import { launch } from "../../context/launch.js";
import { holdsRecords } from "../../storage/names.js";
import { readDayLog, recordsIn } from "../../storage/records.js";
import { todayIn } from "../../storage/state.js";
import { withProfile } from "../../utils/plan/edits.js";
import { dayStateOf, tallyOn } from "../../utils/progress/tally.js";
import { createFakeServices } from "../fakes/fakeServices.js";
import { createMemoryDisk } from "../fakes/memoryDisk.js";

/** Launches the app without React, on fakes. `overrides` replaces any service. Rejects if storage fails to open. */
export async function launchTestApp(overrides = {}) {
  const app = createApp({
    disk: createMemoryDisk(),
    makeId: randomUUID,
    ...createFakeServices(),
    ...overrides,
  });
  const launchError = await launch(app);
  if (launchError) throw launchError;
  return app;
}

/** Launches the app and completes the quiz with `plan`, or with Quick Start. */
export async function launchAppWithPlan({ plan, ...overrides } = {}) {
  const app = await launchTestApp(overrides);
  await startPlan(app, plan);
  await openDay(app);
  return app;
}

/** Simulates a process restart: only persisted data survives. */
export function relaunchApp({
  disk,
  clock,
  tokenStore,
  billing,
  apiUrl,
  fetch,
}) {
  const diskCopy = createMemoryDisk(disk.getEntries());
  return launchTestApp({
    disk: diskCopy,
    clock,
    tokenStore,
    billing,
    apiUrl,
    fetch,
  });
}

/** Sets the clock and runs the day change, as a return to the foreground does. */
export async function foregroundAppAt(app, localTime, timeZone) {
  app.clock.setLocalTime(localTime, timeZone);
  app.region.set(app.clock.region());
  await openDay(app);
}

export const getPlan = (app) => app.store.get().plan;

export const getToday = (app) => todayIn(app.store.get(), app.present());

export function getDaySummary(app, date = getToday(app)) {
  const tally = tallyOn(app.store.get().totals, date);
  const [dueCount, doneCount] = tally ?? [0, 0];
  return { dueCount, doneCount, state: dayStateOf(tally) };
}

export const editProfile = (app, fields) =>
  editSchedule(app, (plan) => withProfile(plan, fields));

export const answerSlot = (app, slotId, status = "done") =>
  answerReminder(app, { date: getToday(app), slotId }, status);

export const readLog = (app, date = getToday(app)) =>
  app.store.transact((transaction) => readDayLog(transaction, date));

export async function answerFirstSlots(app, slotCount) {
  const { due } = await readLog(app);
  for (const { id } of due.slice(0, slotCount)) await answerSlot(app, id);
}

export async function rebuildPendingReminders(app) {
  await rebuildReminders(app);
  return app.scheduler.pendingReminders;
}

/** Returns every stored record, sorted by key. */
export async function readAllRecords({ store }) {
  const allNames = await store.transact((transaction) => transaction.names());
  const names = allNames.filter(holdsRecords);
  const documents = await store.read(names);
  return names
    .flatMap((name, index) => recordsIn(name, documents[index]))
    .sort((first, second) => (first.key < second.key ? -1 : 1));
}
