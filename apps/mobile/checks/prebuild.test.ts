import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { SIGN_IN } from "@dictation/protocol";
import plist from "@expo/plist";
import { AndroidConfig, XML } from "expo/config-plugins";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { APP_ROOT, NODE_MODULES, runExpo } from "./expoCli";

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** Asked for by Maven libraries whose manifests only Gradle fetches: biometric and installreferrer. */
const MAVEN_PERMISSIONS = [
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];

/** A copy of the app, since prebuild writes into its project. */
const project = mkdtempSync(join(tmpdir(), "dictation-prebuild-"));
const read = (path: string): string => readFileSync(join(project, path), "utf8");
let info: Record<string, unknown>;
let manifest: AndroidConfig.Manifest.AndroidManifest;
let application: AndroidConfig.Manifest.ManifestApplication;

beforeAll(async () => {
  for (const name of ["app.json", "package.json", "assets", "modules", "plugins"]) {
    cpSync(join(APP_ROOT, name), join(project, name), { recursive: true });
  }
  symlinkSync(NODE_MODULES, join(project, "node_modules"), "junction");
  await runExpo("cli", ["prebuild", "--no-install"], project);

  info = plist.parse(read("ios/Dictation/Info.plist"));
  manifest = await readAndroidManifestAsync(
    join(project, "android/app/src/main/AndroidManifest.xml"),
  );
  application = getMainApplicationOrThrow(manifest);
});

afterAll(() => rmSync(project, { recursive: true }));

function resourceNamedBy(attribute: string): Promise<XML.XMLObject> {
  return XML.parseXMLAsync(
    read(`android/app/src/main/res/${application.$[attribute]?.slice(1)}.xml`),
  );
}

async function linkedLibraryPermissions(): Promise<string[]> {
  const linked = await Promise.all(
    ["resolve", "react-native-config"].map((command) =>
      runExpo("autolinking", [command, "-p", "android", "--json"]),
    ),
  );
  const paths = [...linked.join().matchAll(/"sourceDir":("[^"]+")/g)]
    .map(([, folder]) => join(JSON.parse(folder!), "src/main/AndroidManifest.xml"))
    .filter((path) => existsSync(path));
  const manifests = await Promise.all(paths.map((path) => XML.readXMLAsync({ path })));
  return (manifests as (typeof manifest)[]).flatMap(AndroidConfig.Permissions.getPermissions);
}

describe("iOS", () => {
  test("allows cleartext to no other machine", () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
      NSExceptionDomains: { localhost: { NSExceptionAllowsInsecureHTTPLoads: true } },
    });
  });

  test("asks for four permissions, each with a reason of our own", () => {
    const reason = expect.stringMatching(/dictation.*\.$/);
    const asked = Object.entries(info).filter(([key]) => key.endsWith("UsageDescription"));
    expect(Object.fromEntries(asked)).toEqual({
      NSCameraUsageDescription: reason,
      NSLocalNetworkUsageDescription: reason,
      NSMicrophoneUsageDescription: reason,
      NSPhotoLibraryUsageDescription: reason,
    });
  });

  test("has no background mode", () => {
    expect(info).not.toHaveProperty("UIBackgroundModes");
  });

  test("opens our data neither to the Files app nor to backups", () => {
    expect(info).not.toHaveProperty("UIFileSharingEnabled");
    expect(info.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
  });

  test("fetches no updates", () => {
    expect(plist.parse(read("ios/Dictation/Supporting/Expo.plist"))).toMatchObject({
      EXUpdatesEnabled: false,
    });
  });
});

describe("Android", () => {
  test("holds only the permissions that we use, once the libraries' are merged in", async () => {
    const own = manifest.manifest["uses-permission"] ?? [];
    const merged = new Set([...MAVEN_PERMISSIONS, ...(await linkedLibraryPermissions())]);
    for (const { $: permission } of own) {
      if (permission["tools:node"] === "remove") merged.delete(permission["android:name"]);
      else merged.add(permission["android:name"]);
    }
    expect([...merged].sort()).toEqual(
      [
        "ACCESS_NETWORK_STATE",
        "CAMERA",
        "INTERNET",
        "RECORD_AUDIO",
        "VIBRATE",
        "WRITE_EXTERNAL_STORAGE",
      ].map((name) => `android.permission.${name}`),
    );
  });

  test("asks for storage only up to Android 9, where the camera needs it", () => {
    expect(manifest.manifest["uses-permission"]).toContainEqual({
      $: {
        "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
        "android:maxSdkVersion": "28",
        "tools:replace": "android:maxSdkVersion",
      },
    });
  });

  test("targets an API level at which an office on the LAN needs no ACCESS_LOCAL_NETWORK", () => {
    const target = /^targetSdk = "(\d+)"/m.exec(
      read("node_modules/react-native/gradle/libs.versions.toml"),
    );
    expect(Number(target?.[1])).toBeLessThan(37);
  });

  test("allows no cleartext in a release, and trusts a CA that was installed on the phone", async () => {
    expect(await resourceNamedBy("android:networkSecurityConfig")).toEqual({
      "network-security-config": {
        "base-config": [
          {
            $: { cleartextTrafficPermitted: "false" },
            "trust-anchors": [{ certificates: [{ $: { src: "system" } }, { $: { src: "user" } }] }],
          },
        ],
      },
    });
  });

  test("keeps files, records and secrets out of backups and device transfers", async () => {
    const ours = ["file", "database", "sharedpref"].map((domain) => ({ $: { domain, path: "." } }));
    const rules = [{ exclude: expect.arrayContaining(ours) }];
    expect(application.$["android:allowBackup"]).toBe("false");
    expect(await resourceNamedBy("android:dataExtractionRules")).toEqual({
      "data-extraction-rules": { "cloud-backup": rules, "device-transfer": rules },
    });
  });

  test("removes the scanner's metrics components, and adds no background service", () => {
    const components = [...(application.service ?? []), ...(application.receiver ?? [])];
    const removed = {
      $: {
        "android:name": expect.stringContaining("com.google.android.datatransport"),
        "tools:node": "remove",
      },
    };
    expect(components).toEqual([removed, removed, removed]);
  });

  test("raises the cap on stored records", () => {
    expect(read("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });

  test("fetches no updates", () => {
    expect(application["meta-data"]).toContainEqual({
      $: { "android:name": "expo.modules.updates.ENABLED", "android:value": "false" },
    });
  });
});

test("both phones open the address to which the office returns after sign-in", () => {
  const scheme = new URL(SIGN_IN.phone.redirectUri).protocol.slice(0, -1);
  expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain(scheme);
  expect(info.CFBundleURLTypes).toEqual([{ CFBundleURLSchemes: expect.arrayContaining([scheme]) }]);
});
