/** The dialog texts for giving `member` the role `role`. */
export function createRoleConfirmation({ displayName }, role, isViewer) {
  if (role === "admin") {
    return {
      icon: "shield-account-outline",
      title: `Make ${displayName} an admin?`,
      message: "They’ll be able to change settings, remove members and delete the group.",
      confirmLabel: "Make admin",
      successMessage: `${displayName} is now an admin`,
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
    title: `Remove ${displayName} as admin?`,
    message: "They’ll stay in the group as a member.",
    confirmLabel: "Remove as admin",
    successMessage: `${displayName} is no longer an admin`,
  };
}

/** The dialog texts for removing a person from the group. */
export function createRemovalConfirmation({ displayName }) {
  return {
    icon: "account-remove-outline",
    title: `Remove ${displayName}?`,
    message:
      "Their thanks stay in the feed, and their invites and open requests are cancelled. They can come back only with a new invite from an admin.",
    confirmLabel: "Remove member",
    destructive: true,
    successMessage: `${displayName} was removed`,
  };
}
