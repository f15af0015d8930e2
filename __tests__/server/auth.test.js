import {
  createApiClient,
  createSignedInClient,
  publishLifestyle,
  requestSignInCode,
} from "../../test/helpers/apiClient.js";
import { buildAnswerRecord } from "../../test/helpers/builders.js";
import { startTestServer } from "../../test/helpers/testServer.js";
import { HOUR_MS } from "../../utils/time/minutes.js";

const EMAIL = "member@example.com";
const DAY_MS = 24 * HOUR_MS;
let server;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

const postSignIn = (body) =>
  createApiClient(server).post("/auth/sign-in", body);

test("the code is mailed in the requested language", async () => {
  await postSignIn({ email: EMAIL, language: "ar" });
  expect(server.sentMail[0].text).toMatch(/\p{Script=Arabic}/u);
});

test("a sixth code for one address within an hour is rate-limited", async () => {
  for (let sendIndex = 0; sendIndex < 5; sendIndex++)
    await postSignIn({ email: EMAIL });
  expect((await postSignIn({ email: EMAIL })).body.error).toEqual({
    code: "rate_limited",
    minutes: 60,
  });
});

test("a resend does not reset the limit on wrong codes", async () => {
  for (let sendIndex = 0; sendIndex < 2; sendIndex++) {
    const wrongCode =
      (await requestSignInCode(server, EMAIL)) === "111111"
        ? "222222"
        : "111111";
    for (let attempt = 0; attempt < 5; attempt++)
      await postSignIn({ email: EMAIL, code: wrongCode });
  }
  const code = await requestSignInCode(server, EMAIL);
  expect((await postSignIn({ email: EMAIL, code })).status).toBe(429);
});

test("one caller is rate-limited across addresses", async () => {
  for (let index = 0; index < 100; index++)
    await postSignIn({ email: `member${index}@example.com` });
  expect((await postSignIn({ email: EMAIL })).status).toBe(429);
});

test("a token expires after 90 days without use", async () => {
  const member = await createSignedInClient(server);
  server.clock.advanceTime(90 * DAY_MS);
  expect((await member.get("/account")).status).toBe(401);
});

test("use extends a token's lifetime", async () => {
  const member = await createSignedInClient(server);
  server.clock.advanceTime(60 * DAY_MS);
  await member.get("/account");
  server.clock.advanceTime(60 * DAY_MS);
  expect((await member.get("/account")).status).toBe(200);
});

test("the database holds no plaintext code or token", async () => {
  const { token } = await createSignedInClient(server);
  const code = await requestSignInCode(server, EMAIL);
  expect(
    [token, code].filter((secret) => server.db.serialize().includes(secret)),
  ).toEqual([]);
});

test("a request log line holds only the method, route pattern, status and duration", async () => {
  await createApiClient(server).get(
    "/lifestyles/private-id?query=private-text",
  );
  const { level, time, pid, hostname, ...requestFields } = JSON.parse(
    server.logLines[0],
  );
  expect(requestFields).toEqual({
    method: "GET",
    route: "/lifestyles/:id",
    status: 404,
    ms: expect.any(Number),
  });
});

test("deleting the only account empties every table of account data", async () => {
  const member = await createSignedInClient(server);
  await member.put("/sync", { records: [buildAnswerRecord()] });
  await publishLifestyle(member, "own");
  await member.post("/lifestyles/own/report", { reason: "spam" });

  await member.delete("/account");

  const tableNames = [
    "accounts",
    "sessions",
    "records",
    "lifestyles",
    "listings",
    "listing_words",
    "reports",
  ];
  expect(
    tableNames.filter((tableName) =>
      server.db.prepare(`SELECT 1 FROM ${tableName}`).get(),
    ),
  ).toEqual([]);
});
