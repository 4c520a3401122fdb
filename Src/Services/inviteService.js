import { api } from "./api";
import { upsertCachedGroup } from "./groupService";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

const getInviteTags = (result, error, { groupId }) => [{ type: "Invites", id: groupId }];

export const inviteService = api.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas["InvitePreview"]} */
    getInvitePreview: build.query({
      query: (token) => ({ url: `/invites/${token}` }),
    }),
    /** @returns {Schemas["Page_InviteResponse_"]} */
    getInvites: build.query({
      query: (groupId) => ({ url: `/groups/${groupId}/invites` }),
      providesTags: (result, error, groupId) => [{ type: "Invites", id: groupId }],
    }),
    /** @returns {Schemas["InviteLinkResponse"]} */
    createInvite: build.mutation({
      query: (invite) => ({ method: "POST", url: "/invites", data: invite }),
      invalidatesTags: getInviteTags,
    }),
    /** @returns {Schemas["GroupResponse"]} */
    acceptInvite: build.mutation({
      /** Resolves once the group is in the cached list, where its screens read it. */
      async queryFn(token, { dispatch }, extraOptions, sendRequest) {
        const result = await sendRequest({ method: "POST", url: `/invites/${token}/accept` });
        if (result.data) await dispatch(upsertCachedGroup(result.data));
        return result;
      },
      invalidatesTags: ["Groups"],
    }),
    /** @returns {Schemas["InviteLinkResponse"]} */
    resendInvite: build.mutation({
      query: ({ groupId, inviteId }) => ({
        method: "POST",
        url: `/groups/${groupId}/invites/${inviteId}/resend`,
      }),
      invalidatesTags: getInviteTags,
    }),
    /** @returns {Schemas["InviteResponse"]} */
    cancelInvite: build.mutation({
      query: ({ groupId, inviteId }) => ({
        method: "POST",
        url: `/groups/${groupId}/invites/${inviteId}/cancel`,
      }),
      invalidatesTags: getInviteTags,
    }),
  }),
});

export const {
  useAcceptInviteMutation,
  useCancelInviteMutation,
  useCreateInviteMutation,
  useGetInvitePreviewQuery,
  useGetInvitesQuery,
  useResendInviteMutation,
} = inviteService;
