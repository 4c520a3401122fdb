import * as Notifications from "expo-notifications";

import { convertPermission } from "./convertPermission";

// Equal to `defaultChannel` in app.config.js.
const ANDROID_CHANNEL_ID = "default";

/**
 * @typedef {object} PushNotification
 * @property {string} title
 * @property {string} message
 * @property {{ kind: string, groupId: string, giftId?: string, requestId?: string }} data
 * @property {boolean} isTapped False when it arrived while the app was in the foreground.
 */

function convertNotification({ request: { content } }, isTapped) {
  return { title: content.title, message: content.body, data: content.data, isTapped };
}

/** Idempotent, and does nothing on iOS. */
function createAndroidChannel() {
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: "Thanks and requests",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** The `PushGateway` on the platform's own push service, with no vendor in between. */
export const pushGateway = {
  /** @returns {Promise<"granted" | "denied" | "undetermined">} */
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createAndroidChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  /**
   * Returns the device's push token, and rejects in a build with no push configuration.
   * The platform issues one token per installation, so the interface's `deviceId` is unused.
   */
  async register() {
    await createAndroidChannel();
    return (await Notifications.getDevicePushTokenAsync()).data;
  },

  /** Needs no call to the API. It also removes the notifications already delivered. */
  async unregister() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  /**
   * Reports each notification once, the tap that launched the app included.
   * @param {(notification: PushNotification) => void} handler
   * @returns {() => void} The unsubscribe function.
   */
  onNotification(handler) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      handler(convertNotification(response.notification, true));
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        handler(convertNotification(notification, false)),
      ),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);

    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
