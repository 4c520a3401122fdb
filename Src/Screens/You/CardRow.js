import { useNavigation } from "@react-navigation/native";

import Chip from "../../Components/Chip/Chip";
import Gradient from "../../Components/Gradient/Gradient";
import Icon from "../../Components/Icon/Icon";
import IconButton from "../../Components/IconButton/IconButton";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import { useTheme } from "../../Theme/theme";
import { useIsNarrow } from "../../Theme/useIsNarrow";
import { formatAmount } from "../../Utils/amounts";
import useStyles from "./YouStyles";

export default function CardRow({ group, tier, isAdding, onAddToWallet }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { gradient, text: color } = useTheme().tiers[tier];
  const isNarrow = useIsNarrow();
  const givingText = `${formatAmount(group.givingBalance)} to give`;
  const receivedText = `${formatAmount(group.receivedBalance)} received`;
  const walletLabel = `Add to Wallet: ${group.name}`;
  const walletProps = { icon: "wallet-outline", disabled: isAdding, onPress: onAddToWallet };

  return (
    <SettingsRow
      leading={
        <Gradient colors={gradient} style={styles.cardThumbnail}>
          <Icon name="qrcode" color={color} />
        </Gradient>
      }
      label={group.name}
      description={`${givingText}\n${receivedText}`}
      aria-label={`Card for ${group.name}, ${givingText}, ${receivedText}`}
      chevron={false}
      onPress={() => navigation.navigate("Card", { groupId: group.id })}
      trailing={
        isNarrow ? (
          <IconButton label={walletLabel} {...walletProps} />
        ) : (
          <Chip accent label="Add to Wallet" aria-label={walletLabel} {...walletProps} />
        )
      }
    />
  );
}
