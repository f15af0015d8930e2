import fc from "fast-check";
import { MAX_BODY_BYTES } from "../../constants/limits.js";
import { MAX_ACCOUNT_BYTES } from "../../server/sync/writer.js";
import { CATALOGUES } from "../../src/i18n/catalogues.js";
import { assertProperty } from "../../test/helpers/arbitraries.js";
import { buildAnswerRecord } from "../../test/helpers/builders.js";
import { createMutationArbitrary } from "../../test/helpers/mutations.js";
import {
  ROUTE_TABLE,
  createRoleClients,
} from "../../test/helpers/routeTable.js";
import { startTestServer } from "../../test/helpers/testServer.js";

const DATA_TABLES = [
  "accounts",
  "records",
  "lifestyles",
  "listings",
  "reports",
];
const ROUTES_WITH_BODY = ROUTE_TABLE.filter(([, , body]) => body);
const READ_ROUTES = ROUTE_TABLE.filter(([method]) => method === "GET");
const WRITE_ROUTES = ROUTE_TABLE.filter(([method]) => method !== "GET");
let server;
let client;

beforeEach(async () => {
  server = await startTestServer();
  client = (await createRoleClients(server)).owner;
  server.grantModeratorRole(client.user.email);
});
afterEach(() => server.close());

const dumpTables = () =>
  DATA_TABLES.map((tableName) =>
    server.db.prepare(`SELECT * FROM ${tableName}`).all(),
  );

/** A generated request can be valid. One that fails must be a translatable 4xx that changes nothing. */
async function assertSafeResponse(method, path, body) {
  const tablesBefore = dumpTables();
  const response = await client.sendRequest(method, path, body);
  expect(response.status).toBeLessThan(500);
  if (response.status < 400) return;
  expect(CATALOGUES.en.errors).toHaveProperty(response.body.error.code);
  expect(dumpTables()).toEqual(tablesBefore);
}

test.each(ROUTES_WITH_BODY)(
  "%s %s handles mutated bodies",
  (method, path, validBody) =>
    assertProperty(
      fc.asyncProperty(createMutationArbitrary(validBody), (body) =>
        assertSafeResponse(method, path, body),
      ),
      90,
    ),
);

test.each(READ_ROUTES)(
  "%s %s handles generated query strings",
  (method, path) => {
    const parameterArbitrary = fc.tuple(
      fc.constantFrom("cursor", "query", "tag", "order", "view"),
      fc.string({ unit: "binary" }),
    );
    const property = fc.asyncProperty(
      fc.array(parameterArbitrary, { maxLength: 3 }),
      (parameters) =>
        assertSafeResponse(
          method,
          `${path}?${new URLSearchParams(parameters)}`,
        ),
    );
    return assertProperty(property, 30);
  },
);

test.each(WRITE_ROUTES)(
  "%s %s rejects truncated JSON",
  async (method, path) => {
    const response = await fetch(server.apiUrl + path, {
      method,
      headers: { "Content-Type": "application/json" },
      body: '{"a":',
    });
    expect(await response.json()).toEqual({
      error: { code: "invalid_request" },
    });
  },
);

test("a path with invalid percent-encoding returns 400", async () => {
  expect((await client.get("/lifestyles/%E0%A4%A")).status).toBe(400);
});

test("a body over 1 MB returns 413", async () => {
  expect(
    await client.put("/sync", { padding: "x".repeat(MAX_BODY_BYTES) }),
  ).toEqual({
    status: 413,
    body: { error: { code: "too_large" } },
  });
});

test("a record beyond the account's storage limit is rejected", async () => {
  server.db
    .prepare("UPDATE accounts SET stored_bytes = ?")
    .run(MAX_ACCOUNT_BYTES);
  expect(
    (await client.put("/sync", { records: [buildAnswerRecord()] })).body
      .refused,
  ).toMatchObject([{ code: "account_full" }]);
});
