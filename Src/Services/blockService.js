import { api } from "./api";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

export const blockService = api.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas["Page_Person_"]} */
    getBlocks: build.query({
      query: () => ({ url: "/me/blocks" }),
      providesTags: ["Blocks"],
    }),
    setBlock: build.mutation({
      query: ({ userId, isBlocked }) => ({
        method: isBlocked ? "PUT" : "DELETE",
        url: `/me/blocks/${userId}`,
      }),
      invalidatesTags: ["Blocks", "Me", "Requests"],
    }),
  }),
});

export const { useGetBlocksQuery, useSetBlockMutation } = blockService;
