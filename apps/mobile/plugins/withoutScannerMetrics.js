const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const TRANSPORT = "com.google.android.datatransport.runtime";
const SERVICES = [
  `${TRANSPORT}.backends.TransportBackendDiscovery`,
  `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const RECEIVERS = [`${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`];

/**
 * ML Kit, Android's barcode scanner, has no switch for the usage metrics that it sends to Google.
 * They leave through these components, so the manifest merger is told to drop them.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutScannerMetrics(config) {
  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = markRemoved(application.service ?? [], SERVICES);
    application.receiver = markRemoved(application.receiver ?? [], RECEIVERS);
    return mod;
  });
};

/** @typedef {{ $: { "android:name": string } }} Component */

/** @type {(components: Component[], names: string[]) => Component[]} */
const markRemoved = (components, names) => [
  ...components.filter((component) => !names.includes(component.$["android:name"])),
  ...names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
];
