// Draws everything in assets/ from the mark.
import { chromium } from "@playwright/test";
import { MARK_DOTS } from "../constants/mark.js";
import { PALETTES } from "../constants/palettes.js";
import { chromiumPath } from "./chromium.js";

const WHITE = { done: "#FFF", text: "#FFF", edge: "#FFF" };

/** `share` is how much of the picture's width the mark takes. */
const PICTURES = {
  icon: {
    size: 1024,
    share: 0.58,
    colors: PALETTES.dark,
    ground: PALETTES.dark.page,
  },
  favicon: {
    size: 48,
    share: 0.8,
    colors: PALETTES.dark,
    ground: PALETTES.dark.page,
  },
  "adaptive-icon": { size: 1024, share: 0.42, colors: PALETTES.dark },
  "splash-dark": { size: 512, share: 0.6, colors: PALETTES.dark },
  "splash-light": { size: 512, share: 0.6, colors: PALETTES.light },
  "notification-icon": { size: 96, share: 0.84, colors: WHITE },
};

const browser = await chromium.launch({ executablePath: chromiumPath() });
for (const [name, { size, share, colors, ground = "none" }] of Object.entries(
  PICTURES,
)) {
  const circles = MARK_DOTS.map(
    ({ cx, cy, r, fill, stroke, strokeWidth = 0 }) =>
      `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${colors[fill] ?? "none"}" stroke="${colors[stroke] ?? "none"}" stroke-width="${strokeWidth}"/>`,
  );
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground}">
      <svg width="${size * share}" viewBox="0 0 60 60">${circles.join("")}</svg>`);
  await page.screenshot({
    path: `assets/${name}.png`,
    omitBackground: ground === "none",
  });
}
await browser.close();
