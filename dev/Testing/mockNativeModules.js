import "@shopify/flash-list/jestSetup";

// FlashList's setup also replaces the list with an export that version 2.0.2 does not have.
jest.dontMock("@shopify/flash-list");

jest.mock("@gorhom/bottom-sheet", () => require("./Mocks/bottomSheet"));
jest.mock("react-native", () => require("./Mocks/reactNative"));
jest.mock("react-native-gesture-handler", () => ({
  GestureHandlerRootView: require("react-native").View,
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-reanimated", () => require("./Mocks/reanimated"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
