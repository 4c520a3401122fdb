import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { api } from "../../Services/api";
import { useGroupList } from "../Groups/useGroupList";
import { useCurrentMinute } from "../Shared/useCurrentMinute";
import { useIsOnline } from "../Shared/useIsOnline";

/** Refetches the groups once the day ends in any of their time zones, which no event announces. */
export function useAllowanceRefetch() {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const now = useCurrentMinute();
  const hasDayEnded = useGroupList().some(({ dayEndsAt }) => Date.parse(dayEndsAt) <= now);

  // `now` repeats the refetch after a failure, or while the phone's clock is ahead of the server's.
  useEffect(() => {
    if (hasDayEnded && isOnline) dispatch(api.util.invalidateTags(["Groups"]));
  }, [dispatch, hasDayEnded, isOnline, now]);
}
