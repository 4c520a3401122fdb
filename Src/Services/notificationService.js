import { api } from "./api";
import { createWriteThrough } from "./createWriteThrough";
import { updateCachedGroup } from "./groupService";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

export const notificationService = api.injectEndpoints({
  endpoints: (build) => ({
    savePushToken: build.mutation({
      query: ({ deviceId, token, platform }) => ({
        url: "/me/push-token",
        method: "PUT",
        data: { deviceId, token, platform },
      }),
    }),
    /** @returns {Schemas["NotificationSettings"]} */
    getNotificationSettings: build.query({
      query: () => ({ url: "/me/notification-settings" }),
      providesTags: ["NotificationSettings"],
    }),
    /** @returns {Schemas["NotificationSettings"]} */
    updateNotificationSettings: build.mutation({
      queryFn: createWriteThrough(
        (changes) => ({ url: "/me/notification-settings", method: "PATCH", data: changes }),
        (changes) =>
          api.util.updateQueryData("getNotificationSettings", undefined, (settings) => ({
            ...settings,
            ...changes,
          })),
      ),
    }),
    setGroupMuted: build.mutation({
      queryFn: createWriteThrough(
        ({ groupId, isMuted }) => ({
          url: `/groups/${groupId}/mute`,
          method: "PUT",
          data: { isMuted },
        }),
        ({ groupId, isMuted }) =>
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
