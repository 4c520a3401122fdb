import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { createDeviceAdapters } from "../Src/Adapters/createDeviceAdapters";
import { createFakeAppState, createFakeLinks, createFakeSharing } from "./Fakes/createFakeAdapters";

const API_PORT = 8000;

function createPhoneAdapters() {
  const [expoHost] = Constants.expoConfig.hostUri.split(":");
  return { ...createDeviceAdapters(), http: { baseUrl: `http://${expoHost}:${API_PORT}` } };
}

function createPreviewAdapters() {
  const adapters = {
    ...createDeviceAdapters(),
    appState: createFakeAppState(),
    http: { baseUrl: window.nodsApiUrl ?? `http://${window.location.hostname}:${API_PORT}` },
    links: createFakeLinks({ initialUrl: window.location.href }),
    secureStorage: AsyncStorage,
    sharing: createFakeSharing(),
  };
  // End-to-end tests drive the fakes through this global, and set `nodsApiUrl` before the app loads.
  window.nodsAdapters = adapters;
  return adapters;
}

export function createDevAdapters() {
  return Platform.OS === "web" ? createPreviewAdapters() : createPhoneAdapters();
}
