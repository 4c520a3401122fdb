import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Card from "../../Components/Card/Card";
import Gradient from "../../Components/Gradient/Gradient";
import { useTheme } from "../../Theme/theme";
import { formatNumber } from "../../Utils/amounts";
import { formatCalendarDate } from "../../Utils/dates";
import { formatCount } from "../../Utils/text";
import useStyles from "./RecapStyles";

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;

/** Eight columns leave each label about four characters of width. */
const LABEL_PROPS = { variant: "caption", align: "center", allowFontScaling: false };

function formatBarCount(count) {
  return count < 1000 ? String(count) : `${(count / 1000).toFixed(count < 10_000 ? 1 : 0)}k`;
}

function WeekBar({ week, maxCount, isCurrent }) {
  const styles = useStyles();
  const { colors, gradients } = useTheme();
  const { weekStart, giftCount } = week;
  const weekName = isCurrent ? "This week" : `Week of ${formatCalendarDate(weekStart)}`;
  const height = Math.max(MIN_BAR_HEIGHT, (giftCount / maxCount) * MAX_BAR_HEIGHT);
  const barColor = giftCount > 0 ? colors.primary : colors.neutralTint;

  return (
    <View
      accessible
      role="img"
      aria-label={`${weekName}: ${formatCount(giftCount, "gift")}`}
      style={styles.column}
    >
      <AppText {...LABEL_PROPS} weight="semibold">
        {formatBarCount(giftCount)}
      </AppText>
      <Gradient
        colors={isCurrent ? gradients.gold : [barColor, barColor]}
        style={[styles.bar, { height }]}
      />
      <AppText {...LABEL_PROPS} color="textSecondary" style={styles.barLabel}>
        {formatCalendarDate(weekStart, "d MMM").replace(" ", "\n")}
      </AppText>
    </View>
  );
}

/** `weeks` are oldest first and end with the current week. At least one has a gift. */
export default function WeeklyChart({ weeks }) {
  const styles = useStyles();
  const counts = weeks.map(({ giftCount }) => giftCount);
  const totalCount = counts.reduce((sum, count) => sum + count);

  return (
    <Card padded={false}>
      <View style={styles.strip}>
        <View style={styles.texts}>
          <AppText role="heading" variant="subheading" color="primary">
            Thanks per week
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {weeks.length === 1
              ? "Your group’s first week"
              : `${formatNumber(totalCount)} in ${weeks.length} weeks`}
          </AppText>
        </View>
        <View accessible>
          <AppText variant="heading" weight="bold" color="primary" align="right">
            {formatNumber(counts.at(-1))}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="right">
            this week
          </AppText>
        </View>
      </View>
      {weeks.length === 1 ? (
        <AppText color="textSecondary" style={styles.firstWeekNote}>
          The chart starts on Monday, when there’s a second week to compare.
        </AppText>
      ) : (
        <View style={styles.chart}>
          {weeks.map((week, index) => (
            <WeekBar
              key={week.weekStart}
              week={week}
              maxCount={Math.max(...counts)}
              isCurrent={index === weeks.length - 1}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
