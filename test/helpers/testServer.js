import { once } from "node:events";
import pino from "pino";
import { createServerApp } from "../../server/app.js";
import { createAccounts } from "../../server/auth/accounts.js";
import { openDatabase } from "../../server/database.js";
import { createFakeClock } from "../fakes/fakeClock.js";

/** Starts the real server on a loopback port, with a fake clock and a recording mailer. */
export async function startTestServer({
  db = openDatabase(":memory:"),
  clock = createFakeClock(),
  ...overrides
} = {}) {
  const sentMail = [];
  const logLines = [];
  const server = createServerApp({
    db,
    clock,
    log: pino({}, { write: (line) => logLines.push(line) }),
    mailer: { send: async (mail) => sentMail.push(mail) },
    appUrl: "dotwell://",
    ...overrides,
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  return {
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    fetch,
    db,
    clock,
    sentMail,
    logLines,
    readLatestCode: (email) =>
      sentMail.findLast(({ to }) => to === email).text.match(/\d{6}/)[0],
    grantModeratorRole: (email) =>
      createAccounts(db).setRole(email, "moderator"),
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
      db.close();
    },
  };
}
