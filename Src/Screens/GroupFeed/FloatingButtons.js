import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "../../Components/Button/Button";
import { useTheme } from "../../Theme/theme";
import useStyles from "./GroupFeedStyles";

export function GiveButton({ isOffline, onPress }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Button
      variant="gold"
      label={isOffline ? "Needs a connection" : "Give"}
      icon={isOffline ? "gift-off-outline" : "gift-outline"}
      disabled={isOffline}
      onPress={onPress}
      style={[
        styles.giveButton,
        isOffline && styles.offlineGiveButton,
        { bottom: Math.max(insets.bottom + spacing.xs, spacing.lg) },
      ]}
    />
  );
}

export function NewThanksPill({ onPress }) {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeInUp} style={styles.pillPosition}>
      <Button
        label="New thanks"
        icon="arrow-up"
        size="medium"
        onPress={onPress}
        style={styles.pill}
      />
    </Animated.View>
  );
}
