export { default as LanguageChips } from "./LanguageChips.js";
export { default as NotificationRows } from "./NotificationRows.js";
export { default as Prose } from "./Prose.js";
export { default as RestorePreview } from "./RestorePreview.js";
export { default as ToneChoice } from "./ToneChoice.js";
