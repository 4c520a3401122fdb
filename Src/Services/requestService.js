import { api, CURSOR_PAGING } from "./api";
import { createWriteThrough } from "./createWriteThrough";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

/** Applies a declined or cancelled request at once, so that its card does not await the refetch. */
function updateListedRequest(direction, resolvedRequest) {
  return api.util.updateQueryData("getRequests", direction, ({ pages }) => {
    const request = pages.flatMap(({ items }) => items).find(({ id }) => id === resolvedRequest.id);
    if (request?.state !== "open") return;
    Object.assign(request, resolvedRequest);
    pages[0].openCount -= 1;
  });
}

/** Paying is a gift, so it is sent by the gift submission code, under an idempotency key. */
export const requestService = api.injectEndpoints({
  endpoints: (build) => ({
    /**
     * The argument is the direction, "incoming" or "outgoing".
     * @returns {Schemas["GiftRequestPage"]}
     */
    getRequests: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: direction, pageParam: cursor }) => ({
        url: "/requests",
        params: { direction, cursor },
      }),
      providesTags: ["Requests"],
      keepUnusedDataFor: Infinity,
    }),
    /** @returns {Schemas["GiftRequestResponse"]} */
    getRequest: build.query({
      query: (requestId) => ({ url: `/requests/${requestId}` }),
      providesTags: ["Requests"],
    }),
    /** @returns {Schemas["GiftRequestResponse"]} */
    createRequest: build.mutation({
      query: ({ groupId, toUserId, amount, reason }) => ({
        url: "/requests",
        method: "POST",
        data: { groupId, toUserId, amount, reason },
      }),
      invalidatesTags: ["Requests"],
    }),
    /** @returns {Schemas["GiftRequestResponse"]} */
    declineRequest: build.mutation({
      queryFn: createWriteThrough(
        (requestId) => ({ url: `/requests/${requestId}/decline`, method: "POST" }),
        (requestId, request) => updateListedRequest("incoming", request),
      ),
      invalidatesTags: ["Requests"],
    }),
    /** @returns {Schemas["GiftRequestResponse"]} */
    cancelRequest: build.mutation({
      queryFn: createWriteThrough(
        (requestId) => ({ url: `/requests/${requestId}/cancel`, method: "POST" }),
        (requestId, request) => updateListedRequest("outgoing", request),
      ),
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
