export { default as BarChart } from "./BarChart.js";
export { default as Streaks } from "./Streaks.js";
