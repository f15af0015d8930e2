import { MAX_SCALE_BY_VARIANT, TYPE } from "../../../src/design/typography.js";

export const SCALE_CAPS = Object.fromEntries(
  Object.entries(MAX_SCALE_BY_VARIANT).flatMap(([variant, maxScale]) => [
    [TYPE[variant].fontSize, maxScale],
    [TYPE[variant].lineHeight, maxScale],
  ]),
);

// The functions below run inside the page.

/** Emulates a phone's 200% text size. `scaleCaps` maps a font size or line height to a lower factor. */
export function enlargeText(scaleCaps) {
  const styleElement = document.getElementById("react-native-stylesheet");
  if (!styleElement) document.documentElement.style.fontSize = "200%";
  if (!styleElement || styleElement.dataset.isEnlarged) return;
  styleElement.dataset.isEnlarged = "true";

  for (const { style } of styleElement.sheet.cssRules) {
    for (const property of ["fontSize", "lineHeight"]) {
      const pixelSize = parseFloat(style?.[property]);
      if (pixelSize)
        style[property] = `${pixelSize * (scaleCaps[pixelSize] ?? 2)}px`;
    }
  }
}

/** Returns the visible texts that overflow their element or the viewport. Horizontal scrollers are exempt. */
export function findClippedTexts() {
  function isInHorizontalScroller(element) {
    if (element === null) return false;
    return (
      getComputedStyle(element).overflowX === "auto" ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  function isClipped(element) {
    const { left, right } = element.getBoundingClientRect();
    const overflowsViewport =
      (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
    // A trailing space hangs outside its line without being clipped.
    const toleranceWidth = parseFloat(getComputedStyle(element).fontSize) / 3;
    return (
      overflowsViewport ||
      element.scrollWidth > element.clientWidth + toleranceWidth
    );
  }

  return [...document.querySelectorAll("body *")]
    .filter(
      (element) =>
        element.firstChild?.nodeType === Node.TEXT_NODE &&
        element.checkVisibility(),
    )
    .filter(isClipped)
    .map((element) => element.textContent);
}
