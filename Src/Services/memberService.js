import { api } from "./api";

/** @typedef {import("./apiTypes").components["schemas"]["MemberResponse"]} Member */

export const memberService = api.injectEndpoints({
  endpoints: (build) => ({
    /** Every active member, in one page, ordered by name. */
    getMembers: build.query({
      query: (groupId) => ({ url: `/groups/${groupId}/members` }),
      providesTags: (result, error, groupId) => [{ type: "Members", id: groupId }],
    }),
  }),
});

export const { useGetMembersQuery } = memberService;
