// Checks from the source maps of `npm run build` which modules the phone bundles hold.
import { readFileSync } from "node:fs";

const REQUIRED_SOURCES = [
  "/device/scheduler.js",
  "/node_modules/expo-notifications/",
];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|__tests__|server|scripts)\//;

const readExportJson = (fileName) =>
  JSON.parse(readFileSync(`dist/${fileName}`, "utf8"));

const { fileMetadata } = readExportJson("metadata.json");

for (const platform of ["ios", "android"]) {
  const { sources } = readExportJson(`${fileMetadata[platform].bundle}.map`);
  const missingSources = REQUIRED_SOURCES.filter(
    (prefix) => !sources.some((source) => source.startsWith(prefix)),
  );
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERN.test(source),
  );

  if (missingSources.length > 0)
    throw new Error(
      `The ${platform} bundle lacks ${missingSources.join(", ")}`,
    );
  if (forbiddenSources.length > 0)
    throw new Error(
      `The ${platform} bundle includes ${forbiddenSources.join(", ")}`,
    );
  console.log(
    `${platform}: ${sources.length} modules, with the notification adapter and no development code`,
  );
}
