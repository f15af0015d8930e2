import { spawn } from "node:child_process";
import { once } from "node:events";

/** Runs `scriptPath` with `settings` as its environment. Its first output must be a JSON line with `port`. */
export async function startServerProcess(scriptPath, settings) {
  const child = spawn(process.execPath, [scriptPath], {
    env: { PORT: "0", ...settings },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitEvent = once(child, "exit");
  const [firstOutput] = await once(child.stdout, "data");
  child.stdout.resume();

  return {
    apiUrl: `http://127.0.0.1:${JSON.parse(firstOutput).port}`,
    fetch,
    processId: child.pid,
    /** Resolves to the exit code. */
    async stopProcess(signal = "SIGTERM") {
      child.kill(signal);
      const [exitCode] = await exitEvent;
      return exitCode;
    },
  };
}
