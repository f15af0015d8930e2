import { once } from "node:events";
import path from "node:path";
import { APP_PORT, HOST } from "./addresses.js";
import { GREETING, runExpo } from "./expo.js";
import { startDevServer } from "./server/index.js";
import { webExport } from "./server/webExport.js";

// One folder for each port, since an export has its API's address built in.
const folder = path.join(import.meta.dirname, "dist", String(APP_PORT));
const exitCode = await runExpo(
  "export",
  "--platform",
  "web",
  "--output-dir",
  folder,
);
if (exitCode !== 0) process.exit(exitCode);

await startDevServer();
const pages = webExport(folder).listen(APP_PORT, HOST);
await once(pages, "listening");
for (const signal of ["SIGINT", "SIGTERM"])
  process.once(signal, () => pages.close());
console.log(GREETING);
