import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While `isActive`, Android's Back button calls `onBack` instead of navigating. */
export function useBackHandler(isActive, onBack) {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBack());
    return () => subscription.remove();
  }, [isActive]);
}
