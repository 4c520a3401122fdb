import { useCallback, useMemo } from "react";

import { useGetGroupsQuery } from "../../Services/groupService";
import { useGetTitlesQuery } from "../../Services/rankingService";
import { useScreenQuery } from "../Shared/useScreenQuery";
import { useFeed } from "./useFeed";
import { useFeedFilters } from "./useFeedFilters";
import { useFeedPosition } from "./useFeedPosition";
import { useGiftCardProps } from "./useGiftCardProps";

export function useGroupFeed(group, initialSearchText) {
  const groupId = group.id;
  const filters = useFeedFilters(initialSearchText);
  const feed = useFeed({ groupId, direction: filters.direction, searchText: filters.searchText });
  const groupsQuery = useScreenQuery(useGetGroupsQuery());
  const titlesQuery = useScreenQuery(useGetTitlesQuery({ groupId }));
  const sharedCardProps = useGiftCardProps(groupId);
  const position = useFeedPosition({
    feed,
    latestGift: group.latestGift,
    viewerId: sharedCardProps.viewerId,
  });

  const { setSearchInput } = filters;
  const { scrollToTop } = position;
  const handlePressTag = useCallback(
    (tag) => {
      setSearchInput(tag);
      scrollToTop();
    },
    [scrollToTop, setSearchInput],
  );
  const cardProps = useMemo(
    () => ({ ...sharedCardProps, onPressTag: handlePressTag }),
    [sharedCardProps, handlePressTag],
  );

  function refresh() {
    groupsQuery.retry();
    titlesQuery.retry();
    feed.refresh();
  }

  return { feed, filters, position, cardProps, titles: titlesQuery.data?.items, refresh };
}
