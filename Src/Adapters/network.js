import NetInfo from "@react-native-community/netinfo";

// The default reachability check polls a third-party host, and only `isConnected` is used.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` now and on each change. Returns the unsubscribe function. */
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  /** Reads the state again and notifies the listeners. iOS reports no change in the background. */
  refresh: () => NetInfo.refresh(),
};
