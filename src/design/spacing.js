export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
};
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 20, round: 999 };
export const MIN_TARGET = 44;
export const COLUMN = { width: "100%", maxWidth: 720, alignSelf: "center" };
