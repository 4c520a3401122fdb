import { createNavigationContainerRef } from "@react-navigation/native";

/** The root navigator, for code that runs outside any screen. */
export const navigationRef = createNavigationContainerRef();
