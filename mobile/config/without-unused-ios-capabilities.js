const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds, and the background fetch mode that
 * expo-task-manager adds. List this plugin first, since Expo applies plugins' changes in reverse.
 */
module.exports = function withoutUnusedIosCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

  return withInfoPlist(configWithoutPush, (infoPlist) => {
    const { modResults } = infoPlist;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return infoPlist;
  });
};
