export { default as AnswerButtons } from "./AnswerButtons.js";
export { default as Checklist } from "./Checklist.js";
export { default as EntryList } from "./EntryList.js";
export { default as ReminderRow } from "./ReminderRow.js";
export { slotTile } from "./slotTile.js";
export { default as TimerCard } from "./TimerCard.js";
