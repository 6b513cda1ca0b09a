const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the iOS entitlements in `keys`. List it before the plugins that add them: mods run in reverse. */
module.exports = (config, { keys }) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    for (const key of keys) delete entitlementsConfig.modResults[key];
    return entitlementsConfig;
  });
