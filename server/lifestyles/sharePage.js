import escape from "escape-html";
import { MARK_DOTS } from "../../constants/mark.js";
import { PALETTES } from "../../constants/palettes.js";
import { ruleAndDays, tagName } from "../../src/i18n/lifestyleText.js";

const variables = (palette) =>
  Object.entries(palette)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(";");

const STYLE = `
  :root { ${variables(PALETTES.light)} }
  @media (prefers-color-scheme: dark) { :root { ${variables(PALETTES.dark)} } }
  body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  main { display: grid; gap: 20px; max-width: 560px; margin: auto; padding: 32px 20px }
  header { display: flex; align-items: center; gap: 12px; font-size: 1.2rem; font-weight: 600 }
  h1, p, ul { margin: 0; padding: 0 }
  h1 { font-size: 2rem; line-height: 1.2 }
  p { color: var(--secondary); white-space: pre-line }
  small { display: block; color: var(--muted); font-size: 0.875rem }
  ul { border: 1px solid var(--hairline); border-radius: 16px; background: var(--card); list-style: none }
  li { padding: 12px 16px }
  li + li { border-top: 1px solid var(--hairline) }
  a { padding: 14px; border-radius: 16px; background: var(--action); color: var(--onAction); font-weight: 600; text-align: center; text-decoration: none }`;

const MARK = `<svg width="36" height="36" viewBox="0 0 60 60" aria-hidden="true">${MARK_DOTS.map(
  ({ cx, cy, r, fill, stroke, strokeWidth = 0 }) =>
    `<circle cx="${cx}" cy="${cy}" r="${r}" fill="var(--${fill ?? "page"})" stroke="var(--${stroke ?? "page"})" stroke-width="${strokeWidth}"/>`,
).join("")}</svg>`;

const page = (
  { language, direction },
  { title, description, body },
) => `<!doctype html>
<html lang="${language}" dir="${direction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)} · Dotwell</title>
<meta name="description" content="${escape(description)}">
<meta property="og:type" content="article">
<meta property="og:site_name" content="Dotwell">
<meta property="og:title" content="${escape(title)}">
<meta property="og:description" content="${escape(description)}">
<meta name="twitter:card" content="summary">
<link rel="icon" href="data:,">
<style>${STYLE}</style>
</head>
<body><main>
<header>${MARK} Dotwell</header>
<h1 dir="auto">${escape(title)}</h1>
<p dir="auto">${escape(description)}</p>
${body}
</main></body>
</html>`;

export function sharePage(lifestyle, appUrl, locale) {
  const { t, text } = locale;
  const byline = [
    t("share.by", { name: locale.embed(lifestyle.creator.name) }),
    ...lifestyle.tags.map((tag) => tagName(tag, locale)),
  ];
  const items = lifestyle.items.map(
    (item) =>
      `<li><b><bdi>${escape(text(item.title))}</bdi></b><small>${escape(ruleAndDays(item, locale))}</small></li>`,
  );
  return page(locale, {
    title: text(lifestyle.title),
    description: text(lifestyle.description),
    body: `<small>${escape(byline.join(" · "))}</small>
<a href="${escape(`${appUrl}lifestyle/${lifestyle.id}`)}">${escape(t("share.open"))}</a>
<ul>${items.join("")}</ul>
<small>${escape(t("share.about"))}</small>`,
  });
}

export const gonePage = (locale) =>
  page(locale, {
    title: locale.t("lifestyle.goneTitle"),
    description: locale.t("errors.lifestyle_gone"),
    body: "",
  });
