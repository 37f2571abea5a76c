const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withTheme } = require('../theme/metro');

module.exports = withTheme({ ...getDefaultConfig(__dirname), watchFolders: [path.resolve(__dirname, '../..')] });
