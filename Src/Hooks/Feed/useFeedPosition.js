import { useCallback, useEffect, useMemo, useRef, useState } from "react";

const SCROLL_THRESHOLD = 100;

const getCreationTime = (gift) => (gift ? Date.parse(gift.createdAt) : 0);

/**
 * While the list is scrolled down, gifts newer than its first row are held back, so that no row
 * moves; `hasNewGifts` then says that some are waiting.
 */
export function useFeedPosition({ feed, latestGift, viewerId }) {
  const { gifts } = feed;
  const listRef = useRef(null);
  const [anchor, setAnchor] = useState(null);
  const isScrolled = anchor !== null;
  const heldCount = isScrolled
    ? Math.max(
        0,
        gifts.findIndex(({ id }) => id === anchor.giftId),
      )
    : 0;
  const visibleGifts = useMemo(
    () => (heldCount > 0 ? gifts.slice(heldCount) : gifts),
    [gifts, heldCount],
  );
  const isFeedStale =
    !feed.isFiltered &&
    feed.data !== undefined &&
    getCreationTime(latestGift) > getCreationTime(gifts[0]);
  const needsRefetch = isFeedStale && !isScrolled && !feed.isFetching && !feed.isOffline;

  // A gift that commits between a refetch and the socket's connection raises no event. One attempt
  // per gift, so that a failure cannot loop.
  const refetchedForRef = useRef(null);
  useEffect(() => {
    if (!needsRefetch || refetchedForRef.current === latestGift.createdAt) return;
    refetchedForRef.current = latestGift.createdAt;
    feed.retry();
  }, [feed, latestGift, needsRefetch]);

  const scrollToTop = useCallback(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: true }),
    [],
  );

  const isOwnGiftHeld = heldCount > 0 && gifts[0].fromUser.id === viewerId;
  useEffect(() => {
    if (isOwnGiftHeld) scrollToTop();
  }, [isOwnGiftHeld, scrollToTop]);

  function handleScroll({ nativeEvent }) {
    if (nativeEvent.contentOffset.y > SCROLL_THRESHOLD === isScrolled) return;
    setAnchor(isScrolled ? null : { giftId: gifts[0]?.id });
    if (isScrolled) feed.resumeRefetching();
  }

  return {
    listRef,
    visibleGifts,
    isScrolled,
    hasNewGifts: isScrolled && (heldCount > 0 || isFeedStale),
    handleScroll,
    scrollToTop,
  };
}
