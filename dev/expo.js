import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { API_URL, APP_URL, MODERATOR_EMAIL } from "./addresses.js";

// These switch off the CLI's online checks, telemetry and search of the local network.
const SELF_CONTAINED = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Runs the Expo CLI on the dev entry, and gives its exit code. */
export async function runExpo(...words) {
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const child = spawn(process.execPath, [cli, ...words], {
    cwd: import.meta.dirname,
    env: { ...process.env, ...SELF_CONTAINED, EXPO_PUBLIC_API_URL: API_URL },
    stdio: "inherit",
  });
  for (const event of ["SIGINT", "SIGTERM", "exit"])
    process.once(event, () => child.kill());
  const [code] = await once(child, "exit");
  return code ?? 1;
}

export const GREETING = `
  Dotwell      ${APP_URL}
  Dev tools    ${APP_URL}/?devtools
  API          ${API_URL}

  Sign in with any address; the code appears here. ${MODERATOR_EMAIL} is a moderator.
`;
