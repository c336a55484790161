const { withEntitlementsPlist } = require('expo/config-plugins');

/** Reminders are local, so the push entitlement that expo-notifications adds is not needed. */
module.exports = function withoutPushEntitlement(expoConfig) {
  return withEntitlementsPlist(expoConfig, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });
};
