import { Platform } from "react-native";

import { notificationService } from "../Services/notificationService";
import { deviceIdCreated, pushTokenRequestFinished, selectDeviceId } from "./notificationSlice";
import { selectToken, sessionEnded } from "./sessionSlice";

// A build with no push configuration, or a phone with no push service, runs without push.
const ignorePushFailure = () => null;

/** Thunk that stores this phone's push token on the session. Resolves to whether it did. */
export function registerPushToken() {
  return async (dispatch, getState, { adapters }) => {
    if (!selectDeviceId(getState())) dispatch(deviceIdCreated(adapters.device.createUuid()));
    const deviceId = selectDeviceId(getState());

    const token = await adapters.pushGateway.register(deviceId).catch(ignorePushFailure);
    dispatch(pushTokenRequestFinished({ hasToken: Boolean(token) }));
    if (!token || !selectToken(getState())) return false;

    const platform = Platform.OS === "ios" ? "ios" : "android";
    const { error } = await dispatch(
      notificationService.endpoints.savePushToken.initiate({ deviceId, token, platform }),
    );
    return !error;
  };
}

/**
 * Listener that stops push on the device, which needs no API call. A signed-out launch ends the
 * session again, so an attempt that the platform failed is repeated then.
 */
export const pushCleanupListener = {
  actionCreator: sessionEnded,
  effect: (action, { extra }) => extra.adapters.pushGateway.unregister().catch(ignorePushFailure),
};
