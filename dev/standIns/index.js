import { disk } from "../../storage/disk.js";
import { createLocalBilling } from "./billing.js";
import { clock } from "./clock.js";
import { files } from "./files.js";
import { knobs } from "./knobs.js";
import { createBrowserScheduler } from "./scheduler.js";
import { system } from "./system.js";
import TimeInput from "./TimeInput.js";

const TOKEN_KEY = "dotwell-dev/token";

const tokenStore = {
  get: () => disk.getItem(TOKEN_KEY),
  set: (token) => disk.setItem(TOKEN_KEY, token),
  clear: () => disk.removeItem(TOKEN_KEY),
};

export const createBrowserServices = () => ({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  scheduler: createBrowserScheduler(clock),
  billing: createLocalBilling({
    disk,
    clock,
    outcome: () => knobs.get().purchaseOutcome,
  }),
  clock,
  files,
  system,
  tokenStore,
  TimeControl: TimeInput,
});
