import { api, CURSOR_PAGING } from "./api";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

/**
 * One press of the confirm button. With `requestId`, it pays that request.
 * @typedef {object} GiftSubmission
 * @property {string} idempotencyKey
 * @property {string} groupId
 * @property {{id: string, displayName: string}[]} recipients
 * @property {number} amount Per recipient.
 * @property {string} reason
 * @property {string} [requestId]
 */

/** @param {GiftSubmission} submission */
function getSubmissionRoute({ groupId, recipients, amount, reason, requestId }) {
  if (requestId) return { url: `/requests/${requestId}/pay`, data: { reason } };
  const toUserIds = recipients.map(({ id }) => id);
  return toUserIds.length === 1
    ? { url: "/gifts", data: { groupId, toUserId: toUserIds[0], amount, reason } }
    : { url: "/gifts/batch", data: { groupId, toUserIds, amount, reason } };
}

export const giftService = api.injectEndpoints({
  endpoints: (build) => ({
    /**
     * Provides no tag, since invalidation would delete the offline copy; see giftCache.js.
     * @returns {Schemas["Page_GiftResponse_"]}
     */
    getFeed: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: groupId, pageParam: cursor }) => ({
        url: `/groups/${groupId}/feed`,
        params: { cursor },
      }),
      keepUnusedDataFor: Infinity,
    }),
    /** @returns {Schemas["Page_GiftResponse_"]} */
    getFilteredFeed: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { groupId, direction, userId, searchText }, pageParam: cursor }) => ({
        url: `/groups/${groupId}/feed`,
        params: { direction, userId, searchText, cursor },
      }),
    }),
    /** @returns {Schemas["GiftDetailsResponse"]} */
    getGift: build.query({
      query: (giftId) => ({ url: `/gifts/${giftId}` }),
      providesTags: (result, error, giftId) => [{ type: "Gift", id: giftId }],
    }),
    /** @returns {Schemas["Page_TagCount_"]} */
    getTags: build.query({
      query: (groupId) => ({ url: `/groups/${groupId}/tags` }),
    }),
    /** @returns {Schemas["Page_GiftResponse_"]} */
    findGiftsByKey: build.query({
      query: (idempotencyKey) => ({ url: "/gifts", params: { idempotencyKey } }),
    }),
    /** @returns {Schemas["BatchReceipt"]} */
    sendGift: build.mutation({
      query: (submission) => ({
        ...getSubmissionRoute(submission),
        method: "POST",
        headers: { "Idempotency-Key": submission.idempotencyKey },
      }),
      transformResponse: ({ gift, gifts = [gift], ...balances }) => ({ gifts, ...balances }),
    }),
    /** @returns {Schemas["ReactionsResponse"]} */
    setReaction: build.mutation({
      query: ({ giftId, emoji, hasReacted }) => ({
        url: `/gifts/${giftId}/reactions`,
        method: "POST",
        data: { emoji, hasReacted },
      }),
      invalidatesTags: (result, error, { giftId }) => (error ? [] : [{ type: "Gift", id: giftId }]),
    }),
  }),
});

export const {
  useGetFeedInfiniteQuery,
  useGetFilteredFeedInfiniteQuery,
  useGetGiftQuery,
  useGetTagsQuery,
} = giftService;
