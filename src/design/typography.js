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

/** Above this font scale, layouts give decorative space to text. */
export const LARGE_TEXT_SCALE = 1.4;

/** Lower caps, so that a heading's words and the five tab labels still fit on one line. */
export const MAX_SCALE_BY_VARIANT = {
  timer: 1.4,
  display: 1.4,
  title: 1.4,
  tab: 1.2,
};
