import * as Linking from "expo-linking";

export const links = {
  getInitialUrl: () => Linking.getInitialURL(),
  /** Calls `listener(url)` for each link opened while the app runs. Returns the unsubscribe function. */
  subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
