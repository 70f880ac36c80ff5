const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// On Node 20 the bundler needs this polyfill from its second page load.
require('core-js/actual/promise/with-resolvers');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
