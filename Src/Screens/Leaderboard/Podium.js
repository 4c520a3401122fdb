import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Avatar from "../../Components/Avatar/Avatar";
import Icon from "../../Components/Icon/Icon";
import SpringPressable from "../../Components/SpringPressable/SpringPressable";
import { formatAmount } from "../../Utils/amounts";
import { formatRankLabel } from "../../Utils/rankings";
import useStyles from "./LeaderboardStyles";

export const PODIUM_SIZE = 3;

/** Entry indexes from left to right. */
const COLUMN_ORDER = [1, 0, 2];

const STEP_HEIGHTS_BY_RANK = { 1: 72, 2: 54, 3: 42 };

/** Hidden from screen readers, since the entry's label states its rank. */
function Step({ rank, isOccupied }) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.step, rank === 1 && styles.topStep, { height: STEP_HEIGHTS_BY_RANK[rank] }]}
    >
      {isOccupied && (
        <AppText variant="heading" weight="bold" color="onNavy" maxFontSizeMultiplier={1.2}>
          {rank}
        </AppText>
      )}
    </View>
  );
}

/** The first three entries. Equal ranks get equal steps, and a missing entry an empty one. */
export default function Podium({ entries, onPressEntry }) {
  const styles = useStyles();

  function renderColumn(index) {
    const entry = entries[index];
    if (!entry) {
      return (
        <View key={index} style={styles.column}>
          <View style={styles.emptyAvatar} />
          <Step rank={index + 1} />
        </View>
      );
    }

    const isFirst = entry.rank === 1;
    return (
      <View key={index} style={styles.column}>
        <SpringPressable
          aria-label={formatRankLabel(entry)}
          onPress={() => onPressEntry(entry)}
          style={styles.podiumEntry}
        >
          {isFirst && <Icon name="crown" size={26} color="onNavyGold" />}
          <Avatar
            person={entry}
            size={isFirst ? 64 : 52}
            ring
            ringColor={entry.isViewer ? "onNavyGold" : "white"}
          />
          <AppText variant="label" color="onNavy" numberOfLines={1} style={styles.podiumName}>
            {entry.isViewer ? "You" : entry.name}
          </AppText>
          <AppText variant="label" color="onNavyGold">
            {formatAmount(entry.amount)}
          </AppText>
        </SpringPressable>
        <Step rank={entry.rank} isOccupied />
      </View>
    );
  }

  return <View style={styles.podium}>{COLUMN_ORDER.map(renderColumn)}</View>;
}
