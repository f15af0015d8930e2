export { default as ModerationCase } from "./ModerationCase.js";
