import { useCallback, useEffect, useMemo, useRef, useState } from "react";

const SCROLL_THRESHOLD = 100;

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
    !feed.isFiltered && Date.parse(latestGift?.createdAt) > Date.parse(gifts[0]?.createdAt);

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
