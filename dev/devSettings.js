import AsyncStorage from "@react-native-async-storage/async-storage";

const STORAGE_KEY = "devSettings";

const DEFAULT_SETTINGS = {
  isOffline: false,
  biometricDevice: "faceId",
  biometricResult: "success",
};

/** Resolves to the mutable settings that the dev panel and the fakes share. */
export async function loadDevSettings() {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) };
}

/** Applies `changes` to `settings` in place, and persists them across reloads. */
export function saveDevSettings(settings, changes) {
  Object.assign(settings, changes);
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
