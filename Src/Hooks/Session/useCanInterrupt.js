import { useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

const INTERRUPTIBLE_ROUTE_NAMES = ["Groups", "Requests", "You", "GroupFeed"];

/** True while no form or flow is in progress. For use outside any screen. */
export function useCanInterrupt() {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener) => navigation.addListener("state", listener),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () =>
    INTERRUPTIBLE_ROUTE_NAMES.includes(navigation.getCurrentRoute()?.name),
  );
}
