const { createBaseConfig } = require('../metro.base');

const config = createBaseConfig(__dirname);

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
