const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');
const { androidDatabaseMb } = require('../services/storageLimits.json');

/** Raises AsyncStorage's limit on Android, where the default of 6 MB holds about 60 forecasts. */
module.exports = function withAsyncStorageLimit(config) {
  return withGradleProperties(config, gradleConfig => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(androidDatabaseMb),
    );
    return gradleConfig;
  });
};
