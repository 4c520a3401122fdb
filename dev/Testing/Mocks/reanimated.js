import { useState } from "react";
import { View } from "react-native";

// Animations finish at once. The packaged mock loads all 300 modules of the library in every test
// file, and its shared values do not persist across renders.

function createSharedValue(initialValue) {
  let value = initialValue;
  return {
    get: () => value,
    set(newValue) {
      value = newValue;
    },
  };
}

const layoutAnimation = { duration: () => layoutAnimation };

const getTargetValue = (targetValue) => targetValue;

export default { View, createAnimatedComponent: (Component) => Component };

export const FadeIn = layoutAnimation;
export const FadeInUp = layoutAnimation;
export const useAnimatedStyle = (createStyle) => createStyle();
export const useSharedValue = (initialValue) => useState(() => createSharedValue(initialValue))[0];
export const withRepeat = getTargetValue;
export const withSequence = (...targetValues) => targetValues.at(-1);
export const withSpring = getTargetValue;
export const withTiming = getTargetValue;
