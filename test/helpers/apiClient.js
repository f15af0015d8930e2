import { buildLifestyleContent } from "./builders.js";

/** A plain HTTP client for `backend`, which is { apiUrl, fetch }. `token` is optional. */
export function createApiClient(backend, token) {
  async function sendRequest(method, path, body, headers = {}) {
    const response = await backend.fetch(backend.apiUrl + path, {
      method,
      headers: {
        "Content-Type": "application/json",
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get("Content-Type")?.includes("json");
    const text = await response.text();
    return { status: response.status, body: isJson ? JSON.parse(text) : text };
  }

  return {
    sendRequest,
    get: (path, headers) => sendRequest("GET", path, undefined, headers),
    post: (path, body) => sendRequest("POST", path, body),
    put: (path, body) => sendRequest("PUT", path, body),
    delete: (path) => sendRequest("DELETE", path),
  };
}

export async function requestSignInCode(backend, email) {
  await createApiClient(backend).post("/auth/sign-in", { email });
  return backend.readLatestCode(email);
}

/** Returns { token, user }. */
export async function createSession(backend, email) {
  const code = await requestSignInCode(backend, email);
  const { body } = await createApiClient(backend).post("/auth/sign-in", {
    email,
    code,
  });
  return body;
}

export async function createSignedInClient(
  backend,
  email = "member@example.com",
) {
  const session = await createSession(backend, email);
  return { ...createApiClient(backend, session.token), ...session };
}

export async function createModeratorClient(backend) {
  const client = await createSignedInClient(backend, "moderator@example.com");
  backend.grantModeratorRole(client.user.email);
  return client;
}

export const buildPublishRequest = (id, contentOverrides) => ({
  action: "publish",
  id,
  creatorName: "Test Studio",
  content: buildLifestyleContent(contentOverrides),
});

export const publishLifestyle = (client, id, contentOverrides) =>
  client.post("/lifestyles", buildPublishRequest(id, contentOverrides));

export async function listStoreIds(backend, query = {}) {
  const { body } = await createApiClient(backend).get(
    `/lifestyles?${new URLSearchParams(query)}`,
  );
  return body.lifestyles.map(({ id }) => id);
}
