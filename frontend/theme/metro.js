const { withNativeWind } = require('nativewind/metro');

/** Adds the Tailwind theme to a Metro config. The production project and the dev project both use it. */
exports.withTheme = (config) =>
  withNativeWind(config, { input: require.resolve('./global.css'), inlineRem: 16, disableTypeScriptGeneration: true });
