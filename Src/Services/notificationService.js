import { api } from "./api";
import { updateCachedGroup } from "./groupService";

/** Stores the confirmed value at once, so that a switch never shows its previous one in between. */
function updateCacheOnSuccess(createUpdate) {
  return (arg, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      () => dispatch(createUpdate(arg)),
      // The caller of the mutation reports the error.
      () => {},
    );
}

export const notificationService = api.injectEndpoints({
  endpoints: (build) => ({
    savePushToken: build.mutation({
      query: ({ deviceId, token, platform }) => ({
        url: "/me/push-token",
        method: "PUT",
        data: { deviceId, token, platform },
      }),
    }),
    getNotificationSettings: build.query({
      query: () => ({ url: "/me/notification-settings" }),
      providesTags: ["NotificationSettings"],
    }),
    updateNotificationSettings: build.mutation({
      query: (changes) => ({ url: "/me/notification-settings", method: "PATCH", data: changes }),
      onQueryStarted: updateCacheOnSuccess((changes) =>
        api.util.updateQueryData("getNotificationSettings", undefined, (settings) => {
          Object.assign(settings, changes);
        }),
      ),
    }),
    setGroupMuted: build.mutation({
      query: ({ groupId, isMuted }) => ({
        url: `/groups/${groupId}/mute`,
        method: "PUT",
        data: { isMuted },
      }),
      onQueryStarted: updateCacheOnSuccess(({ groupId, isMuted }) =>
        updateCachedGroup(groupId, (group) => {
          group.isMuted = isMuted;
        }),
      ),
    }),
  }),
});

export const {
  useGetNotificationSettingsQuery,
  useSetGroupMutedMutation,
  useUpdateNotificationSettingsMutation,
} = notificationService;
