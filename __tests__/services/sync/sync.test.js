import Database from "better-sqlite3";
import { syncNow } from "../../../actions/account.js";
import { editSchedule } from "../../../actions/plan.js";
import { MAX_ACCOUNT_BYTES } from "../../../server/sync/writer.js";
import {
  getBackendServices,
  signInApp,
  syncApp,
} from "../../../test/helpers/accounts.js";
import { buildItem, buildPlan } from "../../../test/helpers/builders.js";
import {
  answerFirstSlots,
  answerSlot,
  editProfile,
  foregroundAppAt,
  getDaySummary,
  getPlan,
  launchAppWithPlan,
  launchTestApp,
} from "../../../test/helpers/testApp.js";
import { startTestServer } from "../../../test/helpers/testServer.js";
import { withParams, withoutHabit } from "../../../utils/plan/edits.js";
import { findHabit } from "../../../utils/plan/habits.js";
import { HOUR_MS } from "../../../utils/time/minutes.js";

let server;
let firstDevice;
let secondDevice;

beforeEach(async () => {
  server = await startTestServer();
  // Resolves `server` for each request, so that a test can replace it.
  const services = {
    apiUrl: "server:",
    fetch: (url, request) =>
      fetch(url.replace("server:", server.apiUrl), request),
  };
  firstDevice = await launchAppWithPlan({
    ...services,
    plan: buildPlan({ items: [buildItem()] }),
  });
  secondDevice = await launchTestApp(services);
  await signInApp(firstDevice, server);
  await signInApp(secondDevice, server);
});
afterEach(() => server.close());

async function syncBothDevices() {
  for (const device of [firstDevice, secondDevice, firstDevice])
    await syncApp(device);
}

test("the queue holds one entry for each record", async () => {
  await editProfile(firstDevice, { tone: "firm" });
  await editProfile(firstDevice, { tone: "gentle" });
  expect(firstDevice.store.get().docs.queue.keys).toEqual(["profile"]);
});

test("the later edit wins", async () => {
  secondDevice.clock.advanceTime(1000);
  await editProfile(secondDevice, { tone: "gentle" });
  await editProfile(firstDevice, { tone: "firm" });
  await syncBothDevices();
  expect(getPlan(firstDevice).profile.tone).toBe("gentle");
});

test("an edit on a device with a slow clock beats the value that it replaced", async () => {
  firstDevice.clock.advanceTime(60_000);
  await editProfile(firstDevice, { tone: "firm" });
  await syncBothDevices();
  await editProfile(secondDevice, { tone: "gentle" });
  await syncBothDevices();
  expect(getPlan(firstDevice).profile.tone).toBe("gentle");
});

test("a deletion reaches the other device", async () => {
  await editSchedule(firstDevice, (plan) => withoutHabit(plan, "stretch"));
  await syncBothDevices();
  expect(findHabit(getPlan(secondDevice), "stretch")).toBeUndefined();
});

test("a later snooze does not erase a Done from the other device", async () => {
  await answerSlot(firstDevice, "sleep.wake.1");
  secondDevice.clock.advanceTime(HOUR_MS);
  await answerSlot(secondDevice, "sleep.wake.1", "snoozed");
  await syncBothDevices();
  expect(getDaySummary(secondDevice).doneCount).toBe(1);
});

test("an idle device does not override the due list of the device in use", async () => {
  await foregroundAppAt(firstDevice, "2027-01-08T06:00");
  await editSchedule(firstDevice, (plan) =>
    withParams(plan, "screen", { checkIns: 1 }),
  );
  await answerFirstSlots(firstDevice, 16);
  server.clock.setLocalTime("2027-01-09T06:00");
  await foregroundAppAt(secondDevice, "2027-01-09T06:00");
  await syncBothDevices();
  expect(getDaySummary(secondDevice, "2027-01-08")).toEqual({
    dueCount: 20,
    doneCount: 16,
    state: "complete",
  });
});

describe("a record that the server rejects", () => {
  const setStoredBytes = (byteCount) =>
    server.db.prepare("UPDATE accounts SET stored_bytes = ?").run(byteCount);

  beforeEach(async () => {
    setStoredBytes(MAX_ACCOUNT_BYTES);
    await answerSlot(firstDevice, "sleep.wake.1");
    await editProfile(firstDevice, { tone: "firm" });
    await syncBothDevices();
  });

  test("does not block the records behind it", () => {
    expect(getPlan(secondDevice).profile.tone).toBe("firm");
  });

  test("is reported with its error code", () => {
    expect(firstDevice.store.get().docs.sync.refused).toEqual([
      { key: "2027-01-07/answer/sleep.wake.1", code: "account_full" },
    ]);
  });

  test("is retried by Sync now", async () => {
    setStoredBytes(0);
    await syncNow(firstDevice);
    await syncApp(secondDevice);
    expect(getDaySummary(secondDevice).doneCount).toBe(1);
  });
});

test("after the server is restored from a backup, every device uploads what was lost", async () => {
  const databaseBackup = server.db.serialize();
  await answerSlot(firstDevice, "sleep.wake.1");
  await syncApp(firstDevice);
  await answerSlot(secondDevice, "hydration.refill.1");
  await syncApp(secondDevice);

  await server.close();
  server.clock.advanceTime(HOUR_MS);
  server = await startTestServer({
    db: new Database(databaseBackup),
    clock: server.clock,
  });
  await syncBothDevices();

  const newDevice = await launchTestApp(getBackendServices(server));
  await signInApp(newDevice, server);
  expect(getDaySummary(newDevice).doneCount).toBe(2);
});
