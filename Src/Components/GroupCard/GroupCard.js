import { Pressable, View } from "react-native";

import { useHasLargeText } from "../../Theme/useHasLargeText";
import { useIsNarrow } from "../../Theme/useIsNarrow";
import { formatAmount } from "../../Utils/amounts";
import { getCollapsedReasonLabel } from "../../Utils/gifts";
import { formatCount } from "../../Utils/text";
import AppText from "../AppText/AppText";
import AvatarStack from "../AvatarStack/AvatarStack";
import Button from "../Button/Button";
import Card from "../Card/Card";
import GiftDirection from "../GiftDirection/GiftDirection";
import Icon from "../Icon/Icon";
import SpringPressable from "../SpringPressable/SpringPressable";
import StatTile from "../StatTile/StatTile";
import useStyles from "./GroupCardStyles";

function LatestGift({ group, viewer }) {
  const styles = useStyles();
  const { latestGift, memberCount, sharedFirstNames } = group;

  if (!latestGift) {
    return (
      <AppText color="textSecondary" style={styles.latestText}>
        {memberCount === 1
          ? "Just you so far. Invite someone to thank."
          : "No thanks yet. Be the first."}
      </AppText>
    );
  }
  return (
    <View accessible style={styles.latestGift}>
      <GiftDirection
        gift={latestGift}
        viewerId={viewer.id}
        sharedFirstNames={sharedFirstNames}
        color="textSecondary"
        textStyle={styles.latestText}
        style={styles.latestNames}
      />
      <AppText
        color="textSecondary"
        align="left"
        numberOfLines={1}
        style={[styles.latestText, styles.flexible]}
      >
        {getCollapsedReasonLabel(latestGift, viewer.blockedUserIds) ??
          latestGift.reason.replaceAll("\n", " ")}
      </AppText>
    </View>
  );
}

export default function GroupCard({ group, viewer, isOffline, onOpen, onGive, onInvite, style }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const hasOneMember = group.memberCount === 1;
  const memberCountText = formatCount(group.memberCount, "member");

  return (
    <Card testID="group-card" padded={false} style={style}>
      <View style={styles.clip}>
        <SpringPressable
          aria-label={`${group.name}, ${memberCountText}`}
          onPress={onOpen}
          style={styles.strip}
        >
          <View style={styles.flexible}>
            <AppText variant="subheading" color="primary" align="left" numberOfLines={2}>
              {group.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {memberCountText}
            </AppText>
          </View>
          {!hasLargeText && (
            <AvatarStack
              people={isNarrow ? group.memberPreviews.slice(0, 2) : group.memberPreviews}
              size={34}
            />
          )}
          <Icon name="chevron-right" color="textSecondary" />
        </SpringPressable>
        <Pressable accessible={false} tabIndex={-1} onPress={onOpen} style={styles.body}>
          <View style={styles.row}>
            <StatTile label="To give" value={formatAmount(group.givingBalance)} tone="gold" />
            <StatTile label="Received" value={formatAmount(group.receivedBalance)} />
          </View>
          <LatestGift group={group} viewer={viewer} />
        </Pressable>
        <View style={[styles.row, styles.actions]}>
          {isOffline ? (
            <Button
              label="Needs a connection"
              icon="gift-off-outline"
              size="medium"
              disabled
              style={styles.flexible}
            />
          ) : (
            <>
              <Button
                label="Invite"
                aria-label={`Invite to ${group.name}`}
                icon="account-plus-outline"
                variant={hasOneMember ? "primary" : "outline"}
                size="medium"
                onPress={onInvite}
                style={styles.flexible}
              />
              <Button
                label="Give"
                aria-label={`Give in ${group.name}`}
                icon="gift-outline"
                variant={hasOneMember ? "outline" : "primary"}
                size="medium"
                onPress={onGive}
                style={styles.flexible}
              />
            </>
          )}
        </View>
        <View style={styles.bottomEdge} />
      </View>
    </Card>
  );
}
