const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web app ships its own QR decoder.
config.resolver.assetExts.push('wasm');

module.exports = config;
