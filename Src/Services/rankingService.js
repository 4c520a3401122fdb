import { api } from "./api";

export const rankingService = api.injectEndpoints({
  endpoints: (build) => ({
    getLeaderboard: build.query({
      query: ({ groupId, period }) => ({
        url: `/groups/${groupId}/leaderboard`,
        params: { period },
      }),
      // Each live gift invalidates the group's insights.
      providesTags: (result, error, { groupId }) => [{ type: "Insights", id: groupId }],
    }),
    /** With no `weekStart`, the server answers with last week's titles. */
    getTitles: build.query({
      query: ({ groupId, weekStart }) => ({
        url: `/groups/${groupId}/titles`,
        params: { weekStart },
      }),
      providesTags: (result, error, { groupId }) => [{ type: "Rankings", id: groupId }],
    }),
  }),
});

export const { useGetLeaderboardQuery, useGetTitlesQuery } = rankingService;
