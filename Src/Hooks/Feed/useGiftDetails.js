import { useSelector } from "react-redux";

import { selectCachedGift } from "../../Services/giftCache";
import { useGetGiftQuery } from "../../Services/giftService";
import { useScreenQuery } from "../Shared/useScreenQuery";

/** Until the gift loads, `data` is the feed's copy of it, which has no `reactors`. */
export function useGiftDetails(giftId) {
  const query = useScreenQuery(useGetGiftQuery(giftId));
  const cachedGift = useSelector((state) => selectCachedGift(state, giftId));
  const isMissing = query.error?.status === 404;
  return { ...query, data: isMissing ? undefined : (query.data ?? cachedGift), isMissing };
}
