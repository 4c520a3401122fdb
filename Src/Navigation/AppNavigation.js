import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";

import { DialogProvider } from "../Components/Dialog/Dialog";
import { useAuthStatus } from "../Hooks/useAuthStatus";
import { useTheme } from "../Theme/theme";
import { navigationRef } from "./navigationRef";
import RootStack from "./RootStack";

function createNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { background, border, card, primary, text } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, border, card, primary, text } };
}

export default function AppNavigation() {
  const theme = useTheme();
  const authStatus = useAuthStatus();

  return (
    <NavigationContainer ref={navigationRef} theme={createNavigationTheme(theme)}>
      <DialogProvider>
        <BottomSheetModalProvider>
          <RootStack authStatus={authStatus} />
        </BottomSheetModalProvider>
      </DialogProvider>
    </NavigationContainer>
  );
}
