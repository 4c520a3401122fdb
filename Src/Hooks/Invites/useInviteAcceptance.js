import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useToast } from "../../Components/Toast/Toast";
import { useGetGroupsQuery } from "../../Services/groupService";
import { useAcceptInviteMutation } from "../../Services/inviteService";
import { usePendingLinkCleanup } from "../Links/usePendingLink";
import { useIsOnline } from "../Shared/useIsOnline";

const REFUSAL_STATUSES = [403, 404, 409];

/**
 * Accepts the invite as soon as the device is online, then replaces the screen with its group.
 * A link with `joinedGroupId` was redeemed before and may be the system's replay, so it joins a
 * non-member only after `confirmRejoin`.
 */
export function useInviteAcceptance(link) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const [acceptInvite, { data: group, error }] = useAcceptInviteMutation();
  const isRefused = REFUSAL_STATUSES.includes(error?.status);
  const { data: groups, isLoading: areGroupsLoading } = useGetGroupsQuery();
  const isStillMember = groups?.items.some(({ id }) => id === link.joinedGroupId);
  const [isRejoinConfirmed, setIsRejoinConfirmed] = useState(false);
  const canAccept = Boolean(!link.joinedGroupId || isStillMember || isRejoinConfirmed);
  usePendingLinkCleanup(isRefused);

  useEffect(() => {
    if (isOnline && canAccept) acceptInvite(link.token);
  }, [acceptInvite, canAccept, isOnline, link]);

  useEffect(() => {
    if (!group || !isFocused) return;
    showToast(`You’re in ${group.name}`);
    navigation.replace("GroupFeed", { groupId: group.id });
  }, [group, isFocused, navigation, showToast]);

  return {
    error,
    isRefused,
    needsConfirmation: !canAccept && !areGroupsLoading,
    confirmRejoin: () => setIsRejoinConfirmed(true),
    retry: () => acceptInvite(link.token),
  };
}
