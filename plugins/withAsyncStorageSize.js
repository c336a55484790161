const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's total size on Android. The default of 6 MB holds under 10,000 records. */
module.exports = function withAsyncStorageSize(expoConfig, { megabytes }) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return config;
  });
};
