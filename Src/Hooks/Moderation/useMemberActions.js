import { useNavigation } from "@react-navigation/native";

import {
  useRemoveMemberMutation,
  useSetMemberRoleMutation,
} from "../../Services/administrationService";
import { createRemovalConfirmation, createRoleConfirmation } from "../../Utils/memberConfirmations";
import { isGroupAdmin } from "../../Utils/permissions";
import { useConfirmation } from "../Shared/useConfirmation";
import { useMe } from "../Shared/useMe";
import { useBlocking } from "./useBlocking";

/** `listActions(member)` gives the SettingsRow props of what the viewer may do about `member`. */
export function useMemberActions(group) {
  const navigation = useNavigation();
  const me = useMe();
  const [setMemberRole] = useSetMemberRoleMutation();
  const [removeMember] = useRemoveMemberMutation();
  const { createBlockConfirmation, createUnblockConfirmation } = useBlocking();
  const { confirm, dialogProps } = useConfirmation();
  const groupId = group.id;

  function createRoleAction(member) {
    const role = member.role === "admin" ? "member" : "admin";
    const confirmation = createRoleConfirmation(member, role, member.userId === me.id);
    const perform = () => setMemberRole({ groupId, userId: member.userId, role }).unwrap();
    return {
      icon: confirmation.icon,
      label: confirmation.confirmLabel,
      onPress: () => confirm({ ...confirmation, perform }),
    };
  }

  function createRemovalAction(member) {
    const perform = () => removeMember({ groupId, userId: member.userId }).unwrap();
    return {
      icon: "account-remove-outline",
      label: "Remove from group",
      destructive: true,
      onPress: () => confirm({ ...createRemovalConfirmation(member), perform }),
    };
  }

  function createBlockAction(member) {
    const confirmation = me.blockedUserIds.includes(member.userId)
      ? createUnblockConfirmation(member)
      : createBlockConfirmation(member);
    return {
      icon: confirmation.icon,
      label: confirmation.confirmLabel,
      onPress: () => confirm(confirmation),
    };
  }

  function createReportAction({ userId }) {
    return {
      icon: "flag-outline",
      label: "Report",
      onPress: () =>
        navigation.navigate("Report", { groupId, targetType: "member", targetId: userId }),
    };
  }

  function listActions(member) {
    const isOther = member.userId !== me.id;
    const canManage = isGroupAdmin(group) && member.isActive !== false;
    return [
      canManage && createRoleAction(member),
      isOther && createReportAction(member),
      isOther && createBlockAction(member),
      isOther && canManage && createRemovalAction(member),
    ].filter(Boolean);
  }

  return { listActions, dialogProps };
}
