import { synchronise } from "../../actions/account.js";
import { enterAccount } from "../../actions/signIn.js";
import { createSession } from "./apiClient.js";

/** The service overrides that connect a test app to `backend`. */
export const getBackendServices = ({ apiUrl, fetch }) => ({ apiUrl, fetch });

/** Runs a pull and a push, and throws the error that `sync.status` would show. */
export async function syncApp(app) {
  await synchronise(app, { pull: true });
  const { problem: syncError } = app.sync.status.get();
  if (syncError) throw syncError;
}

export async function signInApp(
  app,
  backend,
  { email = "member@example.com", chooseSchedule } = {},
) {
  const session = await createSession(backend, email);
  await enterAccount(app, session, chooseSchedule);
  await syncApp(app);
}
