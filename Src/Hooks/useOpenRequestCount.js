import { useEffect } from "react";
import { useSelector } from "react-redux";

import { useGetRequestsInfiniteQuery } from "../Services/requestService";
import { selectRefetchCount } from "../Store/connectionSlice";

/** Returns the number of open incoming requests, and keeps both lists in the offline cache. */
export function useOpenRequestCount() {
  const refetchCount = useSelector(selectRefetchCount);
  const { data, refetch } = useGetRequestsInfiniteQuery("incoming");
  useGetRequestsInfiniteQuery("outgoing", { selectFromResult: () => ({}) });

  useEffect(() => {
    refetch();
  }, [refetch, refetchCount]);

  return data?.pages[0].openCount ?? 0;
}
