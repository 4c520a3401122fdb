import { findById, findMembership, listGifts, listMemberships } from "./queries";

export const PUBLIC_URL = "https://nods.example.com";

export function serializePerson(state, userId) {
  const { id, displayName, photoUrl } = findById(state.users, userId);
  return { id, displayName, photoUrl };
}

export const serializeMe = (user) => ({ ...user, publicUrl: PUBLIC_URL });

/** Replaces a record's `fromUserId` and `toUserId` with `fromUser` and `toUser`. */
function expandUsers(state, { fromUserId, toUserId, ...fields }) {
  return {
    ...fields,
    fromUser: serializePerson(state, fromUserId),
    toUser: serializePerson(state, toUserId),
  };
}

export function serializeReactions(gift, viewerId) {
  const emojis = new Set(gift.reactions.map(({ emoji }) => emoji));
  return [...emojis].map((emoji) => {
    const reactions = gift.reactions.filter((reaction) => reaction.emoji === emoji);
    const hasReacted = reactions.some(({ userId }) => userId === viewerId);
    return { emoji, count: reactions.length, hasReacted };
  });
}

export function serializeGift(state, gift, viewerId) {
  return { ...expandUsers(state, gift), reactions: serializeReactions(gift, viewerId) };
}

export function serializeRequest(state, request) {
  const groupName = findById(state.groups, request.groupId).name;
  return { ...expandUsers(state, request), groupName };
}

function listSharedFirstNames(state, groupId) {
  const firstNames = state.memberships
    .filter((membership) => membership.groupId === groupId)
    .map(({ userId }) => findById(state.users, userId).displayName.split(" ")[0]);
  return [...new Set(firstNames.filter((name, index) => firstNames.indexOf(name) !== index))];
}

function listFormerRecipientIds(state, groupId) {
  const recipientIds = new Set(listGifts(state, groupId).map(({ toUserId }) => toUserId));
  return [...recipientIds].filter((userId) => !findMembership(state, groupId, userId));
}

function serializeLatestGift(state, groupId) {
  const [gift] = listGifts(state, groupId);
  if (!gift) {
    return null;
  }
  const { fromUser, toUser, reason, isHidden, createdAt } = expandUsers(state, gift);
  return { fromUser, toUser, reason, isHidden, createdAt };
}

function countOpenReports({ reports }, groupId) {
  return reports.filter((report) => report.groupId === groupId && report.state === "open").length;
}

/** The group as the holder of `membership` sees it. */
export function serializeGroup(state, membership) {
  const { groupId, role, givingBalance, receivedBalance, isMuted } = membership;
  const memberships = listMemberships(state, groupId);
  const { firstWeekStart, ...fields } = findById(state.groups, groupId);
  return {
    ...fields,
    memberCount: memberships.length,
    viewerRole: role,
    givingBalance,
    receivedBalance,
    isMuted,
    openReportCount: role === "admin" ? countOpenReports(state, groupId) : 0,
    memberPreviews: memberships.slice(0, 3).map(({ userId }) => serializePerson(state, userId)),
    latestGift: serializeLatestGift(state, groupId),
    sharedFirstNames: listSharedFirstNames(state, groupId),
    formerRecipientIds: listFormerRecipientIds(state, groupId),
  };
}
