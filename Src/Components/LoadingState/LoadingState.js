import { ActivityIndicator, View } from "react-native";

import { useTheme } from "../../Theme/theme";
import AppText from "../AppText/AppText";
import Coin from "../Coin/Coin";

/** For a screen that only waits before it leads to another, and so has no layout to preview. */
export default function LoadingState({ message }) {
  const { colors, spacing } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={message}
      style={{ alignItems: "center", gap: spacing.xl, paddingBottom: spacing.xxxl }}
    >
      <Coin size={88} />
      <AppText variant="heading" align="center">
        {message}
      </AppText>
      <ActivityIndicator aria-hidden color={colors.primary} />
    </View>
  );
}
