import { api, CURSOR_PAGING } from "./api";

/** @typedef {import("./apiTypes").components["schemas"]["GiftRequestResponse"]} GiftRequest */

/** Applies a declined or cancelled request at once, so that its card does not await the refetch. */
async function updateListedRequest(direction, { dispatch, queryFulfilled }) {
  // The caller of the mutation reports an error.
  const result = await queryFulfilled.catch(() => null);
  if (!result) return;
  dispatch(
    api.util.updateQueryData("getRequests", direction, ({ pages }) => {
      const request = pages.flatMap(({ items }) => items).find(({ id }) => id === result.data.id);
      if (request?.state !== "open") return;
      Object.assign(request, result.data);
      pages[0].openCount -= 1;
    }),
  );
}

/** Paying is a gift, so it is sent by the gift submission code, under an idempotency key. */
export const requestService = api.injectEndpoints({
  endpoints: (build) => ({
    /** The argument is the direction, "incoming" or "outgoing". */
    getRequests: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: direction, pageParam: cursor }) => ({
        url: "/requests",
        params: { direction, cursor },
      }),
      providesTags: ["Requests"],
      keepUnusedDataFor: Infinity,
    }),
    getRequest: build.query({
      query: (requestId) => ({ url: `/requests/${requestId}` }),
      providesTags: ["Requests"],
    }),
    createRequest: build.mutation({
      query: ({ groupId, toUserId, amount, reason }) => ({
        url: "/requests",
        method: "POST",
        data: { groupId, toUserId, amount, reason },
      }),
      invalidatesTags: ["Requests"],
    }),
    declineRequest: build.mutation({
      query: (requestId) => ({ url: `/requests/${requestId}/decline`, method: "POST" }),
      onQueryStarted: (requestId, lifecycle) => updateListedRequest("incoming", lifecycle),
      invalidatesTags: ["Requests"],
    }),
    cancelRequest: build.mutation({
      query: (requestId) => ({ url: `/requests/${requestId}/cancel`, method: "POST" }),
      onQueryStarted: (requestId, lifecycle) => updateListedRequest("outgoing", lifecycle),
      invalidatesTags: ["Requests"],
    }),
  }),
});

export const {
  useCancelRequestMutation,
  useCreateRequestMutation,
  useDeclineRequestMutation,
  useGetRequestQuery,
  useGetRequestsInfiniteQuery,
} = requestService;
