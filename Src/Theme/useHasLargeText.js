import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.35;

/** True when the system text size leaves no room for two texts side by side. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
