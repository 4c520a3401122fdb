import { ApiError } from "./ApiError";

const PAGE_SIZE = 30;

export const findById = (records, id) => records.find((record) => record.id === id);

export function listMemberships(state, groupId) {
  return state.memberships.filter(
    (membership) => membership.groupId === groupId && membership.state === "active",
  );
}

export function findMembership(state, groupId, userId) {
  return listMemberships(state, groupId).find((membership) => membership.userId === userId);
}

/** Returns the user's active membership, or answers 404 as the real server does. */
export function requireMembership(state, groupId, user) {
  const membership = findMembership(state, groupId, user.id);
  if (!membership) {
    throw new ApiError(404, "group_not_found", "This group isn’t available.");
  }
  return membership;
}

/** Newest first. */
export function listGifts(state, groupId) {
  return state.gifts.filter((gift) => gift.groupId === groupId).reverse();
}

/** Keyset paging: `cursor` is the id of the previous page's last record. */
export function getPage(records, cursor, serializeRecord) {
  const startIndex = records.findIndex((record) => record.id === cursor) + 1;
  const pageRecords = records.slice(startIndex, startIndex + PAGE_SIZE);
  const hasNextPage = startIndex + PAGE_SIZE < records.length;
  return {
    items: pageRecords.map(serializeRecord),
    nextCursor: hasNextPage ? pageRecords.at(-1).id : null,
  };
}

export const toSinglePage = (items) => ({ items, nextCursor: null });

export function publishToGroup(state, groupId, event) {
  const userIds = listMemberships(state, groupId).map(({ userId }) => userId);
  state.events.publish(userIds, { groupId, ...event });
}
