import * as SplashScreen from "expo-splash-screen";

export const splashScreen = {
  keepVisible: () => SplashScreen.preventAutoHideAsync(),
  hide: () => SplashScreen.hide(),
};
