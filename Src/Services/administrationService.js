import { api } from "./api";
import { createWriteThrough } from "./createWriteThrough";
import { removeCachedGroup, updateCachedGroup } from "./groupService";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

const mergeCachedGroup = ({ groupId }, changes) =>
  updateCachedGroup(groupId, (group) => Object.assign(group, changes));

const getMemberUrl = ({ groupId, userId }) => `/groups/${groupId}/members/${userId}`;

const getMembershipTags = (result, error, { groupId }) => [
  "Groups",
  ...["Members", "Invites", "Insights", "Rankings"].map((type) => ({ type, id: groupId })),
];

export const administrationService = api.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas["GroupResponse"]} */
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
    /** @returns {Schemas["GroupResponse"]} */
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
    /** @returns {Schemas["RoleResponse"]} */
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
