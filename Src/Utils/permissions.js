export function isGroupAdmin(group) {
  return group.viewerRole === "admin";
}

/** Whether the viewer may create and resend invites in `group`. */
export function canInvite(group) {
  return isGroupAdmin(group) || !group.invitesAdminOnly;
}
