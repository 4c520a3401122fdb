import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useColor } from "../../Theme/theme";

const PULSE_DURATION_MS = 800;

export default function Skeleton({ width = "100%", height = 12, color = "primaryTint" }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: height / 2, backgroundColor: useColor(color) },
        pulseStyle,
      ]}
    />
  );
}
