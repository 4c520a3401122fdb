import {
  useSetLeaderboardMutation,
  useUpdateGroupMutation,
} from "../../Services/administrationService";
import { useSetGroupMutedMutation } from "../../Services/notificationService";
import { useSettingSwitch } from "../Shared/useSettingSwitch";

/** Returns `updateGroup(changes)`, which rejects with the API error. */
export function useGroupUpdate(groupId) {
  const [updateGroup] = useUpdateGroupMutation();
  return (changes) => updateGroup({ groupId, ...changes }).unwrap();
}

export function useLeaderboardSwitch(group) {
  const [setLeaderboard] = useSetLeaderboardMutation();
  return useSettingSwitch(group.leaderboardOn, (leaderboardOn) =>
    setLeaderboard({ groupId: group.id, leaderboardOn }).unwrap(),
  );
}

export function useAdminOnlyInvitesSwitch(group) {
  const updateGroup = useGroupUpdate(group.id);
  return useSettingSwitch(group.invitesAdminOnly, (invitesAdminOnly) =>
    updateGroup({ invitesAdminOnly }),
  );
}

export function useMuteSwitch(group) {
  const [setGroupMuted] = useSetGroupMutedMutation();
  return useSettingSwitch(group.isMuted, (isMuted) =>
    setGroupMuted({ groupId: group.id, isMuted }).unwrap(),
  );
}
