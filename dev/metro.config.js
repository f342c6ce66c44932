const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite loads a WebAssembly file in a browser, and the sample course has subtitle files.
config.resolver.assetExts.push('wasm', 'srt', 'vtt');

module.exports = config;
