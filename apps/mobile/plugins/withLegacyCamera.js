const { withAndroidManifest } = require("expo/config-plugins");

const STORAGE = "android.permission.WRITE_EXTERNAL_STORAGE";

/**
 * Up to Android 9, the image picker opens the camera only with the storage permission. The
 * libraries declare it up to Android 12, where we have no use for it.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withLegacyCamera(config) {
  return withAndroidManifest(config, (mod) => {
    for (const { $: permission } of mod.modResults.manifest["uses-permission"] ?? []) {
      if (permission["android:name"] === STORAGE)
        Object.assign(permission, { "android:maxSdkVersion": "28" });
    }
    return mod;
  });
};
