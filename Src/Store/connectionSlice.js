import { createSlice } from "@reduxjs/toolkit";

export const connectionSlice = createSlice({
  name: "connection",
  // `refetchCount` increases whenever server data may have changed without the app being told.
  initialState: { isOnline: true, refetchCount: 0 },
  reducers: {
    networkChanged: (state, { payload: isOnline }) => {
      if (isOnline && !state.isOnline) state.refetchCount += 1;
      state.isOnline = isOnline;
    },
    refetchRequested: (state) => {
      state.refetchCount += 1;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectRefetchCount: (state) => state.refetchCount,
  },
});

export const { networkChanged, refetchRequested } = connectionSlice.actions;
export const { selectIsOnline, selectRefetchCount } = connectionSlice.selectors;
