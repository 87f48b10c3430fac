const { expo } = require('../app.json');

module.exports = {
  name: `${expo.name} scenarios`,
  slug: `${expo.slug}-scenarios`,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { supportsTablet: expo.ios.supportsTablet },
};
