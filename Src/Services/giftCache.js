import { giftService } from "./giftService";
import { updateCachedGroup } from "./groupService";

const { endpoints, util } = giftService;

/**
 * A fetch in flight overwrites its cache entry with data from before the update, so the update
 * is applied again once that fetch ends. `recipe` must therefore be idempotent.
 */
function updateCacheEntry(endpointName, arg, recipe) {
  return (dispatch) => {
    const applyRecipe = () => dispatch(util.updateQueryData(endpointName, arg, recipe));
    applyRecipe();
    dispatch(util.getRunningQueryThunk(endpointName, arg))?.then(applyRecipe);
  };
}

function selectFeedEntries(state, groupId) {
  const filteredEntries = util
    .selectCachedArgsForQuery(state, "getFilteredFeed")
    .filter((filters) => filters.groupId === groupId)
    .map((filters) => ({ endpointName: "getFilteredFeed", arg: filters }));
  return [{ endpointName: "getFeed", arg: groupId }, ...filteredEntries];
}

function findGift({ pages }, giftId) {
  const hasGiftId = ({ id }) => id === giftId;
  return pages.find(({ items }) => items.some(hasGiftId))?.items.find(hasGiftId);
}

/** Applies `recipe` to every cached copy of one gift. */
function updateCachedGift({ groupId, giftId }, recipe) {
  return (dispatch, getState) => {
    for (const { endpointName, arg } of selectFeedEntries(getState(), groupId)) {
      dispatch(
        updateCacheEntry(endpointName, arg, (feed) => {
          const gift = findGift(feed, giftId);
          if (gift) recipe(gift);
        }),
      );
    }
    dispatch(updateCacheEntry("getGift", giftId, recipe));
  };
}

/** Only the server can match `searchText`, so search results never gain a gift here. */
function matchesFilters(gift, { direction, userId, searchText }) {
  if (searchText) return false;
  const isRecipient = direction !== "given" && gift.toUser.id === userId;
  const isGiver = direction !== "received" && gift.fromUser.id === userId;
  return isRecipient || isGiver;
}

function isNotOlder(gift, otherGift) {
  return Date.parse(gift.createdAt) >= Date.parse(otherGift.createdAt);
}

function insertGift(feed, gift) {
  if (findGift(feed, gift.id)) return;
  const { items, nextCursor } = feed.pages[0];
  const index = items.findIndex((item) => isNotOlder(gift, item));
  if (index !== -1) items.splice(index, 0, gift);
  else if (!nextCursor) items.push(gift);
}

/** Adds a gift to the cached feeds that it belongs in, once however often it is called. */
export function addGiftToCache(gift) {
  return (dispatch, getState) => {
    for (const { endpointName, arg } of selectFeedEntries(getState(), gift.groupId)) {
      if (endpointName === "getFeed" || matchesFilters(gift, arg)) {
        dispatch(updateCacheEntry(endpointName, arg, (feed) => insertGift(feed, gift)));
      }
    }
    const { fromUser, toUser, reason, isHidden, createdAt } = gift;
    dispatch(
      updateCachedGroup(gift.groupId, (group) => {
        if (group.latestGift && !isNotOlder(gift, group.latestGift)) return;
        group.latestGift = { fromUser, toUser, reason, isHidden, createdAt };
      }),
    );
  };
}

/** `getChanges(reaction)` returns the new `count` and `hasReacted`. A count of 0 removes the entry. */
function updateReaction({ groupId, giftId, emoji }, getChanges) {
  return updateCachedGift({ groupId, giftId }, ({ reactions }) => {
    const index = reactions.findIndex((reaction) => reaction.emoji === emoji);
    const reaction = reactions[index] ?? { emoji, count: 0, hasReacted: false };
    Object.assign(reaction, getChanges(reaction));
    if (index === -1 && reaction.count > 0) reactions.push(reaction);
    if (index !== -1 && reaction.count === 0) reactions.splice(index, 1);
  });
}

function updateViewerReaction(target, hasReacted) {
  return updateReaction(target, (reaction) => ({
    hasReacted,
    count: reaction.count + Number(hasReacted) - Number(reaction.hasReacted),
  }));
}

/** Applies a `reaction_changed` event. */
export function applyReactionChange({ count, userId, hasReacted, ...target }, viewerId) {
  return (dispatch) => {
    dispatch(
      updateReaction(target, () => (userId === viewerId ? { count, hasReacted } : { count })),
    );
    dispatch(util.invalidateTags([{ type: "Gift", id: target.giftId }]));
  };
}

/** Sets the viewer's reaction optimistically. Resolves to the error, after a rollback, if it fails. */
export function reactToGift({ hasReacted, ...target }) {
  return async (dispatch) => {
    dispatch(updateViewerReaction(target, hasReacted));
    const request = dispatch(endpoints.setReaction.initiate({ ...target, hasReacted }));
    const { error } = await request;
    request.reset();
    if (error) dispatch(updateViewerReaction(target, !hasReacted));
    return error;
  };
}

export function markGiftHidden({ groupId, giftId }) {
  return (dispatch) => {
    dispatch(
      updateCachedGift({ groupId, giftId }, (gift) => {
        gift.isHidden = true;
      }),
    );
    dispatch(util.invalidateTags(["Groups"]));
  };
}

/** Returns the gift from any cached feed, so that its own page opens at once and offline. */
export function selectCachedGift(state, giftId) {
  for (const endpointName of ["getFeed", "getFilteredFeed"]) {
    for (const arg of util.selectCachedArgsForQuery(state, endpointName)) {
      const { data } = endpoints[endpointName].select(arg)(state);
      const gift = data && findGift(data, giftId);
      if (gift) return gift;
    }
  }
  return undefined;
}

/** Fetches the first page of the group's feed, unless the cache already has its latest gift. */
export function prefetchFeed(group) {
  return async (dispatch, getState) => {
    const { data } = endpoints.getFeed.select(group.id)(getState());
    if (data && data.pages[0].items[0]?.createdAt === group.latestGift?.createdAt) return;
    await dispatch(endpoints.getFeed.initiate(group.id, { subscribe: false, forceRefetch: true }));
  };
}
