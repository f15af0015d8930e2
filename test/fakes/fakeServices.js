import { createFakeClock } from "./fakeClock.js";
import { createRecordingScheduler } from "./recordingScheduler.js";

function createMemoryTokenStore() {
  let storedToken = null;
  return {
    get: async () => storedToken,
    async set(token) {
      storedToken = token;
    },
    async clear() {
      storedToken = null;
    },
  };
}

/** `pick` returns `selectedFile`, which a test sets to a Blob. */
function createRecordingFiles() {
  const files = {
    savedFiles: [],
    selectedFile: null,
    save: async (file) => files.savedFiles.push(file),
    pick: async () => files.selectedFile,
  };
  return files;
}

export const createFakeServices = () => ({
  clock: createFakeClock(),
  scheduler: createRecordingScheduler(),
  tokenStore: createMemoryTokenStore(),
  files: createRecordingFiles(),
  system: {
    buzz() {},
    async setKeepAwake() {},
    setNativeTheme() {},
    setDirection: () => false,
    hasExactAlarmSetting: false,
  },
});
