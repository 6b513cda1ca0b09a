const createReleaseConfig = require('../app.config');

/** An application id of its own keeps emulator data out of an installed release's storage. */
module.exports = (context) => {
  const config = createReleaseConfig(context);
  return {
    ...config,
    name: `${config.name} Dev`,
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android.package}.dev` },
  };
};
