const { getDefaultConfig } = require('expo/metro-config');

// This check cannot be in app.config.ts: Xcode also reads that file in production mode for a
// development build, to bundle the widget runtime.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (process.env.NODE_ENV === 'production' && !/^https?:\/\/\S+$/.test(apiUrl)) {
  throw new Error(
    "A release build requires EXPO_PUBLIC_API_URL, the server's address, for example " +
      'EXPO_PUBLIC_API_URL=https://api.dollar-docket.example',
  );
}

// Babel inlines `apiUrl`, so a cache that ignored it would put the previous address in a release.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: apiUrl };
