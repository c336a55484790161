const { expo } = require('../app.json');

/** The root config for Expo Go and the browser preview, without what only a native build uses. */
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
