const { getDefaultConfig } = require('expo/metro-config');
const barcodeLibrary = require('./barcode-library');

const config = getDefaultConfig(__dirname);

// The web build loads SQLite as WebAssembly, and its fonts as WOFF2.
config.resolver.assetExts.push('wasm', 'woff2');

config.resolver.resolveRequest = (context, name, platform) =>
  name === barcodeLibrary.name
    ? { type: 'sourceFile', filePath: barcodeLibrary.file }
    : context.resolveRequest(context, name, platform);

module.exports = config;
