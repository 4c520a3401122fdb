import { createTransform } from "redux-persist";

import { FEED_PAGE_SIZE } from "../Config/api";

const CACHED_ENDPOINT_NAMES = ["getMe", "getGroups", "getFeed", "getRequests"];

const CACHE_WRITE_INTERVAL_MS = 500;

function keepFirstPage({ pages: [firstPage], pageParams }) {
  // Live gifts lengthen the first page. A truncated page has no valid cursor until its refetch.
  const page =
    firstPage.items.length > FEED_PAGE_SIZE
      ? { ...firstPage, items: firstPage.items.slice(0, FEED_PAGE_SIZE), nextCursor: null }
      : firstPage;
  return { pages: [page], pageParams: pageParams.slice(0, 1) };
}

function createCacheEntry({ endpointName, originalArgs, data, fulfilledTimeStamp }) {
  return {
    status: "fulfilled",
    endpointName,
    originalArgs,
    fulfilledTimeStamp,
    data: data.pages ? keepFirstPage(data) : data,
  };
}

/** Reduces RTK Query's `queries` state to the entries that the app shows offline. */
function selectCacheEntries(queries) {
  const entries = Object.entries(queries).filter(
    ([, query]) => query.data && CACHED_ENDPOINT_NAMES.includes(query.endpointName),
  );
  const groups = entries.find(([, query]) => query.endpointName === "getGroups")?.[1].data.items;
  const isFeedOfFormerGroup = (query) =>
    query.endpointName === "getFeed" && !groups?.some((group) => group.id === query.originalArgs);

  return Object.fromEntries(
    entries
      .filter(([, query]) => !isFeedOfFormerGroup(query))
      .map(([cacheKey, query]) => [cacheKey, createCacheEntry(query)]),
  );
}

/** redux-persist options for the API slice. */
export const CACHE_PERSIST_OPTIONS = {
  key: "cache",
  whitelist: ["queries"],
  transforms: [createTransform(selectCacheEntries)],
  throttle: CACHE_WRITE_INTERVAL_MS,
};
