import { formatDistinctName } from "./names";

/** The dialog texts for giving `member` the role `role`. */
export function createRoleConfirmation(member, role, isViewer) {
  if (role === "admin") {
    return {
      icon: "shield-account-outline",
      title: `Make ${formatDistinctName(member)} an admin?`,
      message: "They’ll be able to change settings, remove members and delete the group.",
      confirmLabel: "Make admin",
      successMessage: `${member.displayName} is now an admin`,
    };
  }
  if (isViewer) {
    return {
      icon: "shield-off-outline",
      title: "Step down as admin?",
      message: "You’ll stay in the group. Only another admin can undo this.",
      confirmLabel: "Step down as admin",
      successMessage: "You’re no longer an admin",
    };
  }
  return {
    icon: "shield-off-outline",
    title: `Remove ${formatDistinctName(member)} as admin?`,
    message: "They’ll stay in the group as a member.",
    confirmLabel: "Remove as admin",
    successMessage: `${member.displayName} is no longer an admin`,
  };
}

/** The dialog texts for removing a person from the group. */
export function createRemovalConfirmation(person) {
  return {
    icon: "account-remove-outline",
    title: `Remove ${formatDistinctName(person)}?`,
    message:
      "Their thanks stay in the feed, and their invites and open requests are cancelled. They can come back only with a new invite from an admin.",
    confirmLabel: "Remove member",
    destructive: true,
    successMessage: `${person.displayName} was removed`,
  };
}
