const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// src/ and node_modules/ are in the parent directory, outside this project root.
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [...config.resolver.blockList, /\/server\/(\.venv|var)\//];

module.exports = config;
