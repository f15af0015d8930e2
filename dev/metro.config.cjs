const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const releaseConfig = require("../metro.config.cjs");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, "..")];

config.transformer.getTransformOptions =
  releaseConfig.transformer.getTransformOptions;
// An export inlines EXPO_PUBLIC_API_URL, but Metro's cache key omits it.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL;

module.exports = config;
