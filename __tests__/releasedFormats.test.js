// Each directory in test/fixtures holds one user's data as a release wrote it. Never regenerate one.
import { mkdtempSync, readFileSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import Database from "better-sqlite3";
import { readDrafts } from "../actions/studio.js";
import { openDatabase } from "../server/database.js";
import { createMemoryDisk } from "../test/fakes/memoryDisk.js";
import { getBackendServices, signInApp } from "../test/helpers/accounts.js";
import { createApiClient } from "../test/helpers/apiClient.js";
import { restoreBackupFile } from "../test/helpers/backups.js";
import { launchTestApp, readAllRecords } from "../test/helpers/testApp.js";
import { startTestServer } from "../test/helpers/testServer.js";

const FIXTURE_DIRECTORY = "test/fixtures";

/** A restore gives the plan new timestamps and omits deleted habits. */
const listLiveValues = (records) =>
  records
    .filter(({ value }) => value !== null)
    .map(({ key, value }) => ({ key, value }));

describe.each(readdirSync(FIXTURE_DIRECTORY))("%s", (formatName) => {
  const readFixture = (fileName) =>
    readFileSync(path.join(FIXTURE_DIRECTORY, formatName, fileName), "utf8");
  const expectedRecords = JSON.parse(readFixture("expectedRecords.json"));

  const openPhoneData = () =>
    launchTestApp({
      disk: createMemoryDisk(JSON.parse(readFixture("phone.json"))),
    });

  async function openBackup() {
    const app = await launchTestApp();
    await restoreBackupFile(app, readFixture("backup.json"));
    return app;
  }

  test("phone data opens with every record", async () => {
    expect(await readAllRecords(await openPhoneData())).toEqual(
      expectedRecords,
    );
  });

  test("phone data keeps its owner and device settings", async () => {
    const { store } = await openPhoneData();
    expect(store.get()).toMatchObject({
      device: { theme: "dark" },
      docs: { sync: { owner: { email: "member@example.com" } } },
    });
  });

  test("the backup restores every value", async () => {
    expect(listLiveValues(await readAllRecords(await openBackup()))).toEqual(
      listLiveValues(expectedRecords),
    );
  });

  test.each([
    ["phone data", openPhoneData],
    ["the backup", openBackup],
  ])("%s keeps its draft", async (_description, openApp) => {
    expect(await readDrafts(await openApp())).toMatchObject([
      { content: { title: "Slow Sundays" } },
    ]);
  });

  describe("the server database", () => {
    let temporaryDirectory;
    let server;

    beforeAll(async () => {
      temporaryDirectory = mkdtempSync(path.join(tmpdir(), "dotwell-"));
      const databasePath = path.join(temporaryDirectory, "dotwell.sqlite");
      // A dump writes the full-text index's internal tables, which needs unsafe mode.
      new Database(databasePath)
        .unsafeMode()
        .exec(readFixture("server.sql"))
        .close();
      server = await startTestServer({ db: openDatabase(databasePath) });
    });

    afterAll(async () => {
      await server.close();
      rmSync(temporaryDirectory, { recursive: true });
    });

    test("syncs every record to a new phone", async () => {
      const app = await launchTestApp(getBackendServices(server));
      await signInApp(app, server);
      expect(await readAllRecords(app)).toEqual(expectedRecords);
    });

    test("finds its published lifestyle", async () => {
      const { body } = await createApiClient(server).get(
        "/lifestyles?query=sundays",
      );
      expect(body.lifestyles).toMatchObject([
        { id: "slow-sundays", adoptCount: 1 },
      ]);
    });
  });
});
