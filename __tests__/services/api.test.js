import { createFakeBackend } from "../../test/fakes/backend/index.js";
import { getBackendServices } from "../../test/helpers/accounts.js";
import { buildLifestyle } from "../../test/helpers/builders.js";
import { launchTestApp } from "../../test/helpers/testApp.js";

afterEach(() => jest.useRealTimers());

test("a request times out as offline after 10 seconds", async () => {
  const backend = createFakeBackend();
  const { api } = await launchTestApp(getBackendServices(backend));
  const onError = jest.fn();
  backend.faults.delayMs = 60_000;
  jest.useFakeTimers();

  api.browse({}).catch(onError);
  await jest.advanceTimersByTimeAsync(9999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({ code: "offline" }),
  );
});

test.each([
  [
    "a malformed lifestyle",
    () => Response.json(buildLifestyle({ items: [{ title: 7 }] })),
    "lifestyle_malformed",
  ],
  [
    "a proxy's HTML error page",
    () => new Response("<html>", { status: 502 }),
    "server_error",
  ],
])(
  "%s is rejected with a stable code",
  async (_description, createResponse, expectedCode) => {
    const { api } = await launchTestApp({
      apiUrl: "https://backend.invalid",
      fetch: createResponse,
    });
    await expect(api.lifestyle("routine")).rejects.toThrow(expectedCode);
  },
);
