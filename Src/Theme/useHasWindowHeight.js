import { useWindowDimensions } from "react-native";

/** True when the window is at least `minHeight` tall, with `minHeight` scaled by the text size. */
export function useHasWindowHeight(minHeight) {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= minHeight;
}
