import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "./theme";

/** The padding that keeps a bottom-aligned control clear of the home indicator. */
export function useBottomPadding() {
  const { spacing } = useTheme();
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}
