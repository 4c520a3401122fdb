import Animated, { FadeInUp } from "react-native-reanimated";

import Button from "../../Components/Button/Button";
import { useBottomPadding } from "../../Theme/useBottomPadding";
import useStyles from "./GroupFeedStyles";

export function GiveButton({ isOffline, onPress }) {
  const styles = useStyles();
  const bottom = useBottomPadding();

  return (
    <Button
      variant="gold"
      label={isOffline ? "Needs a connection" : "Give"}
      icon={isOffline ? "gift-off-outline" : "gift-outline"}
      disabled={isOffline}
      onPress={onPress}
      style={[styles.giveButton, isOffline && styles.offlineGiveButton, { bottom }]}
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
