const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

/**
 * Writes an XML resource for each source set, and names it in an attribute of `<application>`.
 * @type {import("expo/config-plugins").ConfigPlugin<{ attribute: string, name: string, xml: Record<string, string> }>}
 */
module.exports = function withAndroidXml(config, { attribute, name, xml }) {
  config = withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$[attribute] = `@xml/${name}`;
    return mod;
  });
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      for (const [sourceSet, content] of Object.entries(xml)) {
        const folder = join(mod.modRequest.platformProjectRoot, "app/src", sourceSet, "res/xml");
        await mkdir(folder, { recursive: true });
        await writeFile(join(folder, `${name}.xml`), content);
      }
      return mod;
    },
  ]);
};
