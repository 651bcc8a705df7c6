const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/**
 * On Android, async-storage refuses writes past 6 MB, which years of records would reach.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withRecordCapacity(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      "256",
    );
    return mod;
  });
};
