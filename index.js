import { registerRootComponent } from "expo";

import App from "./App";
import { createDeviceAdapters } from "./Src/Adapters/createDeviceAdapters";
import { pushGateway } from "./Src/Adapters/pushGateway";

const adapters = {
  ...createDeviceAdapters(),
  http: { baseUrl: process.env.EXPO_PUBLIC_API_URL },
  pushGateway,
};

adapters.splashScreen.keepVisible();

registerRootComponent(() => <App adapters={adapters} />);
