import { REQUEST_TIMEOUT_MS } from "../constants/limits.js";
import { Refusal } from "../utils/common/refusal.js";
import {
  ModerationList,
  PulledPage,
  PushReceipt,
  Session,
  StorePage,
  StudioEntry,
  StudioList,
  SyncStart,
  User,
} from "../utils/schemas/api.js";
import { parseOrRefuse } from "../utils/schemas/basics.js";
import { Draft, PublishedLifestyle } from "../utils/schemas/lifestyle.js";

const lifestylePath = (id, tail = "") =>
  `/lifestyles/${encodeURIComponent(id)}${tail}`;

/** `session` gives the bearer token, and hears which token the server turned away. */
export function createApi({ apiUrl, fetch, session }) {
  async function exchange(path, init) {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(apiUrl + path, {
        ...init,
        signal: timeout.signal,
      });
      const isJson = response.headers.get("Content-Type")?.includes("json");
      return {
        status: response.status,
        body: isJson ? await response.json() : null,
      };
    } catch (cause) {
      throw new Refusal("offline", {}, { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  async function call(
    method,
    path,
    {
      query,
      body,
      headers,
      token: given,
      answer,
      ifMalformed = "server_error",
    } = {},
  ) {
    if (!apiUrl) throw new Refusal("no_server");
    const token = given === undefined ? await session.token() : given;
    const response = await exchange(
      query ? `${path}?${new URLSearchParams(query)}` : path,
      {
        method,
        headers: {
          ...headers,
          ...(body && { "Content-Type": "application/json" }),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: body && JSON.stringify(body),
      },
    );
    if (response.status === 401) {
      await session.expire(token);
      throw new Refusal("unauthorized");
    }
    if (response.status >= 400) {
      const { code = "server_error", ...details } = response.body?.error ?? {};
      throw new Refusal(code, details);
    }
    return answer && parseOrRefuse(answer, response.body, ifMalformed);
  }

  return {
    requestCode: (email, language) =>
      call("POST", "/auth/sign-in", { body: { email, language }, token: null }),
    signIn: (email, code) =>
      call("POST", "/auth/sign-in", {
        body: { email, code },
        token: null,
        answer: Session,
      }),
    signOut: (token) => call("POST", "/auth/sign-out", { token }),
    account: (token) => call("GET", "/account", { token, answer: User }),
    deleteAccount: () => call("DELETE", "/account"),

    syncStart: (token) =>
      call("GET", "/sync/start", { token, answer: SyncStart }),
    pull: (token, cursor) =>
      call("GET", "/sync", { token, query: { cursor }, answer: PulledPage }),
    push: (token, batch, records) =>
      call("PUT", "/sync", {
        token,
        body: { batch, records },
        answer: PushReceipt,
      }),

    browse: (query) =>
      call("GET", "/lifestyles", { query, token: null, answer: StorePage }),
    lifestyle: (id, receipt) =>
      call("GET", lifestylePath(id), {
        headers: receipt && { "X-Receipt": receipt },
        answer: PublishedLifestyle,
        ifMalformed: "lifestyle_malformed",
      }),
    report: (id, reason) =>
      call("POST", lifestylePath(id, "/report"), { body: { reason } }),

    ownLifestyles: () => call("GET", "/studio", { answer: StudioList }),
    ownDraft: (id) =>
      call("GET", `/studio/${encodeURIComponent(id)}`, { answer: Draft }),
    discardDraft: (id) => call("DELETE", `/studio/${encodeURIComponent(id)}`),
    submit: (request) =>
      call("POST", "/lifestyles", { body: request, answer: StudioEntry }),

    moderationList: (view) =>
      call("GET", "/moderation", { query: { view }, answer: ModerationList }),
    hide: (id, reason) =>
      call("POST", lifestylePath(id, "/hide"), { body: { reason } }),
    unhide: (id) => call("POST", lifestylePath(id, "/restore")),
    dismissReports: (id) => call("POST", lifestylePath(id, "/dismiss")),
  };
}
