export { default as Quiz } from "./Quiz.js";
