import { api } from "./api";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

export const rankingService = api.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas["LeaderboardResponse"]} */
    getLeaderboard: build.query({
      query: ({ groupId, period }) => ({
        url: `/groups/${groupId}/leaderboard`,
        params: { period },
      }),
      // Each live gift invalidates the group's insights.
      providesTags: (result, error, { groupId }) => [{ type: "Insights", id: groupId }],
    }),
    /**
     * With no `weekStart`, the server answers with last week's titles.
     * @returns {Schemas["TitlesResponse"]}
     */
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
