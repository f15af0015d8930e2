export { default as ItemEditor } from "./ItemEditor.js";
export { default as OrderButtons } from "./OrderButtons.js";
