import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";

/** The insets of a phone with a notch and a home indicator. */
export const FAKE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

export function FakeSafeAreaProvider({ children }) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={FAKE_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
