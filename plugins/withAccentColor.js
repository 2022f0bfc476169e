const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Makes Android's date dialog and text selection handles use the config's primaryColor. */
module.exports = function withAccentColor(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return modConfig;
  });
};
