const { getDefaultConfig } = require('expo/metro-config');
const { withTheme } = require('./theme/metro');

module.exports = withTheme(getDefaultConfig(__dirname));
