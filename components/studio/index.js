export { default as DraftForm } from "./DraftForm.js";
export { default as HabitPicker } from "./HabitPicker.js";
export { default as PublishDialog } from "./PublishDialog.js";
