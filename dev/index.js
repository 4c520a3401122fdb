import { registerRootComponent } from "expo";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import App from "../App";
import { splashScreen } from "../Src/Adapters/splashScreen";
import { ThemeProvider } from "../Src/Theme/theme";
import { createDevAdapters } from "./createDevAdapters";
import { loadDevSettings } from "./devSettings";
import DevPanel from "./Panel/DevPanel";
import { preparePreview } from "./Preview/preparePreview";

if (Platform.OS === "web") preparePreview();
splashScreen.keepVisible();

const environmentPromise = loadDevSettings().then((settings) => ({
  adapters: createDevAdapters(settings),
  settings,
}));

function DevApp() {
  const [environment, setEnvironment] = useState(null);

  useEffect(() => {
    environmentPromise.then(setEnvironment);
  }, []);

  if (!environment) return null;
  return (
    <>
      <App adapters={environment.adapters} />
      <ThemeProvider>
        <DevPanel {...environment} />
      </ThemeProvider>
    </>
  );
}

registerRootComponent(DevApp);
