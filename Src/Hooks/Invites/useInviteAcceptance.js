import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useToast } from "../../Components/Toast/Toast";
import { useAcceptInviteMutation } from "../../Services/inviteService";
import { usePendingLinkCleanup } from "../Links/usePendingLink";
import { useIsOnline } from "../Shared/useIsOnline";

const REFUSAL_STATUSES = [403, 404, 409];

/** Accepts the invite as soon as the device is online, then replaces the screen with its group. */
export function useInviteAcceptance(link) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const [acceptInvite, { data: group, error }] = useAcceptInviteMutation();
  const isRefused = REFUSAL_STATUSES.includes(error?.status);
  usePendingLinkCleanup(isRefused);

  useEffect(() => {
    if (isOnline) acceptInvite(link.token);
  }, [acceptInvite, isOnline, link]);

  useEffect(() => {
    if (!group) return;
    showToast(`You’re in ${group.name}`);
    navigation.replace("GroupFeed", { groupId: group.id });
  }, [group, navigation, showToast]);

  return { error, isRefused, retry: () => acceptInvite(link.token) };
}
