import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Avatar from "../../Components/Avatar/Avatar";
import Badge from "../../Components/Badge/Badge";
import ProgressBar from "../../Components/ProgressBar/ProgressBar";
import SpringPressable from "../../Components/SpringPressable/SpringPressable";
import { formatAmount } from "../../Utils/amounts";
import { formatRankLabel } from "../../Utils/rankings";
import useStyles from "./LeaderboardStyles";

export default function RankRow({ entry, topAmount, onPress }) {
  const styles = useStyles();

  return (
    <SpringPressable
      aria-label={formatRankLabel(entry)}
      onPress={() => onPress(entry)}
      style={styles.row}
    >
      <AppText variant="label" color="textSecondary" align="center" style={styles.rank}>
        {entry.amount > 0 ? entry.rank : "–"}
      </AppText>
      <Avatar person={entry} size={34} />
      <View style={styles.rowBody}>
        <View style={styles.rowTexts}>
          <AppText weight="medium" numberOfLines={1} style={styles.rowName}>
            {entry.name}
          </AppText>
          {entry.isViewer && <Badge tone="gold" label="You" />}
          <AppText variant="label" style={styles.rowAmount}>
            {formatAmount(entry.amount)}
          </AppText>
        </View>
        <ProgressBar progress={entry.amount / topAmount} height={6} />
      </View>
    </SpringPressable>
  );
}
