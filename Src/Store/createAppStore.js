import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";

import { api } from "../Services/api";
import { createHttpClient } from "../Services/sendRequest";
import { appLockSlice } from "./appLockSlice";
import { CACHE_PERSIST_OPTIONS } from "./cachePersistence";
import { connectionSlice } from "./connectionSlice";
import { NOTIFICATION_PERSIST_OPTIONS, notificationSlice } from "./notificationSlice";
import { pendingGiftSlice } from "./pendingGiftSlice";
import { pendingLinkSlice } from "./pendingLinkSlice";
import { pushCleanupListener } from "./pushRegistration";
import { restoreSession, sessionCleanupListener } from "./sessionLifecycle";
import { sessionSlice } from "./sessionSlice";
import { tokenRevocationListener } from "./signOut";

const LISTENERS = [sessionCleanupListener, pushCleanupListener, tokenRevocationListener];

const PERSISTED_STATE_VERSION = 1;

function createReducers(storage) {
  // `timeout: 0` waits for storage instead of starting empty and overwriting it.
  const createPersistedReducer = (reducer, options) =>
    persistReducer({ storage, version: PERSISTED_STATE_VERSION, timeout: 0, ...options }, reducer);

  return {
    api: createPersistedReducer(api.reducer, CACHE_PERSIST_OPTIONS),
    appLock: appLockSlice.reducer,
    connection: connectionSlice.reducer,
    notifications: createPersistedReducer(notificationSlice.reducer, NOTIFICATION_PERSIST_OPTIONS),
    pendingGift: createPersistedReducer(pendingGiftSlice.reducer, { key: "pendingGift" }),
    pendingLink: createPersistedReducer(pendingLinkSlice.reducer, { key: "pendingLink" }),
    session: sessionSlice.reducer,
  };
}

/**
 * Creates the store, then restores the persisted state and the session, in that order.
 * Thunks, listeners and endpoints receive `{adapters, httpClient, flushPersistedState}` as `extra`.
 */
export function createAppStore(adapters) {
  const extra = {
    adapters,
    httpClient: createHttpClient(adapters.http),
    flushPersistedState: () => persistor.flush(),
  };

  const listenerMiddleware = createListenerMiddleware({ extra });
  LISTENERS.forEach((listener) => listenerMiddleware.startListening(listener));

  const store = configureStore({
    reducer: createReducers(adapters.storage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks traverse every cached gift on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
  });
  const persistor = persistStore(store, null, () => store.dispatch(restoreSession()));

  return store;
}
