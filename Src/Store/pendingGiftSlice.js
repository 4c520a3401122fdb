import { createSlice } from "@reduxjs/toolkit";

import { sessionEnded } from "./sessionSlice";

const INITIAL_STATE = { senderId: null, submission: null };

/** The submission whose outcome is unknown. It is persisted before it is sent. */
export const pendingGiftSlice = createSlice({
  name: "pendingGift",
  initialState: INITIAL_STATE,
  reducers: {
    submissionStarted: (state, { payload: { senderId, submission } }) => ({ senderId, submission }),
    submissionSettled: (state, { payload: idempotencyKey }) =>
      state.submission?.idempotencyKey === idempotencyKey ? INITIAL_STATE : state,
  },
  extraReducers: (builder) => {
    // After an expiry, the same user usually signs in again and still needs the outcome.
    builder.addCase(sessionEnded, (state, { payload: { reason } }) =>
      ["expired", "absent"].includes(reason) ? state : INITIAL_STATE,
    );
  },
  selectors: {
    selectPendingSubmission: (state, viewerId) =>
      state.senderId === viewerId ? state.submission : null,
  },
});

export const { submissionSettled, submissionStarted } = pendingGiftSlice.actions;
export const { selectPendingSubmission } = pendingGiftSlice.selectors;
