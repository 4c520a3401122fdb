import { requireMembership } from "../queries";

const DEFAULT_SETTINGS = { giftReceived: true, requestReceived: true, requestDeclined: true };

/** `pushTokens` is keyed by session token, `notificationSettings` by user id. */
export const createInitialState = () => ({
  pushTokens: new Map(),
  notificationSettings: new Map(),
});

const getSettings = (state, user) => state.notificationSettings.get(user.id) ?? DEFAULT_SETTINGS;

export const routes = {
  "PUT /me/push-token": ({ state, token, body }) => {
    state.pushTokens.set(token, body);
  },

  "GET /me/notification-settings": ({ state, viewer }) => getSettings(state, viewer),

  "PATCH /me/notification-settings": ({ state, viewer, body }) => {
    state.notificationSettings.set(viewer.id, { ...getSettings(state, viewer), ...body });
    return getSettings(state, viewer);
  },

  "PUT /groups/{groupId}/mute": ({ state, viewer, params, body }) => {
    requireMembership(state, params.groupId, viewer).isMuted = body.isMuted;
  },
};
