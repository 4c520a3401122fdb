import AmountBadge from "../../Components/AmountBadge/AmountBadge";
import AppText from "../../Components/AppText/AppText";
import Avatar from "../../Components/Avatar/Avatar";
import Card from "../../Components/Card/Card";
import Coin from "../../Components/Coin/Coin";
import SpringPressable from "../../Components/SpringPressable/SpringPressable";
import { TITLES } from "../../Utils/titles";
import useStyles from "./WeeklyTitlesStyles";

export default function TitleCard({ award, onPress }) {
  const styles = useStyles();
  const { icon, description, formatValue } = TITLES[award.title];
  const valueText = formatValue(award.value);

  return (
    <Card style={styles.card}>
      <Coin size={60} icon={icon} style={styles.coin} />
      <AppText role="heading" variant="heading" color="primary" align="center">
        {award.title}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {description}
      </AppText>
      <SpringPressable
        aria-label={`${award.displayName}, ${valueText}`}
        onPress={onPress}
        style={styles.winner}
      >
        <Avatar person={award} size={38} ring />
        <AppText
          variant="label"
          align="left"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.winnerName}
        >
          {award.displayName}
        </AppText>
        <AmountBadge label={valueText} />
      </SpringPressable>
    </Card>
  );
}
