import { api } from "./api";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

export const groupService = api.injectEndpoints({
  endpoints: (build) => ({
    /**
     * The single source of each group's data.
     * @returns {Schemas["Page_GroupResponse_"]}
     */
    getGroups: build.query({
      query: () => ({ url: "/groups" }),
      providesTags: ["Groups"],
      keepUnusedDataFor: Infinity,
    }),
    /** @returns {Schemas["GroupResponse"]} */
    createGroup: build.mutation({
      query: ({ name, timeZone }) => ({ url: "/groups", method: "POST", data: { name, timeZone } }),
      // Also invalidated on an error: a call with no response may have created the group.
      invalidatesTags: ["Groups"],
    }),
  }),
});

/** Thunk that adds `group` to the cached list, or replaces the cached copy. */
export function upsertCachedGroup(group) {
  return async (dispatch) => {
    // A list that was requested earlier lacks the group, and would overwrite it.
    await dispatch(groupService.util.getRunningQueryThunk("getGroups"));
    dispatch(
      groupService.util.updateQueryData("getGroups", undefined, ({ items }) => {
        const index = items.findIndex(({ id }) => id === group.id);
        if (index === -1) items.unshift(group);
        else items[index] = group;
      }),
    );
  };
}

export function removeCachedGroup(groupId) {
  return groupService.util.updateQueryData("getGroups", undefined, (groups) => {
    groups.items = groups.items.filter(({ id }) => id !== groupId);
  });
}

/** Applies `recipe` to a draft of the cached group, if there is one. */
export function updateCachedGroup(groupId, recipe) {
  return groupService.util.updateQueryData("getGroups", undefined, ({ items }) => {
    const group = items.find(({ id }) => id === groupId);
    if (group) recipe(group);
  });
}

export const { useCreateGroupMutation, useGetGroupsQuery } = groupService;
