export { PALETTES } from "../../constants/palettes.js";

/** A wash of a colour, for the ground behind its icon. */
export const tint = (color) => `${color}29`;
