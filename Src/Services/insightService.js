import { api } from "./api";

export const insightService = api.injectEndpoints({
  endpoints: (build) => ({
    getMemberProfile: build.query({
      query: ({ groupId, userId }) => ({ url: `/groups/${groupId}/members/${userId}` }),
      providesTags: (result, error, { groupId }) => [{ type: "Insights", id: groupId }],
    }),
    getRecap: build.query({
      query: (groupId) => ({ url: `/groups/${groupId}/recap` }),
      providesTags: (result, error, groupId) => [{ type: "Insights", id: groupId }],
    }),
  }),
});

export const { useGetMemberProfileQuery, useGetRecapQuery } = insightService;
