import { api } from "./api";
import { groupService, updateCachedGroup } from "./groupService";

/** Thunk that drops a group from the cached list. */
function removeCachedGroup(groupId) {
  return groupService.util.updateQueryData("getGroups", undefined, (groups) => {
    groups.items = groups.items.filter(({ id }) => id !== groupId);
  });
}

/** Returns a `queryFn` that dispatches `getCacheUpdate(arg, data)` before a success resolves. */
function createWriteThrough(getRequest, getCacheUpdate) {
  return async (arg, { dispatch }, extraOptions, sendRequest) => {
    const result = await sendRequest(getRequest(arg));
    if (!result.error) dispatch(getCacheUpdate(arg, result.data));
    return result;
  };
}

const mergeCachedGroup = ({ groupId }, changes) =>
  updateCachedGroup(groupId, (group) => Object.assign(group, changes));

const getMemberUrl = ({ groupId, userId }) => `/groups/${groupId}/members/${userId}`;

const getMembershipTags = (result, error, { groupId }) => [
  "Groups",
  ...["Members", "Invites", "Insights", "Rankings"].map((type) => ({ type, id: groupId })),
];

export const administrationService = api.injectEndpoints({
  endpoints: (build) => ({
    updateGroup: build.mutation({
      queryFn: createWriteThrough(
        ({ groupId, ...changes }) => ({
          method: "PATCH",
          url: `/groups/${groupId}`,
          data: changes,
        }),
        mergeCachedGroup,
      ),
      invalidatesTags: ["Groups"],
    }),
    setLeaderboard: build.mutation({
      queryFn: createWriteThrough(
        ({ groupId, leaderboardOn }) => ({
          method: "POST",
          url: `/groups/${groupId}/leaderboard`,
          data: { leaderboardOn },
        }),
        mergeCachedGroup,
      ),
      invalidatesTags: ["Groups"],
    }),
    setMemberRole: build.mutation({
      query: ({ role, ...member }) => ({
        method: "PATCH",
        url: getMemberUrl(member),
        data: { role },
      }),
      invalidatesTags: getMembershipTags,
    }),
    removeMember: build.mutation({
      query: (member) => ({ method: "DELETE", url: getMemberUrl(member) }),
      invalidatesTags: getMembershipTags,
    }),
    leaveGroup: build.mutation({
      queryFn: createWriteThrough(
        (member) => ({ method: "DELETE", url: getMemberUrl(member) }),
        ({ groupId }) => removeCachedGroup(groupId),
      ),
      invalidatesTags: ["Groups", "Requests"],
    }),
    deleteGroup: build.mutation({
      queryFn: createWriteThrough(
        ({ groupId, confirmName }) => ({
          method: "DELETE",
          url: `/groups/${groupId}`,
          params: { confirmName },
        }),
        ({ groupId }) => removeCachedGroup(groupId),
      ),
      invalidatesTags: ["Groups", "Requests"],
    }),
  }),
});

export const {
  useDeleteGroupMutation,
  useLeaveGroupMutation,
  useRemoveMemberMutation,
  useSetLeaderboardMutation,
  useSetMemberRoleMutation,
  useUpdateGroupMutation,
} = administrationService;
