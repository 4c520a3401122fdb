import { useWindowDimensions } from "react-native";

const NARROW_WIDTH = 360;

/** True on a small phone, or when large text leaves as little room. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < NARROW_WIDTH;
}
