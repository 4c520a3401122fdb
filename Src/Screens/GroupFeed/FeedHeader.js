import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import AppText from "../../Components/AppText/AppText";
import Header from "../../Components/Header/Header";
import IconButton from "../../Components/IconButton/IconButton";
import { formatAmount } from "../../Utils/amounts";
import { formatNextAllowance } from "../../Utils/dates";
import { formatCount } from "../../Utils/text";
import useStyles, { HEADER_OVERLAP } from "./GroupFeedStyles";

export const ESTIMATED_BALANCES_HEIGHT = 98;

const COLLAPSE_DURATION_MS = 200;
const MAX_FONT_SCALE = 1.3;

function Balance({ label, amount, note, color }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${formatAmount(amount)}. ${note}`}
      style={styles.balance}
    >
      <AppText variant="overline" color="onNavySecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
      <AppText
        variant="title"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.balanceAmount}
      >
        {formatAmount(amount)}
      </AppText>
      <AppText
        variant="caption"
        color="onNavySecondary"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {note}
      </AppText>
    </View>
  );
}

/** The balances overlap the list through a negative margin, so collapsing never resizes the list. */
export default function FeedHeader({
  group,
  isCollapsed,
  balancesHeight,
  onBalancesHeightChange,
  onBack,
  onOpenScreen,
}) {
  const styles = useStyles();
  const expansion = useSharedValue(1);
  const headerStyle = useAnimatedStyle(() => ({
    marginBottom: -expansion.get() * balancesHeight - HEADER_OVERLAP,
  }));
  const balancesStyle = useAnimatedStyle(() => ({
    height: expansion.get() * balancesHeight,
    opacity: expansion.get(),
  }));
  const memberCountText = formatCount(group.memberCount, "member");

  useEffect(() => {
    expansion.set(withTiming(isCollapsed ? 0 : 1, { duration: COLLAPSE_DURATION_MS }));
  }, [expansion, isCollapsed]);

  const actions = (
    <>
      {group.leaderboardOn && (
        <IconButton
          icon="trophy-outline"
          label="Leaderboard"
          variant="onNavy"
          onPress={() => onOpenScreen("Leaderboard")}
        />
      )}
      <IconButton
        icon="cog-outline"
        label="Group settings"
        hasBadge={group.openReportCount > 0}
        accessibilityHint={
          group.openReportCount > 0
            ? `${formatCount(group.openReportCount, "report")} to review`
            : undefined
        }
        variant="onNavy"
        onPress={() => onOpenScreen("GroupSettings")}
      />
    </>
  );

  return (
    <Animated.View style={[styles.header, headerStyle]}>
      <Header
        title={group.name}
        subtitle={isCollapsed ? `${formatAmount(group.givingBalance)} to give` : memberCountText}
        onBack={onBack}
        actions={actions}
      >
        <Animated.View aria-hidden={isCollapsed} style={[styles.balancesClip, balancesStyle]}>
          <View
            onLayout={(event) =>
              onBalancesHeightChange(event.nativeEvent.layout.height || balancesHeight)
            }
            style={styles.balancesPosition}
          >
            <View style={styles.balances}>
              <Balance
                label="To give"
                amount={group.givingBalance}
                note={formatNextAllowance(group)}
                color="onNavyGold"
              />
              <View style={styles.balanceDivider} />
              <Balance
                label="Received"
                amount={group.receivedBalance}
                note="Yours to keep"
                color="onNavy"
              />
            </View>
          </View>
        </Animated.View>
      </Header>
    </Animated.View>
  );
}
