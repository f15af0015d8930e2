export { default as DeadEnd } from "./DeadEnd.js";
export { default as FaultScreen } from "./FaultScreen.js";
export { default as Shell } from "./Shell.js";
export { default as TabBar } from "./TabBar.js";
export { default as Wordmark } from "./Wordmark.js";
