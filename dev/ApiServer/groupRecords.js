import { randomBytes, randomUUID } from "node:crypto";

import { ApiError } from "./ApiError";
import { findById, publishToGroup, requireMembership } from "./queries";
import { getTimestamp } from "./records";
import { PUBLIC_URL } from "./serializers";

const HOUR_MS = 60 * 60 * 1000;
const INVITE_LIFETIME_MS = 14 * 24 * HOUR_MS;

export const getInviteUrl = (invite) => `${PUBLIC_URL}/invite/${invite.token}`;

export function getSendTimes() {
  return {
    lastSentAt: getTimestamp(),
    canResendAt: getTimestamp(HOUR_MS),
    expiresAt: getTimestamp(INVITE_LIFETIME_MS),
  };
}

export function addInvite(state, { group, inviter, ...fields }) {
  const invite = {
    id: randomUUID(),
    groupId: group.id,
    inviterId: inviter.id,
    token: randomBytes(16).toString("base64url"),
    email: null,
    reusable: false,
    state: "pending",
    sentCount: 1,
    joinCount: 0,
    ...getSendTimes(),
    ...fields,
  };
  state.invites.push(invite);
  return invite;
}

export function requireAdmin(state, groupId, user) {
  const membership = requireMembership(state, groupId, user);
  if (membership.role !== "admin") {
    throw new ApiError(403, "admin_required", "Only an admin can do that.");
  }
  return membership;
}

export function publishGroupChange(state, groupId) {
  publishToGroup(state, groupId, { type: "group_changed" });
}

/** `reason` is "left", "removed" or "deleted". */
export function endMembership(state, membership, reason) {
  const { groupId, userId } = membership;
  const groupName = findById(state.groups, groupId).name;
  membership.state = reason;
  state.events.publish([userId], { type: "group_removed", groupId, groupName, reason });
  publishGroupChange(state, groupId);
}
