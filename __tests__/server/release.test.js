import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { text as readStreamText } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { openDatabase } from "../../server/database.js";
import {
  createApiClient,
  createSignedInClient,
} from "../../test/helpers/apiClient.js";
import { buildAnswerRecord } from "../../test/helpers/builders.js";
import { startServerProcess } from "../../test/helpers/serverProcess.js";
import { times } from "../../utils/common/collections.js";
import { addDays } from "../../utils/time/dates.js";

const runScript = (commandArguments, env) =>
  spawnSync(process.execPath, commandArguments, { env, encoding: "utf8" });

test("the release entry names each missing setting", () => {
  expect(runScript(["server/index.js"], {})).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(
      "DATABASE_PATH is not set.\nSMTP_URL is not set.\nMAIL_FROM is not set.",
    ),
  });
});

describe("the release server", () => {
  let temporaryDirectory;
  let receivedMail;
  let smtpServer;
  let settings;
  let server;
  let member;

  async function restartServer(overrides) {
    await server.stopProcess();
    server = await startServerProcess("server/index.js", {
      ...settings,
      ...overrides,
    });
    return createApiClient(server, member.token);
  }

  beforeEach(async () => {
    temporaryDirectory = mkdtempSync(path.join(tmpdir(), "dotwell-"));
    smtpServer = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      async onData(stream, _session, acknowledgeMail) {
        receivedMail = await readStreamText(stream);
        acknowledgeMail();
      },
    });
    await once(smtpServer.listen(0, "127.0.0.1"), "listening");
    settings = {
      DATABASE_PATH: path.join(temporaryDirectory, "dotwell.sqlite"),
      SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
      MAIL_FROM: "Dotwell <codes@example.com>",
    };
    server = await startServerProcess("server/index.js", settings);
    member = await createSignedInClient({
      ...server,
      readLatestCode: () => receivedMail.match(/Your code is (\d{6})/)[1],
    });
  });

  afterEach(async () => {
    await server.stopProcess();
    await new Promise((resolve) => smtpServer.close(resolve));
    rmSync(temporaryDirectory, { recursive: true });
  });

  test("delivers a working code through SMTP", async () => {
    expect(receivedMail).toContain("To: member@example.com");
    expect((await member.get("/account")).body.email).toBe(
      "member@example.com",
    );
  });

  test("exits with code 0 on SIGTERM", async () => {
    expect(await server.stopProcess()).toBe(0);
  });

  test("keeps every acknowledged write when it is killed under load", async () => {
    const unsentRecords = times(900, (index) =>
      buildAnswerRecord({ date: addDays("2020-01-01", index) }),
    );
    const acknowledgedKeys = [];
    async function pushUntilKilled() {
      while (unsentRecords.length > 0) {
        const record = unsentRecords.pop();
        const { status } = await member.put("/sync", { records: [record] });
        if (status === 200) acknowledgedKeys.push(record.key);
        if (acknowledgedKeys.length === 200)
          await server.stopProcess("SIGKILL");
      }
    }
    await Promise.allSettled(times(16, pushUntilKilled));

    const { body } = await (await restartServer()).get("/sync");
    expect(acknowledgedKeys.length).toBeGreaterThanOrEqual(200);
    expect(body.records.map(({ key }) => key)).toEqual(
      expect.arrayContaining(acknowledgedKeys),
    );
  });

  test("runs from a backup that was made while it was online", async () => {
    const backupPath = path.join(temporaryDirectory, "backup.sqlite");
    await member.put("/sync", { records: [buildAnswerRecord()] });
    runScript(["server/commands/backup.js", backupPath], settings);

    const client = await restartServer({ DATABASE_PATH: backupPath });
    expect((await client.get("/sync")).body.records).toEqual([
      buildAnswerRecord(),
    ]);
  });

  test.each([
    [["grant"], "moderator"],
    [["grant", "remove"], "member"],
  ])(
    "the moderator commands %j leave the role %s",
    async (actions, expectedRole) => {
      for (const action of actions)
        runScript(
          ["server/commands/moderator.js", action, "Member@example.com"],
          settings,
        );
      expect((await member.get("/account")).body.role).toBe(expectedRole);
    },
  );

  test("a database with an unknown migration does not open", () => {
    openDatabase(settings.DATABASE_PATH)
      .exec("INSERT INTO migrations VALUES ('999_future.sql')")
      .close();
    expect(() => openDatabase(settings.DATABASE_PATH)).toThrow(
      "999_future.sql",
    );
  });
});
