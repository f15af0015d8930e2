// These functions run inside the page.

/** Emulates a phone's 200% text size. Tab labels and the timer have lower caps, keyed here by font size. */
export function enlargeText() {
  const scaleCaps = { "11px": 1.2, "56px": 1.4 };
  const rules = [...document.styleSheets].flatMap((sheet) => [
    ...sheet.cssRules,
  ]);
  const findValue = (element, property) =>
    rules.find(
      (rule) =>
        rule.style?.[property]?.endsWith("px") &&
        element.classList.contains(rule.selectorText.slice(1)) &&
        rule.style.length === 1,
    )?.style[property];

  for (const element of document.querySelectorAll("body *")) {
    const fontSize = findValue(element, "fontSize");
    if (!fontSize) continue;
    const scale = scaleCaps[fontSize] ?? 2;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(findValue(element, "lineHeight")) * scale}px`;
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
    return overflowsViewport || element.scrollWidth > element.clientWidth + 1;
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
