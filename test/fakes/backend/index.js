import { STATUS_BY_CODE } from "../../../server/http/errors.js";
import { Refusal } from "../../../utils/common/refusal.js";
import { createFakeClock } from "../fakeClock.js";
import { createAccountRoutes } from "./accountRoutes.js";
import { createLifestyleRoutes } from "./lifestyleRoutes.js";
import { createSyncRoutes } from "./syncRoutes.js";

const LIFESTYLE_ID_PATTERN = /(?<=^\/lifestyles\/)[^/]+/;

const waitForDelay = (delayMs, abortSignal) =>
  new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    abortSignal?.addEventListener("abort", () => reject(abortSignal.reason));
  });

/** An in-memory fake of the main API routes, behind a `fetch`. Tests set `faults` to inject failures. */
export function createFakeBackend(clock = createFakeClock()) {
  const state = {
    clock,
    accounts: new Map(),
    sessions: new Map(),
    codes: new Map(),
    lifestyles: new Map(),
  };
  const routes = {
    ...createAccountRoutes(state),
    ...createSyncRoutes(state),
    ...createLifestyleRoutes(state),
  };
  const faults = { isUnreachable: false, delayMs: 0, returns401: false };

  function routeRequest({ pathname, searchParams }, { method, headers, body }) {
    const handleRoute =
      routes[`${method} ${pathname.replace(LIFESTYLE_ID_PATTERN, ":id")}`];
    if (!handleRoute) throw new Refusal("not_found");

    return handleRoute({
      id: pathname.match(LIFESTYLE_ID_PATTERN)?.[0],
      query: Object.fromEntries(searchParams),
      body: body && JSON.parse(body),
      requireSession() {
        const session = state.sessions.get(
          headers.Authorization?.replace("Bearer ", ""),
        );
        if (!session || faults.returns401) throw new Refusal("unauthorized");
        return session;
      },
    });
  }

  return {
    apiUrl: "https://backend.invalid",
    async fetch(url, request) {
      if (faults.isUnreachable)
        throw new TypeError(`Injected network failure for ${url}`);
      if (faults.delayMs > 0)
        await waitForDelay(faults.delayMs, request.signal);
      try {
        return routeRequest(new URL(url), request);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return Response.json(
          { error: { code: error.code, ...error.details } },
          { status: STATUS_BY_CODE[error.code] },
        );
      }
    },
    clock,
    faults,
    readLatestCode: (email) => state.codes.get(email).code,
    grantModeratorRole(email) {
      state.accounts.get(email).user.role = "moderator";
    },
    close() {},
  };
}
