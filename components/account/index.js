export { default as SyncStatus } from "./SyncStatus.js";
