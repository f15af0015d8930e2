// Each operation is run once for every write that it makes, with that write and all later ones failing.
import { signOut } from "../../actions/account.js";
import { openDay } from "../../actions/day.js";
import { adoptLifestyle, removeLifestyle } from "../../actions/lifestyles.js";
import { createFakeBackend } from "../../test/fakes/backend/index.js";
import {
  getBackendServices,
  signInApp,
  syncApp,
} from "../../test/helpers/accounts.js";
import {
  exportBackupText,
  restoreBackupFile,
} from "../../test/helpers/backups.js";
import {
  buildItems,
  buildLifestyle,
  buildPlan,
} from "../../test/helpers/builders.js";
import { launchAppWithHistory } from "../../test/helpers/history.js";
import {
  answerSlot,
  editProfile,
  getPlan,
  launchTestApp,
  readAllRecords,
  relaunchApp,
} from "../../test/helpers/testApp.js";
import { times } from "../../utils/common/collections.js";
import { kindOf } from "../../utils/records/keys.js";

async function restoreOlderBackup(app) {
  const sourceApp = await launchAppWithHistory({
    dayCount: 45,
    plan: buildPlan({ profile: { bottleMl: 750 } }),
    chooseAnswer: () => null,
  });
  await restoreBackupFile(
    app,
    (await exportBackupText(sourceApp)).replaceAll(
      sourceApp.store.get().device.id,
      "0",
    ),
  );
}

const OPERATIONS = Object.entries({
  "a tick": (app) => answerSlot(app, "nutrition.cutoff.1"),
  "an edit": (app) => editProfile(app, { wakeTime: "09:00" }),
  "an adoption": (app) =>
    adoptLifestyle(app, buildLifestyle({ id: "second" }), { mode: "replace" }),
  "a lifestyle update": (app) =>
    adoptLifestyle(app, buildLifestyle({ version: 2, items: buildItems(2) }), {
      mode: "replace",
    }),
  "a lifestyle removal": (app) =>
    removeLifestyle(app, "slow-sundays", { switchBack: true }),
  "a sync": syncApp,
  "a sign-out that keeps data": (app) => signOut(app, { keepData: true }),
  "a sign-out that removes data": (app) => signOut(app, { keepData: false }),
  "a restore": restoreOlderBackup,
});

/** A signed-in app with history, one unsent answer, and one answer from another device still to pull. */
async function createScenario() {
  const backend = createFakeBackend();
  const app = await launchAppWithHistory({
    ...getBackendServices(backend),
    dayCount: 8,
  });
  const otherDevice = await launchTestApp(getBackendServices(backend));
  await adoptLifestyle(app, buildLifestyle(), { mode: "overlay" });
  await signInApp(app, backend);
  await signInApp(otherDevice, backend);
  await answerSlot(otherDevice, "movement.break.1");
  await syncApp(otherDevice);
  await answerSlot(app, "sleep.wake.1");
  return { app, otherDevice };
}

async function readVisibleState(app) {
  await openDay(app);
  const records = await readAllRecords(app);
  return {
    plan: getPlan(app),
    totals: app.store.get().totals,
    answers: records
      .filter(({ key, value }) => value && kindOf(key) === "answer")
      .map(({ key, value }) => [key, value]),
  };
}

/** Returns the states before and after a fault-free run, and the index of each write in it. */
async function recordCleanRun(runOperation) {
  const { app } = await createScenario();
  const stateBefore = await readVisibleState(app);
  const initialWriteCount = app.disk.writes.length;
  await runOperation(app);
  const writeIndexes = times(
    app.disk.writes.length - initialWriteCount,
    (index) => index,
  );
  expect(writeIndexes).not.toEqual([]);
  return { stateBefore, stateAfter: await readVisibleState(app), writeIndexes };
}

async function runWithFailureAt(writeIndex, runOperation) {
  const scenario = await createScenario();
  scenario.app.disk.failWritesAfter(writeIndex);
  await expect(runOperation(scenario.app)).rejects.toThrow(
    "storage_unwritable",
  );
  return scenario;
}

describe.each(OPERATIONS)("%s", (_operationName, runOperation) => {
  test("is applied completely or not at all after a kill at any write", async () => {
    const { stateBefore, stateAfter, writeIndexes } =
      await recordCleanRun(runOperation);
    for (const writeIndex of writeIndexes) {
      const { app } = await runWithFailureAt(writeIndex, runOperation);
      expect([stateBefore, stateAfter]).toContainEqual(
        await readVisibleState(await relaunchApp(app)),
      );
    }
  });

  test("succeeds on retry after a full disk at any write", async () => {
    const { stateAfter, writeIndexes } = await recordCleanRun(runOperation);
    for (const writeIndex of writeIndexes) {
      const { app } = await runWithFailureAt(writeIndex, runOperation);
      app.disk.failWritesAfter(Infinity);
      await runOperation(app);
      expect(await readVisibleState(await relaunchApp(app))).toEqual(
        stateAfter,
      );
    }
  });
});

const SYNCED_OPERATIONS = OPERATIONS.filter(
  ([operationName]) => !operationName.includes("sign-out"),
);

test.each(SYNCED_OPERATIONS)(
  "after a kill during %s, both devices still converge",
  async (_operationName, runOperation) => {
    const { writeIndexes } = await recordCleanRun(runOperation);
    for (const writeIndex of writeIndexes) {
      const { app, otherDevice } = await runWithFailureAt(
        writeIndex,
        runOperation,
      );
      const relaunchedApp = await relaunchApp(app);
      await openDay(relaunchedApp);
      for (const device of [
        relaunchedApp,
        otherDevice,
        otherDevice,
        relaunchedApp,
      ])
        await syncApp(device);
      expect(await readVisibleState(otherDevice)).toEqual(
        await readVisibleState(relaunchedApp),
      );
    }
  },
);

test.each(OPERATIONS)(
  "%s destroys nothing while reads fail",
  async (_operationName, runOperation) => {
    const { stateBefore, stateAfter } = await recordCleanRun(runOperation);
    const { app } = await createScenario();
    app.disk.failReads(/./);
    await Promise.allSettled([runOperation(app)]);
    expect([stateBefore, stateAfter]).toContainEqual(
      await readVisibleState(await relaunchApp(app)),
    );
  },
);
