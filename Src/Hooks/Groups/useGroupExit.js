import { useNavigation } from "@react-navigation/native";

import {
  useDeleteGroupMutation,
  useLeaveGroupMutation,
  useSetMemberRoleMutation,
} from "../../Services/administrationService";
import { formatDistinctName } from "../../Utils/names";
import { useConfirmation } from "../Shared/useConfirmation";
import { useMe } from "../Shared/useMe";

const LEAVE_MESSAGE =
  "Your thanks stay in the feed, and your open requests are cancelled. If you rejoin, your balances come back.";

/** The ways out of a group. Each confirms in one dialog, then returns to the Groups tab. */
export function useGroupExit(group) {
  const navigation = useNavigation();
  const me = useMe();
  const [leaveGroup] = useLeaveGroupMutation();
  const [deleteGroup] = useDeleteGroupMutation();
  const [setMemberRole] = useSetMemberRoleMutation();
  const { confirm, dialogProps } = useConfirmation();
  const groupId = group.id;

  async function exitAfter(request) {
    await request.unwrap();
    navigation.popTo("Tabs", { screen: "Groups" });
  }

  const leaveConfirmation = {
    icon: "exit-to-app",
    title: `Leave ${group.name}?`,
    message: LEAVE_MESSAGE,
    confirmLabel: "Leave group",
    destructive: true,
    perform: () => exitAfter(leaveGroup({ groupId, userId: me.id })),
    successMessage: `You left ${group.name}`,
  };

  /** With `members` not loaded yet, the server's refusal covers the last admin. */
  function confirmLeave(members = []) {
    const admins = members.filter(({ role }) => role === "admin");
    if (group.memberCount === 1) {
      confirm({
        ...leaveConfirmation,
        message: "You’re its only member, so leaving deletes the group and its feed for good.",
        confirmLabel: "Leave and delete",
      });
    } else if (admins.length === 1 && admins[0].userId === me.id) {
      confirm({
        icon: "shield-account-outline",
        title: "Name another admin first",
        message: `You’re the only admin of ${group.name}. Choose who takes over, then you can leave.`,
        confirmLabel: "Choose an admin",
        perform: () => navigation.navigate("NewAdmin", { groupId }),
      });
    } else {
      confirm(leaveConfirmation);
    }
  }

  function confirmHandOver(member) {
    confirm({
      ...leaveConfirmation,
      title: `Make ${formatDistinctName(member)} admin and leave?`,
      confirmLabel: "Make admin and leave",
      async perform() {
        await setMemberRole({ groupId, userId: member.userId, role: "admin" }).unwrap();
        await leaveConfirmation.perform();
      },
    });
  }

  /** The caller renders the field for the name, and disables the button until it matches. */
  function confirmDelete() {
    confirm({
      icon: "trash-can-outline",
      title: `Delete ${group.name}?`,
      message:
        "The group and its feed disappear for every member, and its invites and open requests are cancelled. This can’t be undone.",
      confirmLabel: "Delete for everyone",
      destructive: true,
      perform: () => exitAfter(deleteGroup({ groupId, confirmName: group.name })),
      successMessage: `${group.name} was deleted`,
    });
  }

  return { confirmLeave, confirmHandOver, confirmDelete, dialogProps };
}
