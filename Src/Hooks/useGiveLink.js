import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useGetMembersQuery } from "../Services/memberService";
import { useMe } from "./useMe";
import { usePendingLinkCleanup } from "./usePendingLink";
import { useScreenQuery } from "./useScreenQuery";

// 422 answers a group id that this server could not have issued.
const UNKNOWN_GROUP_STATUSES = [404, 422];

function getOutcome({ data, error, isFetching }, userId) {
  if (UNKNOWN_GROUP_STATUSES.includes(error?.status)) return "notInGroup";
  if (isFetching || error || !data) return null;
  return data.items.some((member) => member.userId === userId) ? "give" : "holderLeft";
}

/**
 * Checks a card's link against the group's current members, and replaces the screen with Give when
 * the holder can be thanked. `outcome` is null until that is known.
 */
export function useGiveLink({ groupId, userId }) {
  const navigation = useNavigation();
  const isOwnCard = useMe().id === userId;
  const membersQuery = useGetMembersQuery(groupId, {
    skip: isOwnCard,
    refetchOnMountOrArgChange: true,
  });
  const query = useScreenQuery(membersQuery);
  const outcome = isOwnCard
    ? "ownCard"
    : getOutcome({ ...query, isFetching: membersQuery.isFetching }, userId);
  usePendingLinkCleanup(outcome !== null);

  useEffect(() => {
    if (outcome === "give") navigation.replace("Give", { groupId, toUserId: userId });
  }, [groupId, navigation, outcome, userId]);

  return { outcome, query };
}
