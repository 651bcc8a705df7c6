const withAndroidXml = require("./withAndroidXml");

/** @type {(cleartext: boolean) => string} */
const policy = (cleartext) => `<network-security-config>
  <base-config cleartextTrafficPermitted="${cleartext}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/**
 * Forbids cleartext on Android, and trusts a CA that the office has installed on the phone, as iOS
 * and the browser that shows the sign-in page do. Debug builds need cleartext to reach Metro.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withOfficeTls(config) {
  return withAndroidXml(config, {
    attribute: "android:networkSecurityConfig",
    name: "network_security_config",
    xml: { main: policy(false), debug: policy(true), debugOptimized: policy(true) },
  });
};
