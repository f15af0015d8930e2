export { default as Dot } from "./Dot.js";
export { default as DotLegend } from "./DotLegend.js";
export { default as YearGrid } from "./YearGrid.js";
