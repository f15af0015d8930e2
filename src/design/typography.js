export const FONTS = {
  regular: "ReadexPro-Regular",
  strong: "ReadexPro-SemiBold",
};

const face = (fontSize, lineHeight, fontFamily = FONTS.regular) => ({
  fontSize,
  lineHeight,
  fontFamily,
});

export const TYPE = {
  timer: face(56, 68, FONTS.strong),
  display: face(34, 44, FONTS.strong),
  title: face(28, 36, FONTS.strong),
  section: face(17, 24, FONTS.strong),
  strong: face(15, 22, FONTS.strong),
  body: face(15, 22),
  label: face(13, 18),
  overline: { ...face(12, 18, FONTS.strong), textTransform: "uppercase" },
  tab: face(11, 16),
};

export const MAX_TEXT_SCALE = 2;
