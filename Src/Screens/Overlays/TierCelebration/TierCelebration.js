import { useEffect } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import AppText from "../../../Components/AppText/AppText";
import Button from "../../../Components/Button/Button";
import CoinBurst from "../../../Components/CoinBurst/CoinBurst";
import { DialogPortal } from "../../../Components/Dialog/DialogProvider";
import Screen from "../../../Components/Screen/Screen";
import { useAdapters } from "../../../Hooks/Shared/useAdapters";
import { formatCount } from "../../../Utils/text";
import { useAnnouncement } from "../../../Utils/useAnnouncement";
import { useBackHandler } from "../../../Utils/useBackHandler";
import useStyles from "./TierCelebrationStyles";
import TierMedal from "./TierMedal";

const FADE_IN = FadeIn.duration(240);

function describeNextTier({ nextTier, nextTierPoints, statusPoints }) {
  if (!nextTier) return "There is no higher tier. Thank you!";
  return `${formatCount(nextTierPoints - statusPoints, "point")} to ${nextTier}`;
}

export default function TierCelebration({ me, onFinish }) {
  const styles = useStyles();
  const { haptics } = useAdapters();
  const title = `You reached ${me.tier}`;
  useAnnouncement(title);
  useBackHandler(true, onFinish);

  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  return (
    <DialogPortal>
      <Animated.View
        entering={FADE_IN}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onFinish}
        style={styles.overlay}
      >
        <Screen
          tone="navy"
          centered
          contentStyle={styles.content}
          footer={<Button label="Continue" variant="gold" onPress={onFinish} />}
        >
          <CoinBurst spread={2.2}>
            <TierMedal tier={me.tier} />
          </CoinBurst>
          <View style={styles.texts}>
            <AppText variant="overline" color="onNavyGold" align="center">
              New tier
            </AppText>
            <AppText role="heading" variant="title" color="onNavy" align="center">
              {title}
            </AppText>
            <AppText variant="bodyLarge" color="onNavySecondary" align="center">
              {`${formatCount(me.statusPoints, "point")} of giving and getting thanks. Your cards have a new colour to match.`}
            </AppText>
          </View>
          <View style={styles.nextTier}>
            <AppText variant="label" color="onNavy" align="center">
              {describeNextTier(me)}
            </AppText>
          </View>
        </Screen>
      </Animated.View>
    </DialogPortal>
  );
}
