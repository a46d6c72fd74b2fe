const { getDefaultConfig } = require('expo/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  // An export inlines these values, and Metro's cache key does not otherwise include them.
  cacheVersion: `${process.env.EXPO_PUBLIC_API_URL} ${process.env.EXPO_PUBLIC_API_PORT}`,
};
