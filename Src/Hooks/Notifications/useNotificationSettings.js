import { useGetGroupsQuery } from "../../Services/groupService";
import {
  useGetNotificationSettingsQuery,
  useSetGroupMutedMutation,
  useUpdateNotificationSettingsMutation,
} from "../../Services/notificationService";
import { useScreenQuery } from "../Shared/useScreenQuery";

export function useNotificationSettings() {
  const [updateSettings] = useUpdateNotificationSettingsMutation();
  const [setGroupMuted] = useSetGroupMutedMutation();

  return {
    query: useScreenQuery(useGetNotificationSettingsQuery()),
    groups: useGetGroupsQuery().data?.items ?? [],
    saveSetting: (name, isOn) => updateSettings({ [name]: isOn }).unwrap(),
    saveGroupMuted: (groupId, isMuted) => setGroupMuted({ groupId, isMuted }).unwrap(),
  };
}
