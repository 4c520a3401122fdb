import { createSlice } from "@reduxjs/toolkit";

import { inviteService } from "../Services/inviteService";
import { parseLink } from "../Utils/links";
import { sessionEnded } from "./sessionSlice";

const REASONS_THAT_CLEAR_THE_LINK = ["signed_out", "account_deleted"];

/**
 * A link that waits for sign-in or unlock. It is persisted, so it survives a restart.
 *
 * Android repeats the initial URL when it restores the app from the recent apps list. After a
 * sign-out that URL is stale, or it would add the next user to the previous user's group. Once it
 * has been redeemed, its link carries `joinedGroupId`, so that it rejoins nobody unasked.
 */
export const pendingLinkSlice = createSlice({
  name: "pendingLink",
  initialState: { link: null, initialUrl: null, isInitialUrlStale: false, joinedGroupId: null },
  reducers: {
    /** The payload is the URL that launched the app, or null. */
    initialUrlRead: (state, { payload: url }) => {
      if (state.isInitialUrlStale && url === state.initialUrl) return;
      if (url !== state.initialUrl) state.joinedGroupId = null;
      state.initialUrl = url;
      state.isInitialUrlStale = false;
      const link = parseLink(url ?? "");
      if (link) state.link = { ...link, joinedGroupId: state.joinedGroupId };
    },
    urlReceived: (state, { payload: url }) => {
      state.link = parseLink(url) ?? state.link;
    },
    linkCleared: (state) => {
      state.link = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, (state, { payload: { reason } }) => {
      if (!REASONS_THAT_CLEAR_THE_LINK.includes(reason)) return;
      state.link = null;
      state.isInitialUrlStale = true;
    });
    builder.addMatcher(
      inviteService.endpoints.acceptInvite.matchFulfilled,
      (state, { meta, payload: group }) => {
        if (state.initialUrl?.includes(meta.arg.originalArgs)) state.joinedGroupId = group.id;
      },
    );
  },
  selectors: {
    selectPendingLink: (state) => state.link,
  },
});

export const { initialUrlRead, linkCleared, urlReceived } = pendingLinkSlice.actions;
export const { selectPendingLink } = pendingLinkSlice.selectors;
