import { registerRootComponent } from "expo";

import App from "./App";
import { createDeviceAdapters } from "./Src/Adapters/createDeviceAdapters";

const adapters = {
  ...createDeviceAdapters(),
  http: { baseUrl: process.env.EXPO_PUBLIC_API_URL },
};

adapters.splashScreen.keepVisible();

registerRootComponent(() => <App adapters={adapters} />);
