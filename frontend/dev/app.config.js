const { name, slug, scheme, version, orientation, userInterfaceStyle } = require('../app.config');

// Expo Go and the browser use none of the native settings.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/icon.png' },
};
