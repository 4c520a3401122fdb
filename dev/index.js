import { registerRootComponent } from "expo";

import App from "../App";
import { createDevAdapters } from "./createDevAdapters";

const adapters = createDevAdapters();

adapters.splashScreen.keepVisible();

registerRootComponent(() => <App adapters={adapters} />);
