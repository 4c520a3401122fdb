import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useSelector } from "react-redux";

import { selectRefetchCount } from "../../Store/connectionSlice";
import { useIsOnline } from "./useIsOnline";

/**
 * Derives a screen's loading states from an RTK Query result, and refetches it on focus,
 * on returning to the foreground and on reconnecting. A failed refetch keeps `data`.
 */
export function useScreenQuery(query) {
  const { currentData, error, fulfilledTimeStamp, isFetching, isUninitialized, refetch } = query;
  const refetchCount = useSelector(selectRefetchCount);
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isUninitialized) refetch();
      // eslint-disable-next-line react-hooks/exhaustive-deps -- refetchCount is the trigger
    }, [isUninitialized, refetch, refetchCount]),
  );

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }, [refetch]);

  const currentError = isFetching ? undefined : error;

  return {
    data: currentData,
    error: currentError,
    isLoading: currentData === undefined && !currentError,
    isOffline: !isOnline,
    cachedAt: fulfilledTimeStamp,
    isRefreshing,
    refresh,
    retry: refetch,
  };
}
