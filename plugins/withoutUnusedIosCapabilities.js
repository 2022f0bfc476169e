const { withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

// expo-notifications adds the push entitlement, although the app only posts local notifications.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

// expo-task-manager adds the fetch mode, although the app's only task receives locations.
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

/** List this plugin first: mods run in reverse order, and it has to run after the libraries'. */
module.exports = function withoutUnusedIosCapabilities(config) {
  return withPlugins(config, [withoutPushEntitlement, withoutBackgroundFetch]);
};
