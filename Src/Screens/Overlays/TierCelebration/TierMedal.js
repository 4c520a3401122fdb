import { View } from "react-native";

import Gradient from "../../../Components/Gradient/Gradient";
import Icon from "../../../Components/Icon/Icon";
import { useTheme } from "../../../Theme/theme";
import useStyles from "./TierCelebrationStyles";

const ICONS_BY_TIER = {
  Silver: "star-four-points",
  Gold: "star",
  Platinum: "diamond-stone",
  Black: "crown",
};

export default function TierMedal({ tier }) {
  const styles = useStyles();
  const { gradient, text } = useTheme().tiers[tier];

  return (
    <View aria-hidden style={styles.halo}>
      <View style={styles.halo}>
        <Gradient colors={gradient} style={styles.medal}>
          <View style={[styles.medalRing, { borderColor: text }]} />
          <Icon name={ICONS_BY_TIER[tier]} size={72} color={text} />
        </Gradient>
      </View>
    </View>
  );
}
