import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { useToast } from "../../Components/Toast/Toast";
import { useGetGroupsQuery } from "../../Services/groupService";

const MESSAGE_FORMATTERS = {
  deleted: (groupName) => `${groupName} was deleted`,
  removed: (groupName) => `You were removed from ${groupName}`,
  left: (groupName) => `You left ${groupName}`,
};

/**
 * Returns to Groups, with a message, when a group on the navigation stack leaves the group list.
 * @returns {(event: { groupId: string, groupName: string, reason: string }) => void}
 *   Does the same for a `group_removed` event, which also tells the reason.
 */
export function useGroupRemoval() {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const groups = useGetGroupsQuery().data?.items;
  const previousGroups = useRef(groups);
  const reportedGroupIds = useRef(new Set());

  function closeGroupScreens(groupId) {
    const routes = navigation.getRootState()?.routes ?? [];
    const isGroupOpen = routes.some((route) => route.params?.groupId === groupId);
    if (isGroupOpen) navigation.dispatch(StackActions.popTo("Tabs", { screen: "Groups" }));
    return isGroupOpen;
  }

  const handleMissingGroup = useEffectEvent((group) => {
    const isReported = reportedGroupIds.current.delete(group.id);
    if (!isReported && closeGroupScreens(group.id)) {
      showToast(`You’re no longer in ${group.name}`, { tone: "info" });
    }
  });

  useEffect(() => {
    if (!groups) return;
    previousGroups.current
      ?.filter((group) => !groups.some(({ id }) => id === group.id))
      .forEach((group) => handleMissingGroup(group));
    previousGroups.current = groups;
  }, [groups]);

  return function reportGroupRemoval({ groupId, groupName, reason }) {
    if (groups?.some(({ id }) => id === groupId)) reportedGroupIds.current.add(groupId);
    closeGroupScreens(groupId);
    showToast(MESSAGE_FORMATTERS[reason](groupName), { tone: "info" });
  };
}
