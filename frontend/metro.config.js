const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withTheme } = require('./theme/metro');

// Expo's default config, plus the debug ID that matches a crash report to its source map.
module.exports = withTheme(getSentryExpoConfig(__dirname, { includeWebReplay: false, includeWebFeedback: false }));
