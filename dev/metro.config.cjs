const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, "..")];

// An export inlines EXPO_PUBLIC_API_URL, but Metro's cache key omits it.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL;

module.exports = config;
