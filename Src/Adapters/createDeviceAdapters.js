import AsyncStorage from "@react-native-async-storage/async-storage";

import { appState } from "./appState";
import { clipboard } from "./clipboard";
import { device } from "./device";
import { haptics } from "./haptics";
import { links } from "./links";
import { network } from "./network";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";
import { splashScreen } from "./splashScreen";

/** The real adapters. The entry point adds `http` and `pushGateway`, which depend on the build. */
export function createDeviceAdapters() {
  return {
    appState,
    clipboard,
    device,
    haptics,
    links,
    network,
    secureStorage,
    sharing,
    splashScreen,
    storage: AsyncStorage,
  };
}
