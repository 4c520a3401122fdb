import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Gradient from "../../Components/Gradient/Gradient";
import ProgressBar from "../../Components/ProgressBar/ProgressBar";
import { useTheme } from "../../Theme/theme";
import { formatNumber } from "../../Utils/amounts";
import { formatCount } from "../../Utils/text";
import useStyles from "./YouStyles";

// The card is in the header, which does not scroll.
const MAX_FONT_SCALE = 1.3;
const TRACK_ALPHA_HEX = "2E";

export default function StatusCard({ me }) {
  const styles = useStyles();
  const { tier, statusPoints, tierMinPoints, nextTier, nextTierPoints } = me;
  const { gradient, text: color } = useTheme().tiers[tier];
  const textProps = { color, maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <Gradient colors={gradient} style={styles.statusCard}>
      <View style={styles.statusFigures}>
        <View accessible>
          <AppText variant="overline" {...textProps}>
            Status
          </AppText>
          <AppText variant="title" {...textProps}>
            {tier}
          </AppText>
        </View>
        <View accessible>
          <AppText variant="overline" align="right" {...textProps}>
            Points
          </AppText>
          <AppText variant="title" align="right" {...textProps}>
            {formatNumber(statusPoints)}
          </AppText>
        </View>
      </View>
      <ProgressBar
        label={nextTier && `Progress to ${nextTier}`}
        progress={nextTier ? (statusPoints - tierMinPoints) / (nextTierPoints - tierMinPoints) : 1}
        color={color}
        trackColor={`${color}${TRACK_ALPHA_HEX}`}
      />
      <AppText variant="caption" weight="medium" style={styles.statusCaption} {...textProps}>
        {nextTier
          ? `${formatCount(nextTierPoints - statusPoints, "point")} to ${nextTier}`
          : "You’ve reached the top tier"}
      </AppText>
    </Gradient>
  );
}
