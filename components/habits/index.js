export { default as BaseHabitFields } from "./BaseHabitFields.js";
export { default as HabitGroup } from "./HabitGroup.js";
