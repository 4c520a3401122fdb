import { useState } from "react";

import { useToast } from "../Components/Toast/Toast";
import { useGetGroupsQuery } from "../Services/groupService";
import {
  useGetNotificationSettingsQuery,
  useSetGroupMutedMutation,
  useUpdateNotificationSettingsMutation,
} from "../Services/notificationService";
import { getErrorMessage } from "../Utils/errors";
import { useScreenQuery } from "./useScreenQuery";

export function useNotificationSettings() {
  const { showToast } = useToast();
  const query = useScreenQuery(useGetNotificationSettingsQuery());
  const groups = useGetGroupsQuery().data?.items ?? [];
  const [updateSettings] = useUpdateNotificationSettingsMutation();
  const [setGroupMuted] = useSetGroupMutedMutation();
  // Keyed by setting name or group id. A native switch has already moved when it reports a change.
  const [pendingValues, setPendingValues] = useState({});

  async function saveValue(key, value, mutation) {
    setPendingValues((values) => ({ ...values, [key]: value }));
    const { error } = await mutation;
    setPendingValues((values) => ({ ...values, [key]: undefined }));
    if (error) showToast(getErrorMessage(error), { title: "Not saved", tone: "error" });
  }

  function createSwitch(key, savedValue, sendChange) {
    return {
      switchValue: pendingValues[key] ?? savedValue,
      disabled: query.isOffline || pendingValues[key] !== undefined,
      onSwitchChange: (value) => saveValue(key, value, sendChange(value)),
    };
  }

  return {
    query,
    groups,
    getKindSwitch: (name) =>
      createSwitch(name, query.data[name], (isOn) => updateSettings({ [name]: isOn })),
    getGroupSwitch: ({ id, isMuted }) =>
      createSwitch(id, !isMuted, (isOn) => setGroupMuted({ groupId: id, isMuted: !isOn })),
  };
}
