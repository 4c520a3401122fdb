import { skipToken } from "@reduxjs/toolkit/query";
import { useCallback, useMemo, useRef } from "react";

import {
  useGetFeedInfiniteQuery,
  useGetFilteredFeedInfiniteQuery,
} from "../../Services/giftService";
import { useMe } from "../Shared/useMe";
import { useScreenQuery } from "../Shared/useScreenQuery";

/** The states of `useScreenQuery`, plus `gifts` and paging. `userId` defaults to the viewer. */
export function useFeed({ groupId, direction, userId, searchText }) {
  const viewerId = useMe()?.id;
  const isFiltered = Boolean(direction || userId || searchText);
  const filters = {
    groupId,
    direction,
    userId: userId ?? (direction && viewerId),
    searchText: searchText || undefined,
  };
  const options = { refetchOnMountOrArgChange: true };
  const wholeFeed = useGetFeedInfiniteQuery(isFiltered ? skipToken : groupId, options);
  const filteredFeed = useGetFilteredFeedInfiniteQuery(isFiltered ? filters : skipToken, options);
  const query = isFiltered ? filteredFeed : wholeFeed;
  const { refetch, hasNextPage, isFetching } = query;

  // A refetch keeps the first page only, so an automatic one would lose the reader's position.
  const hasLoadedMoreRef = useRef(false);
  const refetchAutomatically = useCallback(
    () => (hasLoadedMoreRef.current ? undefined : refetch()),
    [refetch],
  );
  const { data, refresh, ...screenQuery } = useScreenQuery({
    ...query,
    refetch: refetchAutomatically,
  });
  const gifts = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  function loadMore() {
    if (!hasNextPage || isFetching) return;
    hasLoadedMoreRef.current = true;
    query.fetchNextPage();
  }

  function retry() {
    if (query.isFetchNextPageError) return loadMore();
    hasLoadedMoreRef.current = false;
    return refetch();
  }

  return {
    ...screenQuery,
    data: gifts,
    // A failed later page is reported at the end of the list, by `isNextPageError`.
    error: query.isFetchNextPageError ? undefined : screenQuery.error,
    gifts: gifts ?? [],
    isFiltered,
    isFetching,
    isLoadingMore: query.isFetchingNextPage,
    isNextPageError: query.isFetchNextPageError,
    loadMore,
    retry,
    refresh() {
      hasLoadedMoreRef.current = false;
      return refresh();
    },
    /** Call when the list is back at its top: catches up on the refetches that were skipped. */
    resumeRefetching() {
      if (!hasLoadedMoreRef.current) return;
      hasLoadedMoreRef.current = false;
      refetch();
    },
  };
}
