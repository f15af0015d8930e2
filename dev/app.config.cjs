const { expo } = require("../app.json");

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  platforms: ["web"],
  web: { favicon: "../assets/favicon.png", description: expo.description },
  extra: { router: { sitemap: false } },
};
