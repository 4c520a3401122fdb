import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Coin from "../../Components/Coin/Coin";
import Gradient from "../../Components/Gradient/Gradient";
import QrCode from "../../Components/QrCode/QrCode";
import { useTheme } from "../../Theme/theme";
import { formatAmount } from "../../Utils/amounts";
import { getFirstName } from "../../Utils/names";
import useStyles from "./CardStyles";

function Balance({ label, amount, color }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.balance}>
      <AppText variant="overline" color={color}>
        {label}
      </AppText>
      <AppText variant="title" color={color}>
        {formatAmount(amount)}
      </AppText>
    </View>
  );
}

export default function CardFace({ me, group, giveUrl }) {
  const styles = useStyles();
  const { gradient, text: color } = useTheme().tiers[me.tier];

  return (
    <View style={styles.shadow}>
      <Gradient colors={gradient} style={styles.face}>
        <View style={styles.outerRing} />
        <View style={styles.innerRing} />
        <View style={styles.titleRow}>
          <Coin size={32} />
          <AppText
            variant="subheading"
            color={color}
            align="left"
            numberOfLines={2}
            style={styles.groupName}
          >
            {group.name}
          </AppText>
          <View style={[styles.tier, { borderColor: color }]}>
            <AppText variant="overline" color={color} maxFontSizeMultiplier={1.3}>
              {me.tier}
            </AppText>
          </View>
        </View>
        <AppText
          variant="heading"
          weight="bold"
          color={color}
          align="left"
          numberOfLines={2}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
          style={styles.name}
        >
          {me.displayName}
        </AppText>
        <View style={styles.balances}>
          <Balance label="To give" amount={group.givingBalance} color={color} />
          <Balance label="Received" amount={group.receivedBalance} color={color} />
        </View>
        <QrCode value={giveUrl} label={`QR code to thank ${me.displayName}`} />
        <AppText weight="medium" color={color} align="center">
          Scan to thank {getFirstName(me.displayName)}
        </AppText>
      </Gradient>
    </View>
  );
}
