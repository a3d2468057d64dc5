const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser preview loads CanvasKit and SQLite as WebAssembly assets.
config.resolver.assetExts.push('wasm');

module.exports = config;
