import { api } from "./api";

export const blockService = api.injectEndpoints({
  endpoints: (build) => ({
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
