const KEPT = { r: 8, fill: "done" };
const TODAY = { r: 6.75, stroke: "text", strokeWidth: 2.5 };
const AHEAD = { r: 3, fill: "edge" };

/** The three-by-three mark in a box of 60, with colours named by role. */
export const MARK_DOTS = [
  KEPT,
  KEPT,
  KEPT,
  KEPT,
  TODAY,
  AHEAD,
  AHEAD,
  AHEAD,
  AHEAD,
].map((dot, index) => ({
  ...dot,
  cx: 8 + 22 * (index % 3),
  cy: 8 + 22 * Math.floor(index / 3),
}));
