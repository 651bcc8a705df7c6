const withAndroidXml = require("./withAndroidXml");

const EXCLUDE_ALL = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

const RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

/**
 * Since Android 12, `allowBackup: false` no longer stops a transfer to a new phone.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutDeviceTransfer(config) {
  return withAndroidXml(config, {
    attribute: "android:dataExtractionRules",
    name: "data_extraction_rules",
    xml: { main: RULES },
  });
};
