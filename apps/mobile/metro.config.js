const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build loads SQLite as WebAssembly, and its fonts as WOFF2.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
