import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import Coin from "../Coin/Coin";
import useStyles from "./CoinBurstStyles";

const SPRING_CONFIG = { duration: 800, dampingRatio: 0.6 };

/** Resting offsets from the centre of the large coin. */
const SMALL_COINS = [
  { x: -132, y: -34, size: 26 },
  { x: -96, y: 2, size: 15 },
  { x: -112, y: 36, size: 20 },
  { x: -56, y: -52, size: 13 },
  { x: 64, y: -52, size: 18 },
  { x: 130, y: -16, size: 32 },
  { x: 88, y: 32, size: 20 },
];

function SmallCoin({ x, y, size, progress }) {
  const styles = useStyles();
  const flightStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${(x / 6) * progress.get()}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.smallCoin, flightStyle]}>
      <Coin size={size} />
    </Animated.View>
  );
}

/** `children` replaces the large coin; `spread` scales the vertical offsets to suit it. */
export default function CoinBurst({ icon, spread = 1, children }) {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const growStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.5 + progress.get() / 2 }] }));

  useEffect(() => {
    progress.set(withSpring(1, SPRING_CONFIG));
  }, [progress]);

  return (
    <View style={styles.stage}>
      {SMALL_COINS.map((coin) => (
        <SmallCoin key={coin.x} {...coin} y={coin.y * spread} progress={progress} />
      ))}
      <Animated.View style={growStyle}>{children ?? <Coin size={88} icon={icon} />}</Animated.View>
    </View>
  );
}
