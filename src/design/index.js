export * from "./colors.js";
export * from "./motion.js";
export * from "./spacing.js";
export * from "./typography.js";
