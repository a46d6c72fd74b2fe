const { getDefaultConfig } = require('expo/metro-config');

const { EXPO_PUBLIC_API_URL, EXPO_PUBLIC_API_PORT } = process.env;

module.exports = {
  ...getDefaultConfig(__dirname),
  // An export inlines these values, and Metro's cache key does not otherwise include them.
  cacheVersion: `${EXPO_PUBLIC_API_URL} ${EXPO_PUBLIC_API_PORT}`,
};
