export const loadSheet = () => import("./Sheet.js");
