import { memo } from "react";
import { Pressable, View } from "react-native";

import { useIsNarrow } from "../../Theme/useIsNarrow";
import { formatAmount } from "../../Utils/amounts";
import { formatRelativeTime } from "../../Utils/dates";
import { canAddGift } from "../../Utils/gifts";
import { getShortName } from "../../Utils/names";
import AmountBadge from "../AmountBadge/AmountBadge";
import AppText from "../AppText/AppText";
import AvatarStack from "../AvatarStack/AvatarStack";
import Button from "../Button/Button";
import Card from "../Card/Card";
import GiftDirection from "../GiftDirection/GiftDirection";
import GiftReason from "../GiftReason/GiftReason";
import ReactionBar from "../ReactionBar/ReactionBar";
import SpringPressable from "../SpringPressable/SpringPressable";
import useStyles from "./GiftCardStyles";

const MAX_REASON_LINE_COUNT = 12;

/** Takes its props, `gift` aside, from `useGiftCardProps`. */
function GiftCard({
  gift,
  viewerId,
  sharedFirstNames,
  blockedUserIds,
  formerRecipientIds,
  isOnline,
  now,
  onOpen,
  onReact,
  onAddYours,
  onPressTag,
  style,
}) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const naming = { viewerId, sharedFirstNames };
  const [giverName, recipientName] = [gift.fromUser, gift.toUser].map((person) =>
    getShortName(person, naming),
  );
  const time = formatRelativeTime(gift.createdAt, now);

  return (
    <Card testID="gift-card" style={[styles.card, style]}>
      <SpringPressable
        aria-label={`${giverName} thanked ${recipientName}, ${formatAmount(gift.amount)}, ${time}, ${gift.ref}`}
        onPress={() => onOpen(gift)}
        style={styles.summary}
      >
        <AvatarStack people={isNarrow ? [gift.toUser] : [gift.fromUser, gift.toUser]} size={38} />
        <View style={styles.titles}>
          <GiftDirection gift={gift} wrap {...naming} />
          <View style={styles.details}>
            <AppText variant="caption" color="textSecondary">
              {time} ·{" "}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {gift.ref}
            </AppText>
          </View>
        </View>
        <AmountBadge amount={gift.amount} />
      </SpringPressable>
      <Pressable accessible={false} tabIndex={-1} onPress={() => onOpen(gift)}>
        <GiftReason
          gift={gift}
          blockedUserIds={blockedUserIds}
          onPressTag={onPressTag}
          numberOfLines={MAX_REASON_LINE_COUNT}
        />
      </Pressable>
      <ReactionBar
        gift={gift}
        onReact={onReact}
        trailing={
          isOnline &&
          canAddGift(gift, { viewerId, formerRecipientIds }) && (
            <Button
              variant="text"
              label="Add yours"
              aria-label={`Add yours for ${recipientName}`}
              onPress={() => onAddYours(gift)}
            />
          )
        }
      />
    </Card>
  );
}

export default memo(GiftCard);
