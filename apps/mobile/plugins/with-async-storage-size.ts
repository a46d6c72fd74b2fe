import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Raises the limit of Android's AsyncStorage database, whose default of 6 MB a
 * full feed exceeds.
 */
const withAsyncStorageSize: ConfigPlugin<{ sizeMegabytes: number }> = (config, { sizeMegabytes }) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes),
    );
    return gradleConfig;
  });

export default withAsyncStorageSize;
