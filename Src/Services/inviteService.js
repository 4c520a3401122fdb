import { api } from "./api";

const getInviteTags = (result, error, { groupId }) => [{ type: "Invites", id: groupId }];

export const inviteService = api.injectEndpoints({
  endpoints: (build) => ({
    getInvitePreview: build.query({
      query: (token) => ({ url: `/invites/${token}` }),
    }),
    getInvites: build.query({
      query: (groupId) => ({ url: `/groups/${groupId}/invites` }),
      providesTags: (result, error, groupId) => [{ type: "Invites", id: groupId }],
    }),
    createInvite: build.mutation({
      query: (invite) => ({ method: "POST", url: "/invites", data: invite }),
      invalidatesTags: getInviteTags,
    }),
    acceptInvite: build.mutation({
      query: (token) => ({ method: "POST", url: `/invites/${token}/accept` }),
      invalidatesTags: ["Groups"],
    }),
    resendInvite: build.mutation({
      query: ({ groupId, inviteId }) => ({
        method: "POST",
        url: `/groups/${groupId}/invites/${inviteId}/resend`,
      }),
      invalidatesTags: getInviteTags,
    }),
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
