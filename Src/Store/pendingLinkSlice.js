import { createSlice } from "@reduxjs/toolkit";

import { sessionEnded } from "./sessionSlice";

const REASONS_THAT_CLEAR_THE_LINK = ["signed_out", "account_deleted"];

/** A link that waits for sign-in or unlock. It is persisted, so it survives a restart. */
export const pendingLinkSlice = createSlice({
  name: "pendingLink",
  initialState: { link: null },
  reducers: {
    linkReceived: (state, { payload: link }) => {
      state.link = link;
    },
    linkCleared: (state) => {
      state.link = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, (state, { payload: { reason } }) => {
      if (REASONS_THAT_CLEAR_THE_LINK.includes(reason)) state.link = null;
    });
  },
  selectors: {
    selectPendingLink: (state) => state.link,
  },
});

export const { linkCleared, linkReceived } = pendingLinkSlice.actions;
export const { selectPendingLink } = pendingLinkSlice.selectors;
