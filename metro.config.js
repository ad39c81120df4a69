const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web app ships its own QR decoder.
config.resolver.assetExts.push('wasm');

// Production bundles inline these values, which Metro's cache key omits. Without this, a build
// would silently keep the API address of the build before it.
config.cacheVersion += Object.entries(process.env)
  .filter(([name, value]) => name.startsWith('EXPO_PUBLIC_') && value)
  .sort()
  .join();

module.exports = config;
