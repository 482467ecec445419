const { withEntitlementsPlist } = require('expo/config-plugins')

/**
 * Removes the push entitlement that expo-notifications adds; the app's notifications are local.
 * Mods run in reverse order, so list this plugin before that one.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment']
    return modConfig
  })
}
