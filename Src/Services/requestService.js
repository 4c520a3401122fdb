import { api, CURSOR_PAGING } from "./api";

/** @typedef {import("./apiTypes").components["schemas"]["GiftRequest"]} GiftRequest */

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
      invalidatesTags: ["Requests"],
    }),
    cancelRequest: build.mutation({
      query: (requestId) => ({ url: `/requests/${requestId}/cancel`, method: "POST" }),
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
