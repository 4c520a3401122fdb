import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { useColor } from "../../Theme/theme";

const FILL_DURATION_MS = 600;

/** `progress` is clamped to 0..1. Without `label`, the bar is hidden from screen readers. */
export default function ProgressBar({
  progress,
  label,
  color = "primary",
  trackColor = "primaryTint",
  height = 8,
}) {
  const percentage = Math.min(100, Math.max(0, progress * 100));
  const filledPercentage = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${filledPercentage.get()}%` }));
  const shape = { height, borderRadius: height / 2 };

  useEffect(() => {
    filledPercentage.set(withTiming(percentage, { duration: FILL_DURATION_MS }));
  }, [filledPercentage, percentage]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[shape, { backgroundColor: useColor(trackColor) }]}
    >
      <Animated.View style={[shape, { backgroundColor: useColor(color) }, fillStyle]} />
    </View>
  );
}
