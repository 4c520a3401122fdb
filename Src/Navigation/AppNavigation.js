import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo, useState } from "react";

import { DialogProvider } from "../Components/Dialog/DialogProvider";
import { SheetProvider } from "../Components/Sheet/SheetProvider";
import { useIncomingLinks } from "../Hooks/Links/usePendingLink";
import { useAuthStatus } from "../Hooks/Session/useAuthStatus";
import InviteSheetProvider from "../Screens/Overlays/InviteSheet/InviteSheetProvider";
import { useTheme } from "../Theme/theme";
import { navigationRef } from "./navigationRef";
import RootStack from "./RootStack";
import SignedInEffects from "./SignedInEffects";

function createNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { background, border, card, primary, text } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, border, card, primary, text } };
}

export default function AppNavigation() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const authStatus = useAuthStatus();
  const isSignedIn = authStatus === "signedIn";
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);
  useIncomingLinks();

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsNavigatorReady(true)}
      theme={navigationTheme}
    >
      <DialogProvider>
        <SheetProvider>
          <InviteSheetProvider isSignedIn={isSignedIn}>
            <RootStack authStatus={authStatus} />
          </InviteSheetProvider>
          {isSignedIn && isNavigatorReady && <SignedInEffects />}
        </SheetProvider>
      </DialogProvider>
    </NavigationContainer>
  );
}
