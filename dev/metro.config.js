const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The dev entry imports src/, data/ and assets/ from the repository root.
config.watchFolders = [path.join(__dirname, '..')];

module.exports = config;
