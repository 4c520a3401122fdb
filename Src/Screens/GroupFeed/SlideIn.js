import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const SLIDE_DISTANCE = 24;
const SLIDE_DURATION_MS = 320;

/** Plays when `animationKey` changes to a value. Recycled rows never mount, so `entering` would not. */
export default function SlideIn({ animationKey, children }) {
  const progress = useSharedValue(1);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE }],
  }));

  useEffect(() => {
    if (!animationKey) return;
    progress.set(
      withSequence(withTiming(0, { duration: 0 }), withTiming(1, { duration: SLIDE_DURATION_MS })),
    );
  }, [animationKey, progress]);

  return <Animated.View style={slideStyle}>{children}</Animated.View>;
}
