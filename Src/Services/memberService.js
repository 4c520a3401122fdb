import { markDuplicateNames } from "../Utils/names";
import { api } from "./api";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

export const memberService = api.injectEndpoints({
  endpoints: (build) => ({
    /**
     * Every active member, in one page, ordered by name, with `markDuplicateNames` applied.
     * @returns {Schemas["Page_MemberResponse_"]}
     */
    getMembers: build.query({
      query: (groupId) => ({ url: `/groups/${groupId}/members` }),
      transformResponse: (page) => ({ ...page, items: markDuplicateNames(page.items) }),
      providesTags: (result, error, groupId) => [{ type: "Members", id: groupId }],
    }),
  }),
});

export const { useGetMembersQuery } = memberService;
