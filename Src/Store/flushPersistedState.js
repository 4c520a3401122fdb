/** Thunk that resolves once every persisted slice is written to storage. */
export function flushPersistedState() {
  return (dispatch, getState, extra) => extra.flushPersistedState();
}
