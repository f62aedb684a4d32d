const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// Metro would otherwise watch build output and a running server's data.
const outputFolders = ['dist', 'data', '.demo', 'test-results'].map((name) =>
  path.join(__dirname, name, path.sep),
);
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...outputFolders.map((folder) => new RegExp(`^${folder.replace(/[^\w]/g, '\\$&')}`)),
];

module.exports = config;
