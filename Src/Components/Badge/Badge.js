import { View } from "react-native";

import { useColor } from "../../Theme/theme";
import { TONES } from "../../Theme/tones";
import AppText from "../AppText/AppText";
import useStyles from "./BadgeStyles";

export default function Badge({ label, tone = "primary" }) {
  const styles = useStyles();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColor(background) }]}>
      <AppText variant="caption" weight="semibold" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}
