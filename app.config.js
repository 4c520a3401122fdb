const { version } = require("./package.json");

const APP_ID = "app.nods.mobile";
const NAVY = "#0D2847";
const LINK_PATH_PREFIXES = ["/invite/", "/give/"];

const CAMERA_PERMISSION = "Nods uses the camera to scan the QR code on a card or an invite.";
const FACE_ID_PERMISSION = "Nods uses Face ID to unlock the app and to sign you in.";
const PHOTOS_PERMISSION = "Nods uses the photo you choose as your profile photo.";

// Expo's template and the libraries' manifests add these. The system photo picker needs none.
const BLOCKED_ANDROID_PERMISSIONS = [
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "READ_MEDIA_IMAGES",
  "RECEIVE_BOOT_COMPLETED",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
];

const REQUIRED_REASONS_BY_API = {
  DiskSpace: "E174.1",
  FileTimestamp: "C617.1",
  SystemBootTime: "35F9.1",
  UserDefaults: "CA92.1",
};

const COLLECTED_DATA_TYPES = [
  "DeviceID",
  "EmailAddress",
  "Name",
  "OtherUserContent",
  "PhotosorVideos",
  "UserID",
];

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASONS_BY_API).map(([api, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
};

function getApiHostname() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!URL.canParse(apiUrl) || new URL(apiUrl).origin !== apiUrl) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's origin with no trailing slash, such as https://nods.example.com; received ${apiUrl}`,
    );
  }
  return new URL(apiUrl).hostname;
}

module.exports = () => {
  const hostname = getApiHostname();

  return {
    name: "Nods",
    slug: "nods",
    scheme: "nods",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    backgroundColor: NAVY,
    icon: "./Src/Assets/icon.png",
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: "1",
      associatedDomains: [`applinks:${hostname}`],
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        UIStatusBarStyle: "UIStatusBarStyleLightContent",
      },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: APP_ID,
      versionCode: 1,
      adaptiveIcon: { foregroundImage: "./Src/Assets/adaptive-icon.png", backgroundColor: NAVY },
      // The cache holds other members' names and messages, and the server can rebuild it.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: LINK_PATH_PREFIXES.map((pathPrefix) => ({
            scheme: "https",
            host: hostname,
            pathPrefix,
          })),
        },
      ],
    },
    plugins: [
      [
        "expo-camera",
        {
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        "expo-image-picker",
        {
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
          photosPermission: PHOTOS_PERMISSION,
        },
      ],
      // The app is English only, and a mirrored row would reverse "giver → recipient".
      ["expo-localization", { supportsRTL: false }],
      ["expo-local-authentication", { faceIDPermission: FACE_ID_PERMISSION }],
      [
        "expo-notifications",
        { icon: "./Src/Assets/notification-icon.png", color: NAVY, defaultChannel: "default" },
      ],
      ["expo-secure-store", { faceIDPermission: FACE_ID_PERMISSION }],
      [
        "expo-splash-screen",
        { image: "./Src/Assets/splash-icon.png", imageWidth: 120, backgroundColor: NAVY },
      ],
    ],
  };
};
