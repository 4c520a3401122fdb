import { useMemo } from "react";

import { useGetRequestQuery, useGetRequestsInfiniteQuery } from "../../Services/requestService";
import { getShortName } from "../../Utils/names";
import { useGroupList } from "../Groups/useGroupList";
import { useMe } from "../Shared/useMe";
import { useScreenQuery } from "../Shared/useScreenQuery";

/** Returns a function that adds to a request what its card shows from the viewer's side. */
function useRequestPresenter() {
  const me = useMe();
  const groups = useGroupList();

  return useMemo(
    () => (request) => {
      const isIncoming = request.toUser.id === me?.id;
      const counterpart = isIncoming ? request.fromUser : request.toUser;
      const { sharedFirstNames } = groups.find(({ id }) => id === request.groupId) ?? {};
      const counterpartName = getShortName(counterpart, { sharedFirstNames });
      const isBlocked = me?.blockedUserIds.includes(request.fromUser.id);
      const reason = isBlocked ? `Hidden because you blocked ${counterpartName}` : request.reason;
      return { ...request, isIncoming, counterpart, counterpartName, reason };
    },
    [groups, me],
  );
}

/** @param {"incoming" | "outgoing"} direction */
export function useRequests(direction) {
  const query = useGetRequestsInfiniteQuery(direction);
  const { data, ...screenState } = useScreenQuery(query);
  const presentRequest = useRequestPresenter();
  const requests = useMemo(
    () => data?.pages.flatMap((page) => page.items).map(presentRequest),
    [data, presentRequest],
  );

  return {
    ...screenState,
    data: requests,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
    },
  };
}

/** Takes the request from `requests` if it is there, so that it also opens offline. */
export function useRequestDetails(requestId, requests) {
  const listedRequest = requests?.find(({ id }) => id === requestId);
  const presentRequest = useRequestPresenter();
  const { currentData, error, isFetching, refetch } = useGetRequestQuery(requestId, {
    skip: !requestId || listedRequest !== undefined,
  });

  return {
    request: listedRequest ?? (currentData && presentRequest(currentData)),
    error: isFetching ? undefined : error,
    retry: refetch,
  };
}
