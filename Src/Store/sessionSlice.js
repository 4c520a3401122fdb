import { createSlice } from "@reduxjs/toolkit";

/** The token lives in memory and in secure storage, never in the persisted cache. */
export const sessionSlice = createSlice({
  name: "session",
  initialState: { isRestored: false, token: null, endReason: null },
  reducers: {
    sessionStarted: (state, { payload: token }) => ({ isRestored: true, token, endReason: null }),
    /** `reason` is "signed_out", "account_deleted", "expired" (a 401) or "absent" (no stored token). */
    sessionEnded: (state, { payload: { reason } }) => ({
      isRestored: true,
      token: null,
      endReason: reason,
    }),
  },
  selectors: {
    selectToken: (state) => state.token,
    selectIsSignedIn: (state) => state.token !== null,
    selectIsSessionRestored: (state) => state.isRestored,
    selectSessionEndReason: (state) => state.endReason,
  },
});

export const { sessionEnded, sessionStarted } = sessionSlice.actions;
export const { selectIsSessionRestored, selectIsSignedIn, selectSessionEndReason, selectToken } =
  sessionSlice.selectors;
