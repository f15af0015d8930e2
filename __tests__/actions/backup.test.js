import fc from "fast-check";
import Papa from "papaparse";
import { exportHistory, undoRestore } from "../../actions/backup.js";
import { setLanguage } from "../../actions/preferences.js";
import { readDrafts, saveDraft } from "../../actions/studio.js";
import { MAX_BACKUP_BYTES } from "../../constants/limits.js";
import { createFakeBackend } from "../../test/fakes/backend/index.js";
import { createFakeClock } from "../../test/fakes/fakeClock.js";
import {
  getBackendServices,
  signInApp,
  syncApp,
} from "../../test/helpers/accounts.js";
import { assertProperty } from "../../test/helpers/arbitraries.js";
import {
  exportBackupText,
  ignoreProgress,
  restoreBackupFile,
} from "../../test/helpers/backups.js";
import {
  buildItem,
  buildLifestyleContent,
  buildPlan,
} from "../../test/helpers/builders.js";
import {
  TEN_YEARS_IN_DAYS,
  launchAppWithHistory,
} from "../../test/helpers/history.js";
import { createMutationArbitrary } from "../../test/helpers/mutations.js";
import {
  answerSlot,
  getDaySummary,
  getPlan,
  launchAppWithPlan,
  launchTestApp,
  readAllRecords,
  relaunchApp,
} from "../../test/helpers/testApp.js";
import { TODAY } from "../../test/helpers/time.js";
import { isHistoryKey } from "../../utils/records/keys.js";

const ARABIC_PLAN = buildPlan({ items: [buildItem({ title: "قراءة" })] });

async function readUserData(app) {
  const records = await readAllRecords(app);
  return {
    plan: getPlan(app),
    totals: app.store.get().totals,
    history: records.filter(({ key }) => isHistoryKey(key)),
    drafts: await readDrafts(app),
  };
}

test("ten years survive export, wipe and restore exactly", async () => {
  const sourceApp = await launchAppWithHistory({
    dayCount: TEN_YEARS_IN_DAYS,
    plan: ARABIC_PLAN,
  });
  await saveDraft(sourceApp, "draft", buildLifestyleContent());
  const wipedApp = await launchTestApp();
  await restoreBackupFile(wipedApp, await exportBackupText(sourceApp));
  expect(await readUserData(await relaunchApp(wipedApp))).toEqual(
    await readUserData(sourceApp),
  );
});

test.each([false, true])(
  "restoring an old backup keeps a newer answer (signed in: %s)",
  async (isSignedIn) => {
    const backend = createFakeBackend();
    const app = await launchAppWithPlan(getBackendServices(backend));
    if (isSignedIn) await signInApp(app, backend);
    await answerSlot(app, "sleep.wake.1", "skipped");
    const backupText = await exportBackupText(app);
    await answerSlot(app, "sleep.wake.1");

    await restoreBackupFile(app, backupText);
    await syncApp(app);

    expect(getDaySummary(app).doneCount).toBe(1);
  },
);

test("a backup holds no token or email address", async () => {
  const backend = createFakeBackend();
  const app = await launchAppWithPlan(getBackendServices(backend));
  await signInApp(app, backend);
  const backupText = await exportBackupText(app);
  expect(backupText).not.toContain(await app.tokenStore.get());
  expect(backupText).not.toContain("example.com");
});

test("a backup with a later trialStart grants no new trial", async () => {
  const app = await launchAppWithPlan();
  const laterApp = await launchAppWithPlan({
    clock: createFakeClock("2027-06-01T06:00"),
  });
  await restoreBackupFile(app, await exportBackupText(laterApp));
  expect(getPlan(app).profile.trialStart).toBe(TODAY);
});

describe("a backup of three days", () => {
  let sourceApp;
  let backupText;

  beforeAll(async () => {
    sourceApp = await launchAppWithHistory({ dayCount: 3, plan: ARABIC_PLAN });
    backupText = await exportBackupText(sourceApp);
  });

  function reverseKeys(_key, value) {
    const isObject =
      typeof value === "object" && value !== null && !Array.isArray(value);
    return isObject
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;
  }

  test("can be undone, which brings back the earlier plan", async () => {
    const app = await launchAppWithPlan();
    const expectedHabits = getPlan(app).habits;
    await restoreBackupFile(app, backupText);
    await undoRestore(app);
    expect(getPlan(app).habits).toEqual(expectedHabits);
  });

  test.each([
    [
      "indentation and CRLF",
      (text) =>
        JSON.stringify(JSON.parse(text), null, "\t").replaceAll("\n", "\r\n"),
    ],
    [
      "another key order",
      (text) => JSON.stringify(JSON.parse(text), reverseKeys),
    ],
    ["a byte-order mark", (text) => `\ufeff${text}`],
  ])("restores the same with %s", async (_description, rewriteText) => {
    const app = await launchTestApp();
    await restoreBackupFile(app, rewriteText(backupText));
    expect(await readUserData(app)).toEqual(await readUserData(sourceApp));
  });

  test.each([
    ["truncated", "backup_truncated", (text) => text.slice(0, -20)],
    ["empty", "backup_foreign", () => ""],
    ["from another app", "backup_foreign", () => '{"habits":[]}'],
    [
      "from a newer version",
      "backup_newer",
      (text) => text.replace('"version":1', '"version":2'),
    ],
    [
      "out of range",
      "backup_damaged",
      (text) => text.replace('"weightKg":70', '"weightKg":7000'),
    ],
    [
      "over 50 MB",
      "backup_too_large",
      (text) => text.padEnd(MAX_BACKUP_BYTES + 1),
    ],
    [
      "in UTF-16",
      "backup_encoding",
      (text) => Buffer.from(`\ufeff${text}`, "utf16le"),
    ],
    [
      "in Latin-1",
      "backup_encoding",
      (text) => Buffer.from(text.replaceAll("قراءة", "Café"), "latin1"),
    ],
  ])(
    "that is %s is rejected as %s, and nothing changes",
    async (_description, expectedCode, rewriteText) => {
      const app = await launchAppWithPlan();
      const expectedEntries = app.disk.getEntries();
      await expect(
        restoreBackupFile(app, rewriteText(backupText)),
      ).rejects.toThrow(expectedCode);
      expect(app.disk.getEntries()).toEqual(expectedEntries);
    },
  );

  test("with any one node replaced either restores to readable data or changes nothing", () => {
    const property = fc.asyncProperty(
      createMutationArbitrary(JSON.parse(backupText)),
      async (mutatedBackup) => {
        const app = await launchAppWithPlan();
        const entriesBefore = app.disk.getEntries();
        const restoreError = await restoreBackupFile(
          app,
          JSON.stringify(mutatedBackup),
        ).catch((error) => error);
        if (restoreError) {
          expect(restoreError.code).toMatch(/^backup_/);
          expect(app.disk.getEntries()).toEqual(entriesBefore);
        } else {
          expect(await readUserData(await relaunchApp(app))).toEqual(
            await readUserData(app),
          );
        }
      },
    );
    return assertProperty(property, 500);
  });
});

describe("the CSV export", () => {
  async function exportCsvText(app) {
    await exportHistory(app, ignoreProgress);
    return app.files.savedFiles[0].text;
  }

  test("has a row for each slot, with the outcome and the local answer time", async () => {
    const app = await launchAppWithPlan({
      clock: createFakeClock(`${TODAY}T06:45`, "Asia/Kathmandu"),
    });
    await answerSlot(app, "sleep.wake.1");
    const [, ...rows] = Papa.parse(await exportCsvText(app)).data;
    expect(rows).toHaveLength(23);
    expect(rows[0]).toEqual([
      TODAY,
      "07:00",
      "Sleep",
      "Wake up",
      "Done",
      `${TODAY} 06:45`,
    ]);
  });

  test("starts with a byte-order mark before Arabic headers", async () => {
    const app = await launchAppWithPlan();
    await setLanguage(app, "ar");
    expect(await exportCsvText(await relaunchApp(app))).toMatch(
      /^\ufeff\p{Script=Arabic}/u,
    );
  });

  test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1\n+1"])(
    "writes the title %j as text",
    async (title) => {
      const app = await launchAppWithPlan({
        plan: buildPlan({ items: [buildItem({ title })] }),
      });
      expect(Papa.parse(await exportCsvText(app)).data.flat()).toContain(
        `'${title}`,
      );
    },
  );
});
