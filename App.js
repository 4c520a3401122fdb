import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider } from "react-redux";

import ErrorBoundary from "./Src/Components/ErrorBoundary/ErrorBoundary";
import { ToastProvider } from "./Src/Components/Toast/Toast";
import { useStartup } from "./Src/Hooks/Session/useStartup";
import { AdaptersContext } from "./Src/Hooks/Shared/useAdapters";
import AppNavigation from "./Src/Navigation/AppNavigation";
import AppLockGate from "./Src/Screens/Overlays/AppLock/AppLockGate";
import { createAppStore } from "./Src/Store/createAppStore";
import { FONT_ASSETS } from "./Src/Theme/fonts";
import { ThemeProvider } from "./Src/Theme/theme";

function AppContent({ splashScreen }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isStateRestored = useStartup();
  const isReady = isStateRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) splashScreen.hide();
  }, [isReady, splashScreen]);

  if (!isReady) return null;

  return (
    <AppLockGate>
      <ToastProvider>
        <AppNavigation />
      </ToastProvider>
    </AppLockGate>
  );
}

export default function App({ adapters }) {
  const [store] = useState(() => createAppStore(adapters));

  return (
    <GestureHandlerRootView>
      <adapters.safeArea.Provider>
        <KeyboardProvider>
          {/* Every screen has a navy top edge, in both color schemes. */}
          <StatusBar style="light" />
          <ThemeProvider>
            <ErrorBoundary>
              <AdaptersContext value={adapters}>
                <Provider store={store}>
                  <AppContent splashScreen={adapters.splashScreen} />
                </Provider>
              </AdaptersContext>
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </adapters.safeArea.Provider>
    </GestureHandlerRootView>
  );
}
