import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useGetMembersQuery } from "../../Services/memberService";
import { useMe } from "../Shared/useMe";
import { useScreenQuery } from "../Shared/useScreenQuery";
import { usePendingLinkCleanup } from "./usePendingLink";

// 422 answers a group id that this server could not have issued.
const UNKNOWN_GROUP_STATUSES = [404, 422];

/** Members cached before `openedAt` may be out of date, so they decide nothing. */
function getOutcome({ data, error, cachedAt }, userId, openedAt) {
  if (UNKNOWN_GROUP_STATUSES.includes(error?.status)) return "notInGroup";
  if (!data || cachedAt < openedAt) return null;
  return data.items.some((member) => member.userId === userId) ? "give" : "holderLeft";
}

/**
 * Checks a card's link against the group's current members, and replaces the screen with Give when
 * the holder can be thanked. `outcome` is null until that is known.
 */
export function useGiveLink({ groupId, userId }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOwnCard = useMe().id === userId;
  const [openedAt] = useState(Date.now);
  const query = useScreenQuery(
    useGetMembersQuery(groupId, { skip: isOwnCard, refetchOnMountOrArgChange: true }),
  );
  const outcome = isOwnCard ? "ownCard" : getOutcome(query, userId, openedAt);
  usePendingLinkCleanup(outcome !== null);

  useEffect(() => {
    if (isFocused && outcome === "give") navigation.replace("Give", { groupId, toUserId: userId });
  }, [groupId, isFocused, navigation, outcome, userId]);

  return { outcome, query };
}
