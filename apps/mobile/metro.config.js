const { getDefaultConfig } = require('expo/metro-config');
const barcodeEncoder = require('./bundling/barcode-encoder');
const checkApiUrl = require('./bundling/check-api-url');
const sourceFiles = require('./bundling/source-files');

const SHELL = /[\\/]src[\\/]shell[\\/]/;

const config = getDefaultConfig(__dirname);

// The address is compiled in, so a file cached under another address must not be used.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

// The web build loads SQLite as WebAssembly, and its fonts as WOFF2.
config.resolver.assetExts.push('wasm', 'woff2');

// On the web, a library runs its parts on first use. The app's own imports still run at once, since
// stores start reading the disk when they are imported. The shell's wait, as it imports every feature.
const blockList = Object.fromEntries(
  sourceFiles.filter((file) => !SHELL.test(file)).map((file) => [file, true]),
);
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entries, options, ...rest) => {
  checkApiUrl(options);
  const { transform } = await getTransformOptions(entries, options, ...rest);
  return {
    transform: { ...transform, inlineRequires: options.platform === 'web' && { blockList } },
  };
};

// A browser compiles a function in brackets as it downloads, off the main thread.
config.transformer.minifierConfig.output.wrap_func_args = true;

config.resolver.resolveRequest = (context, name, platform) =>
  name === barcodeEncoder.moduleName
    ? { type: 'sourceFile', filePath: barcodeEncoder.filePath }
    : context.resolveRequest(context, name, platform);

module.exports = config;
