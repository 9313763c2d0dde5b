const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// The default of 6 MB holds about 10,000 items. This is a limit, not an allocation.
const DATABASE_MAX_MEGABYTES = 512;

/** Raises the size limit of AsyncStorage's SQLite database on Android. */
function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_MAX_MEGABYTES),
    );
    return modConfig;
  });
}

module.exports = { withAsyncStorageSize };
