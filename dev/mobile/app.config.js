const { expo } = require('../../mobile/app.json');

// Native builds are made from mobile/, so its plugins and native icons are not needed here.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  android: { package: expo.android.package },
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
};
