import { createSlice } from "@reduxjs/toolkit";

import { sessionEnded } from "./sessionSlice";

export const APP_LOCK_KEY = "appLock";

export const appLockSlice = createSlice({
  name: "appLock",
  initialState: { isEnabled: false, isLocked: false },
  reducers: {
    appLockRestored: (state, { payload: isEnabled }) => ({ isEnabled, isLocked: isEnabled }),
    appLockChanged: (state, { payload: isEnabled }) => {
      state.isEnabled = isEnabled;
    },
    /** Has no effect while the lock is disabled. */
    appLocked: (state) => {
      state.isLocked = state.isEnabled;
    },
    appUnlocked: (state) => {
      state.isLocked = false;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => appLockSlice.getInitialState());
  },
  selectors: {
    selectIsAppLockEnabled: (state) => state.isEnabled,
    selectIsLocked: (state) => state.isLocked,
  },
});

const { appLockChanged, appLockRestored, appUnlocked } = appLockSlice.actions;
export const { appLocked } = appLockSlice.actions;
export const { selectIsAppLockEnabled, selectIsLocked } = appLockSlice.selectors;

/** Reads the setting's copy in secure storage, so that the lock holds offline and on the first frame. */
export function restoreAppLock() {
  return async (dispatch, getState, { adapters }) => {
    const storedValue = await adapters.secureStorage.getItem(APP_LOCK_KEY);
    dispatch(appLockRestored(storedValue === "true"));
  };
}

/** Applies the profile's `appLock` and updates its copy in secure storage. */
export function storeAppLock(isEnabled) {
  return async (dispatch, getState, { adapters }) => {
    dispatch(appLockChanged(isEnabled));
    await adapters.secureStorage.setItem(APP_LOCK_KEY, String(isEnabled));
  };
}

/** Resolves to the prompt's result. A device with no passcode has no prompt, and just unlocks. */
export function unlockApp() {
  return async (dispatch, getState, { adapters: { biometrics } }) => {
    const { hasPasscode } = await biometrics.getCapability();
    const result = hasPasscode ? await biometrics.authenticate("Unlock Nods") : "success";
    if (result === "success") dispatch(appUnlocked());
    return result;
  };
}
