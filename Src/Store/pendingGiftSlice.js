import { createSlice } from "@reduxjs/toolkit";

import { sessionEnded } from "./sessionSlice";

/** The submission whose outcome is unknown. It is persisted before it is sent. */
export const pendingGiftSlice = createSlice({
  name: "pendingGift",
  initialState: { senderId: null, submission: null },
  reducers: {
    submissionStarted: (state, { payload: { senderId, submission } }) => ({ senderId, submission }),
    submissionSettled: () => ({ senderId: null, submission: null }),
  },
  extraReducers: (builder) => {
    // After an expiry, the same user usually signs in again and still needs the outcome.
    builder.addCase(sessionEnded, (state, { payload: { reason } }) =>
      ["expired", "absent"].includes(reason) ? state : { senderId: null, submission: null },
    );
  },
  selectors: {
    selectPendingSubmission: (state, viewerId) =>
      state.senderId === viewerId ? state.submission : null,
  },
});

export const { submissionSettled, submissionStarted } = pendingGiftSlice.actions;
export const { selectPendingSubmission } = pendingGiftSlice.selectors;
