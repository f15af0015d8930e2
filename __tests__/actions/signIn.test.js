import { signOut } from "../../actions/account.js";
import { enterAccount } from "../../actions/signIn.js";
import { createFakeBackend } from "../../test/fakes/backend/index.js";
import {
  getBackendServices,
  signInApp,
  syncApp,
} from "../../test/helpers/accounts.js";
import { createSession } from "../../test/helpers/apiClient.js";
import { buildPlan } from "../../test/helpers/builders.js";
import { launchAppWithHistory } from "../../test/helpers/history.js";
import {
  answerSlot,
  getDaySummary,
  getPlan,
  launchAppWithPlan,
  launchTestApp,
  readAllRecords,
} from "../../test/helpers/testApp.js";
import { startTestServer } from "../../test/helpers/testServer.js";

let backend;
let services;
let originalDevice;

beforeEach(async () => {
  backend = createFakeBackend();
  services = getBackendServices(backend);
  originalDevice = await launchAppWithHistory({
    ...services,
    dayCount: 10,
    plan: buildPlan({ profile: { wakeTime: "06:30" } }),
  });
  await signInApp(originalDevice, backend);
});

async function signInNewDevice() {
  const device = await launchTestApp(services);
  await signInApp(device, backend);
  return device;
}

test("there is no queue without an account", async () => {
  const app = await launchAppWithPlan();
  await answerSlot(app, "sleep.wake.1");
  expect(app.store.get().docs.queue).toEqual({ keys: [], docs: [] });
});

test("a new device receives every record", async () => {
  expect(await readAllRecords(await signInNewDevice())).toEqual(
    await readAllRecords(originalDevice),
  );
});

test("a new device has all totals before the older months arrive", async () => {
  const server = await startTestServer();
  const oldDevice = await launchAppWithHistory({
    ...getBackendServices(server),
    dayCount: 100,
  });
  const newDevice = await launchTestApp(getBackendServices(server));
  await signInApp(oldDevice, server);
  await enterAccount(
    newDevice,
    await createSession(server, "member@example.com"),
  );
  await server.close();

  expect(newDevice.store.get().totals).toEqual(oldDevice.store.get().totals);
  expect(newDevice.disk.findKey("month/2026-11")).toBeUndefined();
});

test("untouched Quick Start defaults lose to the account's plan", async () => {
  const device = await launchAppWithPlan(services);
  await signInApp(device, backend);
  expect(getPlan(device)).toEqual(getPlan(originalDevice));
});

test("an answer from before sign-in merges into the account", async () => {
  const device = await launchAppWithPlan(services);
  await answerSlot(device, "nutrition.cutoff.1");
  await signInApp(device, backend);
  await syncApp(originalDevice);
  expect(getDaySummary(originalDevice).doneCount).toBe(1);
});

test.each([
  ["phone", "09:00"],
  ["account", "06:30"],
])(
  "when both plans are customised, choosing %s keeps wake %s and the earliest first day",
  async (choice, expectedWakeTime) => {
    const device = await launchAppWithPlan({
      ...services,
      plan: buildPlan({ profile: { wakeTime: "09:00" } }),
    });
    await signInApp(device, backend, { chooseSchedule: async () => choice });
    await syncApp(originalDevice);
    expect(getPlan(originalDevice).profile).toMatchObject({
      wakeTime: expectedWakeTime,
      firstDay: "2026-12-28",
    });
  },
);

test("edits stay queued while the backend is unreachable", async () => {
  backend.faults.isUnreachable = true;
  await answerSlot(originalDevice, "sleep.wake.1");
  await expect(syncApp(originalDevice)).rejects.toThrow("offline");
  expect(originalDevice.store.get().docs.queue.keys).toContain(
    "2027-01-07/answer/sleep.wake.1",
  );
});

describe("a 401 with an unsent answer", () => {
  beforeEach(async () => {
    await answerSlot(originalDevice, "sleep.wake.1");
    backend.faults.returns401 = true;
    await originalDevice.sync.run();
    backend.faults.returns401 = false;
  });

  test("clears the token and keeps the data", async () => {
    expect(await originalDevice.tokenStore.get()).toBeNull();
    expect(getDaySummary(originalDevice).doneCount).toBe(1);
  });

  test("replays the queue when the owner signs in again", async () => {
    await signInApp(originalDevice, backend);
    expect(getDaySummary(await signInNewDevice()).doneCount).toBe(1);
  });

  test("shows another account none of the data", async () => {
    await signInApp(originalDevice, backend, { email: "other@example.com" });
    expect(await readAllRecords(originalDevice)).toEqual([]);
  });

  test("keeps the queue until the owner returns after another account", async () => {
    await signInApp(originalDevice, backend, { email: "other@example.com" });
    await signOut(originalDevice, { keepData: false });
    await signInApp(originalDevice, backend);
    expect(getDaySummary(await signInNewDevice()).doneCount).toBe(1);
  });
});

test("sign-out can keep the data", async () => {
  const expectedRecords = await readAllRecords(originalDevice);
  await signOut(originalDevice, { keepData: true });
  expect(await readAllRecords(originalDevice)).toEqual(expectedRecords);
});

test("sign-out can remove the data", async () => {
  await signOut(originalDevice, { keepData: false });
  expect(await originalDevice.disk.getAllKeys()).toEqual(["dotwell/device"]);
});
