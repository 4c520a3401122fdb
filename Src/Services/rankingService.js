import { api } from "./api";

const getRankingTags = (result, error, { groupId }) => [{ type: "Rankings", id: groupId }];

export const rankingService = api.injectEndpoints({
  endpoints: (build) => ({
    getLeaderboard: build.query({
      query: ({ groupId, period }) => ({
        url: `/groups/${groupId}/leaderboard`,
        params: { period },
      }),
      providesTags: getRankingTags,
    }),
    /** With no `weekStart`, the server answers with last week's titles. */
    getTitles: build.query({
      query: ({ groupId, weekStart }) => ({
        url: `/groups/${groupId}/titles`,
        params: { weekStart },
      }),
      providesTags: getRankingTags,
    }),
  }),
});

export const { useGetLeaderboardQuery, useGetTitlesQuery } = rankingService;
