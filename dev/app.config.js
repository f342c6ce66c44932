const { getConfig } = require('expo/config');
const path = require('node:path');

// Plugins and image paths would resolve against dev/. The development client is built from the
// production config, so this one only has to describe the JavaScript project.
const { exp: productionConfig } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });
const { name, slug, version, scheme, orientation, userInterfaceStyle } = productionConfig;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: productionConfig.ios.bundleIdentifier },
  android: { package: productionConfig.android.package },
};
