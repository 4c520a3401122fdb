import { Pressable } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.98;
const PRESSED_OPACITY = 0.8;
const SPRING_CONFIG = { duration: 180, dampingRatio: 0.8 };

export default function SpringPressable({ role = "button", style, ...pressableProps }) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - PRESSED_SCALE) }],
  }));

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
