import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import createConfig from "./app.config";

const HOSTNAME = "nods.example.com";

let config;
let infoPlist;
let entitlements;
let manifest;

beforeAll(() => {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: `https://${HOSTNAME}` },
  });
  config = JSON.parse(output);
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
});

function listAndroidPermissions({ isBlocked }) {
  return manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isBlocked)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

test.each(["", "nods.example.com", "https://nods.example.com/"])(
  "the config throws for EXPO_PUBLIC_API_URL=%j",
  (apiUrl) => {
    const environment = jest.replaceProperty(process, "env", { EXPO_PUBLIC_API_URL: apiUrl });

    expect(createConfig).toThrow(/EXPO_PUBLIC_API_URL must be/);

    environment.restore();
  },
);

test("every image that the config names exists", () => {
  const imagePaths = JSON.stringify(config).match(/Src\/Assets\/[\w-]+\.png/g);

  expect(imagePaths.length).toBeGreaterThanOrEqual(4);
  expect(imagePaths.filter((imagePath) => !existsSync(path.resolve(imagePath)))).toEqual([]);
});

test("both platforms use one identifier", () => {
  expect([config.ios.bundleIdentifier, manifest.$.package]).toEqual([
    "app.nods.mobile",
    "app.nods.mobile",
  ]);
});

test("iOS has a usage description for each permission in use, and no other", () => {
  const descriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith("Description"));

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Nods uses the camera/),
    NSFaceIDUsageDescription: expect.stringMatching(/^Nods uses Face ID/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Nods uses the photo/),
    // expo-dev-client adds this key, and removes it from release builds.
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
  });
});

test("neither platform mirrors the layout for a right-to-left system language", () => {
  const { string: androidStrings } = config._internal.modResults.android.strings.resources;

  expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(androidStrings.find(({ $ }) => $.name === "ExpoLocalization_supportsRTL")._).toBe("false");
});

test("iOS allows no cleartext traffic to the internet", () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("the privacy manifest gives the required reasons and declares no tracking", () => {
  const { NSPrivacyAccessedAPITypes, NSPrivacyTracking } = config.ios.privacyManifests;

  expect(NSPrivacyTracking).toBe(false);
  expect(NSPrivacyAccessedAPITypes.flatMap((api) => api.NSPrivacyAccessedAPITypeReasons)).toEqual(
    expect.arrayContaining(["CA92.1", "C617.1", "35F9.1"]),
  );
});

test("Android requests only the permissions in use", () => {
  expect(listAndroidPermissions({ isBlocked: false })).toEqual([
    "CAMERA",
    "INTERNET",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
  ]);
});

test("Android blocks the storage, media, audio and overlay permissions of libraries", () => {
  expect(listAndroidPermissions({ isBlocked: true })).toEqual(
    expect.arrayContaining([
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ]),
  );
});

test("iOS handles the nods scheme and the server's universal links", () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("nods");
  expect(entitlements["com.apple.developer.associated-domains"]).toEqual([`applinks:${HOSTNAME}`]);
});

test("Android verifies app links for the invite and give paths only", () => {
  const intentFilters = manifest.application[0].activity[0]["intent-filter"];

  const verifiedUrls = intentFilters
    .filter(({ $ }) => $?.["android:autoVerify"] === "true")
    .flatMap(({ data }) => data)
    .map(({ $ }) => `${$["android:scheme"]}://${$["android:host"]}${$["android:pathPrefix"]}`);

  expect(verifiedUrls).toEqual([`https://${HOSTNAME}/invite/`, `https://${HOSTNAME}/give/`]);
});
