import {
  ROLES,
  ROUTE_TABLE,
  createRoleClients,
} from "../../test/helpers/routeTable.js";
import { startTestServer } from "../../test/helpers/testServer.js";

let server;
let clients;

beforeEach(async () => {
  server = await startTestServer();
  clients = await createRoleClients(server);
});
afterEach(() => server.close());

describe.each(ROUTE_TABLE)(
  "%s %s (row %#)",
  (method, path, body, expectedStatuses) => {
    test.each(ROLES.map((role, index) => [role, expectedStatuses[index]]))(
      "%s gets %d",
      async (role, expectedStatus) => {
        expect(
          (await clients[role].sendRequest(method, path, body)).status,
        ).toBe(expectedStatus);
      },
    );
  },
);
