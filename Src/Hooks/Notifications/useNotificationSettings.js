import {
  useGetNotificationSettingsQuery,
  useSetGroupMutedMutation,
  useUpdateNotificationSettingsMutation,
} from "../../Services/notificationService";
import { useGroupList } from "../Groups/useGroupList";
import { useScreenQuery } from "../Shared/useScreenQuery";

export function useNotificationSettings() {
  const [updateSettings] = useUpdateNotificationSettingsMutation();
  const [setGroupMuted] = useSetGroupMutedMutation();

  return {
    query: useScreenQuery(useGetNotificationSettingsQuery()),
    groups: useGroupList(),
    saveSetting: (name, isOn) => updateSettings({ [name]: isOn }).unwrap(),
    saveGroupMuted: (groupId, isMuted) => setGroupMuted({ groupId, isMuted }).unwrap(),
  };
}
