import { createApi } from "@reduxjs/toolkit/query/react";

import { sendRequest } from "./sendRequest";

/** The one RTK Query API. Each service file injects the endpoints of one resource. */
export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: [
    "Me",
    "Groups",
    // The types below take the group's id as their tag id.
    "Members",
    "Invites",
    "Rankings",
    "Insights",
    "Reports",
    // The types below belong to no single group.
    "Gift",
    "Requests",
    "Blocks",
    "NotificationSettings",
  ],
  endpoints: () => ({}),
});

/** `infiniteQueryOptions` for a `{items, nextCursor}` list. A refetch reloads the first page only. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
  refetchCachedPages: false,
};
