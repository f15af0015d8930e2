export { default as CheckInFields } from "./CheckInFields.js";
export { default as DayPreview } from "./DayPreview.js";
export { default as HoursFields } from "./HoursFields.js";
export { default as PlanNumber } from "./PlanNumber.js";
export { default as ProfileChoice } from "./ProfileChoice.js";
export { default as WaterTarget } from "./WaterTarget.js";
export { default as WeekendFields } from "./WeekendFields.js";
