import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Card from "../../Components/Card/Card";
import Icon from "../../Components/Icon/Icon";
import { useHasLargeText } from "../../Theme/useHasLargeText";
import { getShortName } from "../../Utils/names";
import useStyles from "./GroupFeedStyles";

function describeTitles(titles, naming) {
  if (!titles?.length) return { heading: "Weekly titles", summary: "Won by giving" };
  const [winner] = titles;
  const verb = winner.userId === naming.viewerId ? "were" : "was";
  return {
    heading: "Last week’s titles",
    summary: `${getShortName(winner, naming)} ${verb} ${winner.title}`,
  };
}

export default function FeedHighlights({
  titles,
  viewerId,
  sharedFirstNames,
  onOpenTitles,
  onOpenRecap,
}) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { heading, summary } = describeTitles(titles, { viewerId, sharedFirstNames });

  return (
    <View style={[styles.highlights, !hasLargeText && styles.sideBySide]}>
      <Card
        padded={false}
        aria-label={`${heading}, ${summary}`}
        onPress={onOpenTitles}
        style={[styles.titlesBanner, !hasLargeText && styles.flexible]}
      >
        <Icon name="medal-outline" size={26} color="onGoldTint" />
        <View style={styles.flexible}>
          <AppText variant="label">{heading}</AppText>
          <AppText variant="caption" color="textSecondary" align="left" numberOfLines={2}>
            {summary}
          </AppText>
        </View>
        <Icon name="chevron-right" color="onGoldTint" />
      </Card>
      <Card
        padded={false}
        aria-label="Recap"
        onPress={onOpenRecap}
        style={[styles.recapTile, hasLargeText && styles.wideRecapTile]}
      >
        <Icon name="chart-box-outline" />
        <AppText variant="caption" weight="semibold" color="primary">
          Recap
        </AppText>
      </Card>
    </View>
  );
}
