const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Sets the Android theme's accent. The date and time dialogs would otherwise be AppCompat's teal. */
module.exports = (config, { color }) =>
  withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: color,
    });
    return stylesConfig;
  });
