import { api } from "../Services/api";
import { restoreAppLock } from "./appLockSlice";
import { sessionEnded, sessionStarted } from "./sessionSlice";

export const SESSION_TOKEN_KEY = "sessionToken";

/** Resumes the stored session, with no network call. Without one, any cache left behind is cleared. */
export function restoreSession() {
  return async (dispatch, getState, { adapters }) => {
    let token;
    try {
      token = await adapters.secureStorage.getItem(SESSION_TOKEN_KEY);
      if (token) await dispatch(restoreAppLock());
    } catch {
      // A token or lock setting that cannot be decrypted requires a new sign-in.
      token = null;
    }
    dispatch(token ? sessionStarted(token) : sessionEnded({ reason: "absent" }));
  };
}

/** Starts a session from the `{token, user}` response of a sign-in. */
export function startSession({ token, user }) {
  return async (dispatch, getState, { adapters }) => {
    await adapters.secureStorage.setItem(SESSION_TOKEN_KEY, token);
    dispatch(api.util.upsertQueryEntries([{ endpointName: "getMe", arg: undefined, value: user }]));
    dispatch(sessionStarted(token));
  };
}

/** Listener that removes the token and the caches, whatever ended the session. */
export const sessionCleanupListener = {
  actionCreator: sessionEnded,
  effect: async (action, { dispatch, extra }) => {
    dispatch(api.util.resetApiState());
    await extra.adapters.secureStorage.removeItem(SESSION_TOKEN_KEY);
    await extra.flushPersistedState();
    await extra.adapters.fileCache.clear();
  },
};
