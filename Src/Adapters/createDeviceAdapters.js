import AsyncStorage from "@react-native-async-storage/async-storage";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { appState } from "./appState";
import { biometrics } from "./biometrics";
import { camera } from "./camera";
import { clipboard } from "./clipboard";
import { clock } from "./clock";
import { device } from "./device";
import { fileCache } from "./fileCache";
import { haptics } from "./haptics";
import { links } from "./links";
import { network } from "./network";
import { photoPicker } from "./photoPicker";
import { screenPrivacy } from "./screenPrivacy";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";
import { socket } from "./socket";
import { splashScreen } from "./splashScreen";
import { wallet } from "./wallet";

/** The real adapters. The entry point adds `http` and `pushGateway`, which depend on the build. */
export function createDeviceAdapters() {
  return {
    appState,
    biometrics,
    camera,
    clipboard,
    clock,
    device,
    fileCache,
    haptics,
    links,
    network,
    photoPicker,
    safeArea: { Provider: SafeAreaProvider },
    screenPrivacy,
    secureStorage,
    sharing,
    socket,
    splashScreen,
    storage: AsyncStorage,
    wallet,
  };
}
