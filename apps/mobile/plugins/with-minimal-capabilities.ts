import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the iOS capabilities that expo-notifications and expo-widgets always add and the app does
 * not use: remote push and Live Activities.
 */
const withMinimalCapabilities: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
  return withInfoPlist(configWithoutPush, (infoConfig) => {
    delete infoConfig.modResults.NSSupportsLiveActivities;
    delete infoConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return infoConfig;
  });
};

export default withMinimalCapabilities;
