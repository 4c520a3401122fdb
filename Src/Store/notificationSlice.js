import { createSlice } from "@reduxjs/toolkit";

import { sessionEnded } from "./sessionSlice";

const SESSION_STATE = {
  /** The notification that waits to be shown or opened, for example behind the app lock. */
  pendingNotification: null,
  lastNotificationKey: null,
  isPushPromptDue: false,
  /** True if the device gave no push token, as in a build with no push configuration. */
  isPushUnavailable: false,
  /** The tier last celebrated on this phone, which the server may not know of yet. */
  celebratedTier: null,
};

export const NOTIFICATION_PERSIST_OPTIONS = {
  key: "notifications",
  whitelist: ["deviceId", "isPushPromptAnswered", "celebratedTier"],
};

export const notificationSlice = createSlice({
  name: "notifications",
  initialState: {
    ...SESSION_STATE,
    deviceId: null,
    pushPermission: null,
    isPushPromptAnswered: false,
  },
  reducers: {
    deviceIdCreated: (state, { payload: deviceId }) => {
      state.deviceId = deviceId;
    },
    pushPermissionChanged: (state, { payload: permission }) => {
      state.pushPermission = permission;
    },
    pushTokenRequestFinished: (state, { payload: { hasToken } }) => {
      state.isPushUnavailable = !hasToken;
    },
    pushPromptAnswered: (state) => {
      state.isPushPromptAnswered = true;
    },
    /** The viewer gave, received, asked or was asked: a moment that explains notifications. */
    viewerActivityOccurred: (state) => {
      state.isPushPromptDue = true;
    },
    notificationReceived: (state, { payload: notification }) => {
      const { kind, giftId, requestId } = notification.data;
      const key = `${kind} ${giftId ?? requestId}`;
      // The socket and the push service both deliver a notification while the app is open.
      const isDuplicate = key === state.lastNotificationKey;
      state.lastNotificationKey = key;
      if (notification.isTapped || !(isDuplicate || state.pendingNotification?.isTapped)) {
        state.pendingNotification = notification;
      }
    },
    notificationHandled: (state) => {
      state.pendingNotification = null;
    },
    tierCelebrated: (state, { payload: tier }) => {
      state.celebratedTier = tier;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, (state) => ({ ...state, ...SESSION_STATE }));
  },
  selectors: {
    selectCelebratedTier: (state) => state.celebratedTier,
    selectDeviceId: (state) => state.deviceId,
    selectIsPushUnavailable: (state) => state.isPushUnavailable,
    selectPendingNotification: (state) => state.pendingNotification,
    selectPushPermission: (state) => state.pushPermission,
    selectShouldPromptForPush: (state) =>
      state.isPushPromptDue &&
      !state.isPushPromptAnswered &&
      state.pushPermission === "undetermined",
  },
});

export const {
  deviceIdCreated,
  notificationHandled,
  notificationReceived,
  pushPermissionChanged,
  pushPromptAnswered,
  pushTokenRequestFinished,
  tierCelebrated,
  viewerActivityOccurred,
} = notificationSlice.actions;

export const {
  selectCelebratedTier,
  selectDeviceId,
  selectIsPushUnavailable,
  selectPendingNotification,
  selectPushPermission,
  selectShouldPromptForPush,
} = notificationSlice.selectors;
