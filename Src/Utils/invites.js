import { formatDaysLeft } from "./dates";
import { getFirstName } from "./names";

const SENT_COUNT_WORDS = { 1: "once", 2: "twice" };

export function formatInviteMessage(groupName, url) {
  return `Join ${groupName} on Nods, where we say thanks to each other: ${url}`;
}

export function formatInviterName({ invitedBy }, viewerId) {
  return invitedBy.id === viewerId ? "you" : getFirstName(invitedBy.displayName);
}

export function formatInviteName(invite, viewerId) {
  if (invite.reusable) return "Link for everyone";
  return invite.email || `Link from ${formatInviterName(invite, viewerId)}`;
}

export function formatInviteStatus({ reusable, joinCount, sentCount, expiresAt }) {
  const usage = reusable
    ? `${joinCount} joined`
    : `Sent ${SENT_COUNT_WORDS[sentCount] ?? `${sentCount} times`}`;
  return `${usage} · ${formatDaysLeft(expiresAt)}`;
}
