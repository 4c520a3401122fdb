import { View } from "react-native";

import { formatAmount } from "../../Utils/amounts";
import AppText from "../AppText/AppText";
import useStyles from "./AmountBadgeStyles";

export default function AmountBadge({ amount, label }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="subheading" weight="bold" color="onGoldTint" maxFontSizeMultiplier={1.4}>
        {label ?? formatAmount(amount)}
      </AppText>
    </View>
  );
}
