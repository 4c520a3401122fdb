import { useEffect } from "react";
import { useSelector } from "react-redux";

import { useGetRequestsInfiniteQuery } from "../../Services/requestService";
import { selectRefetchCount } from "../../Store/connectionSlice";

/** Returns the number of open incoming requests, and keeps both lists cached and current. */
export function useOpenRequestCount() {
  const refetchCount = useSelector(selectRefetchCount);
  const { openCount, refetch: refetchIncoming } = useGetRequestsInfiniteQuery("incoming", {
    selectFromResult: ({ data }) => ({ openCount: data?.pages[0].openCount ?? 0 }),
  });
  const { refetch: refetchOutgoing } = useGetRequestsInfiniteQuery("outgoing", {
    selectFromResult: () => ({}),
  });

  useEffect(() => {
    refetchIncoming();
    refetchOutgoing();
  }, [refetchCount, refetchIncoming, refetchOutgoing]);

  return openCount;
}
