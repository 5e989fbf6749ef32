const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite loads its browser build from a .wasm asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
