import { formatDaysLeft } from "./dates";
import { getFirstName } from "./names";

const SENT_COUNT_WORDS = { 1: "once", 2: "twice" };

export function formatInviteMessage(groupName, url) {
  return `Join ${groupName} on Nods, where we say thanks to each other: ${url}`;
}

export function formatInviteName({ reusable, email, invitedBy }, viewerId) {
  if (reusable) return "Link for everyone";
  if (email) return email;
  const inviterName = invitedBy.id === viewerId ? "you" : getFirstName(invitedBy.displayName);
  return `Link from ${inviterName}`;
}

export function formatInviteStatus({ reusable, joinCount, sentCount, expiresAt }) {
  const usage = reusable
    ? `${joinCount} joined`
    : `Sent ${SENT_COUNT_WORDS[sentCount] ?? `${sentCount} times`}`;
  return `${usage} · ${formatDaysLeft(expiresAt)}`;
}
