import { answerReminder } from "../../actions/answers.js";
import { setDamagedAside } from "../../actions/recovery.js";
import { createFakeBackend } from "../../test/fakes/backend/index.js";
import { createFakeClock } from "../../test/fakes/fakeClock.js";
import {
  getBackendServices,
  signInApp,
  syncApp,
} from "../../test/helpers/accounts.js";
import {
  TEN_YEARS_IN_DAYS,
  launchAppWithHistory,
} from "../../test/helpers/history.js";
import {
  answerSlot,
  getDaySummary,
  launchTestApp,
  readAllRecords,
  relaunchApp,
} from "../../test/helpers/testApp.js";
import { sum } from "../../utils/common/collections.js";

describe("with 60 days of history", () => {
  const OLD_MONTH = "month/2026-11";
  let backend;
  let app;

  const overwriteDocument = (name, text) =>
    app.disk.setItem(app.disk.findKey(name), text);
  const answerInOldMonth = () =>
    answerReminder(app, { date: "2026-11-20", slotId: "sleep.wake.1" }, "done");

  async function assertFailsWithoutWriting(runOperation, expectedCode) {
    const expectedEntries = app.disk.getEntries();
    await expect(runOperation()).rejects.toThrow(expectedCode);
    expect(app.disk.getEntries()).toEqual(expectedEntries);
  }

  beforeEach(async () => {
    backend = createFakeBackend();
    app = await launchAppWithHistory({
      ...getBackendServices(backend),
      dayCount: 60,
    });
  });

  test.each([
    ['{"version":1,"da', "storage_damaged"],
    ['{"version":1,"data":[{"key":"profile"}]}', "storage_damaged"],
    ['{"version":2,"data":[]}', "storage_newer"],
  ])(
    "the plan document %s stops the launch with %s and is kept",
    async (text, expectedCode) => {
      await overwriteDocument("/plan", text);
      await assertFailsWithoutWriting(
        () => launchTestApp({ disk: app.disk }),
        expectedCode,
      );
    },
  );

  test("a failed read of the plan is not treated as an empty store", async () => {
    app.disk.failReads(/plan$/);
    await assertFailsWithoutWriting(
      () => launchTestApp({ disk: app.disk }),
      "storage_unreadable",
    );
  });

  test("a failed read of a month blocks writes to it", async () => {
    app.disk.failReads(new RegExp(OLD_MONTH));
    await assertFailsWithoutWriting(answerInOldMonth, "storage_unreadable");
  });

  test("a corrupt month is never overwritten", async () => {
    await overwriteDocument(OLD_MONTH, "corrupt");
    await assertFailsWithoutWriting(answerInOldMonth, "storage_damaged");
  });

  test("a corrupt month that is set aside keeps its text", async () => {
    await overwriteDocument(OLD_MONTH, "corrupt");
    await setDamagedAside(app, OLD_MONTH);
    expect(app.disk.getEntries()).toContainEqual([
      expect.stringContaining(`damaged/${OLD_MONTH}`),
      "corrupt",
    ]);
  });

  test("a corrupt month that is set aside returns with the next sync", async () => {
    await signInApp(app, backend);
    const expectedRecords = await readAllRecords(app);
    await overwriteDocument(OLD_MONTH, "corrupt");
    await setDamagedAside(app, OLD_MONTH);
    await syncApp(app);
    expect(await readAllRecords(app)).toEqual(expectedRecords);
  });

  test("missing totals are rebuilt from the months", async () => {
    await app.disk.removeItem(app.disk.findKey("totals/2026"));
    expect((await relaunchApp(app)).store.get().totals).toEqual(
      app.store.get().totals,
    );
  });

  test("subscribers do not see a tick whose write failed", async () => {
    app.disk.failWritesAfter(0);
    await expect(answerSlot(app, "sleep.wake.1")).rejects.toThrow(
      "storage_unwritable",
    );
    expect(getDaySummary(app).doneCount).toBe(0);
  });
});

describe("with ten years of history, on the last day of a month", () => {
  let app;

  beforeAll(async () => {
    app = await launchAppWithHistory({
      dayCount: TEN_YEARS_IN_DAYS,
      clock: createFakeClock("2026-12-31T06:00"),
    });
  });

  test("storage holds at most 3 MB", () => {
    expect(
      sum(
        app.disk
          .getEntries()
          .map(([key, value]) => Buffer.byteLength(key + value)),
      ),
    ).toBeLessThanOrEqual(3_000_000);
  });

  test("a launch reads no past month", async () => {
    const { disk } = await relaunchApp(app);
    expect(
      disk.readKeys.flatMap((key) => key.match(/month\/.*/) ?? []),
    ).toEqual(["month/2026-12", "month/2027-01"]);
  });

  test("a tick writes at most 32 KB", async () => {
    const relaunchedApp = await relaunchApp(app);
    await answerSlot(relaunchedApp, "sleep.wake.1");
    expect(
      sum(relaunchedApp.disk.writes.map(({ byteCount }) => byteCount)),
    ).toBeLessThanOrEqual(32_000);
  });
});
