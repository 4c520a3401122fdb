import { isAnyOf } from "@reduxjs/toolkit";

import { sendRequest } from "../Services/sendRequest";
import { removeBiometricAccount } from "./biometricSignIn";
import { networkChanged, refetchRequested } from "./connectionSlice";
import { selectToken, sessionEnded, sessionStarted } from "./sessionSlice";

const UNREVOKED_TOKENS_KEY = "unrevokedTokens";

async function readUnrevokedTokens(secureStorage) {
  return JSON.parse(await secureStorage.getItem(UNREVOKED_TOKENS_KEY).catch(() => null)) ?? [];
}

async function updateUnrevokedTokens(secureStorage, update) {
  const tokens = update(await readUnrevokedTokens(secureStorage));
  await secureStorage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
}

/** Resolves to true once the server no longer accepts `token`. */
function revokeToken(httpClient, token) {
  // Bypasses the base query, whose handling of a 401 would end the current session.
  return httpClient
    .post("/auth/sign-out", undefined, { headers: { Authorization: `Bearer ${token}` } })
    .then(
      () => true,
      (error) => error.response?.status === 401,
    );
}

/** Ends the session on the device at once, also offline. `tokenRevocationListener` revokes it. */
export function signOut() {
  return async (dispatch, getState, { adapters }) => {
    const token = selectToken(getState());
    await updateUnrevokedTokens(adapters.secureStorage, (tokens) => [...tokens, token]);
    dispatch(sessionEnded({ reason: "signed_out" }));
  };
}

/**
 * Returns a thunk that rejects with an `ApiError`. It is not an RTK Query mutation: the server
 * may close the socket before it responds, which resets the API state and aborts every mutation.
 */
function revokeAllSessions(requestConfig, reason) {
  return async (dispatch, getState, extra) => {
    const { error } = await sendRequest(requestConfig, { dispatch, extra, getState });
    if (error) throw error;

    await dispatch(removeBiometricAccount());
    dispatch(sessionEnded({ reason }));
  };
}

export function signOutEverywhere() {
  return revokeAllSessions({ url: "/auth/sign-out-everywhere", method: "POST" }, "signed_out");
}

export function deleteAccount() {
  return revokeAllSessions({ url: "/me", method: "DELETE" }, "account_deleted");
}

/** Revokes signed-out sessions at sign-out, and retries at launch, on reconnect and on resume. */
export const tokenRevocationListener = {
  matcher: isAnyOf(sessionEnded, sessionStarted, networkChanged, refetchRequested),
  effect: async (action, { extra: { adapters, httpClient } }) => {
    for (const token of await readUnrevokedTokens(adapters.secureStorage)) {
      if (await revokeToken(httpClient, token)) {
        await updateUnrevokedTokens(adapters.secureStorage, (tokens) =>
          tokens.filter((storedToken) => storedToken !== token),
        );
      }
    }
  },
};
