const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.resolver.blockList.push(/[\\/]dev[\\/]\.cache[\\/]/);
config.maxWorkers = 2;

module.exports = config;
