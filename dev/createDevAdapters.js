import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { createDeviceAdapters } from "../Src/Adapters/createDeviceAdapters";
import { createEmitter } from "./Fakes/createEmitter";
import { createFakeAdapters, createFakeNetwork } from "./Fakes/createFakeAdapters";
import { createFakeBiometrics } from "./Fakes/createFakeBiometrics";
import { createFakePushGateway } from "./Fakes/createFakePushGateway";
import { connectFakesToBrowser } from "./Preview/connectFakesToBrowser";

const API_PORT = 8000;

/** While the dev panel's "Offline" is on, every call fails as it does with no connection. */
function createHttp(baseUrl, settings) {
  const sendRequest = axios.getAdapter("xhr");
  const createNetworkError = (config) =>
    new axios.AxiosError("Network Error", axios.AxiosError.ERR_NETWORK, config);

  return {
    baseUrl,
    adapter: (config) =>
      settings.isOffline ? Promise.reject(createNetworkError(config)) : sendRequest(config),
  };
}

/** The device's own adapters but push. The dev panel can also force offline and inject links. */
function createPhoneAdapters(settings) {
  const adapters = createDeviceAdapters();
  const [expoHost] = Constants.expoConfig.hostUri.split(":");

  const network = createFakeNetwork({ isOnline: !settings.isOffline });
  adapters.network.subscribe((isOnline) => network.setIsOnline(isOnline && !settings.isOffline));

  const urls = createEmitter();
  adapters.links.subscribe(urls.emit);

  return {
    ...adapters,
    http: createHttp(`http://${expoHost}:${API_PORT}`, settings),
    links: { ...adapters.links, subscribe: urls.subscribe, receiveUrl: urls.emit },
    network: Object.assign(network, { refresh: adapters.network.refresh }),
    pushGateway: createFakePushGateway(),
  };
}

function createPreviewAdapters(settings) {
  const { clipboard, device, socket } = createDeviceAdapters();
  // End-to-end tests set `nodsApiUrl` before the app loads, and drive the fakes by `nodsAdapters`.
  const baseUrl = window.nodsApiUrl ?? `http://${window.location.hostname}:${API_PORT}`;

  const adapters = {
    ...createFakeAdapters(),
    biometrics: createFakeBiometrics({ secretStorage: AsyncStorage, settings }),
    clipboard,
    device,
    http: createHttp(baseUrl, settings),
    network: createFakeNetwork({ isOnline: navigator.onLine && !settings.isOffline }),
    secureStorage: AsyncStorage,
    socket,
    storage: AsyncStorage,
  };
  adapters.links.initialUrl = window.location.href;
  if (!navigator.webdriver) connectFakesToBrowser(adapters);

  window.nodsAdapters = adapters;
  return adapters;
}

export function createDevAdapters(settings) {
  return Platform.OS === "web" ? createPreviewAdapters(settings) : createPhoneAdapters(settings);
}
