import { api } from "./api";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

export const insightService = api.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas["MemberPageResponse"]} */
    getMemberProfile: build.query({
      query: ({ groupId, userId }) => ({ url: `/groups/${groupId}/members/${userId}` }),
      providesTags: (result, error, { groupId }) => [{ type: "Insights", id: groupId }],
    }),
    /** @returns {Schemas["RecapResponse"]} */
    getRecap: build.query({
      query: (groupId) => ({ url: `/groups/${groupId}/recap` }),
      providesTags: (result, error, groupId) => [{ type: "Insights", id: groupId }],
    }),
  }),
});

export const { useGetMemberProfileQuery, useGetRecapQuery } = insightService;
