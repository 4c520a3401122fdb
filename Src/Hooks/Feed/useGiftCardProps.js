import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useDispatch } from "react-redux";

import { useToast } from "../../Components/Toast/Toast";
import { reactToGift } from "../../Services/giftCache";
import { useGroup } from "../Groups/useGroup";
import { useAdapters } from "../Shared/useAdapters";
import { useCurrentMinute } from "../Shared/useCurrentMinute";
import { useIsOnline } from "../Shared/useIsOnline";
import { useMe } from "../Shared/useMe";

/** Every GiftCard prop but `gift`. Each keeps its identity, so memoized cards do not re-render. */
export function useGiftCardProps(groupId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const { group } = useGroup(groupId);
  const me = useMe();
  const isOnline = useIsOnline();
  const now = useCurrentMinute();

  const handlers = useMemo(
    () => ({
      onOpen: (gift) => navigation.push("GiftDetails", { giftId: gift.id }),
      onAddYours: (gift) => navigation.push("Give", { groupId, toUserId: gift.toUser.id }),
      onPressTag: (tag) => navigation.push("GroupFeed", { groupId, searchText: tag }),
      async onReact(gift, emoji, hasReacted) {
        haptics.playSelection();
        const error = await dispatch(reactToGift({ groupId, giftId: gift.id, emoji, hasReacted }));
        if (error) showToast(error.message, { tone: "error", title: "Your reaction wasn’t saved" });
      },
    }),
    [dispatch, groupId, haptics, navigation, showToast],
  );

  const viewerId = me?.id;
  const blockedUserIds = me?.blockedUserIds;
  const sharedFirstNames = group?.sharedFirstNames;
  const formerRecipientIds = group?.formerRecipientIds;
  return useMemo(
    () => ({
      ...handlers,
      viewerId,
      blockedUserIds,
      sharedFirstNames,
      formerRecipientIds,
      isOnline,
      now,
    }),
    [handlers, viewerId, blockedUserIds, sharedFirstNames, formerRecipientIds, isOnline, now],
  );
}
