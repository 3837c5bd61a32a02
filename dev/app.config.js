const {
  slug,
  version,
  platforms,
  orientation,
  userInterfaceStyle,
  experiments,
  extra,
} = require('../app.config');

// This project runs only in a browser and in Expo Go, so it takes no native config.
module.exports = {
  name: 'Youngflood',
  slug,
  version,
  platforms: [...platforms, 'web'],
  orientation,
  userInterfaceStyle,
  ios: { supportsTablet: true },
  web: { favicon: require.resolve('../assets/icon.png') },
  experiments,
  extra,
};
