export { default as NextCard } from "./NextCard.js";
export { default as OfferPreview } from "./OfferPreview.js";
export { default as ReminderList } from "./ReminderList.js";
export { default as ReminderListHeading } from "./ReminderListHeading.js";
export { default as YearSummary } from "./YearSummary.js";
