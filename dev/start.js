import { APP_PORT } from "./addresses.js";
import { GREETING, runExpo } from "./expo.js";
import { startDevServer } from "./server/index.js";

await startDevServer();
console.log(GREETING);
process.exit(
  await runExpo("start", "--web", "--localhost", "--port", String(APP_PORT)),
);
