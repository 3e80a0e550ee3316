const { getConfig } = require("expo/config");
const { getDefaultConfig } = require("expo/metro-config");

module.exports = {
  ...getDefaultConfig(__dirname),
  // The web build inlines the settings, and Metro's cache would otherwise keep the last build's.
  cacheVersion: JSON.stringify(getConfig(__dirname, { isPublicConfig: true }).exp),
};
