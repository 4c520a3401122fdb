import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { networkChanged, refetchRequested } from "../../Store/connectionSlice";
import { flushPersistedState } from "../../Store/flushPersistedState";
import { selectIsSessionRestored } from "../../Store/sessionSlice";
import { useAdapters } from "../Shared/useAdapters";

/** Connects network and app state to the store. Returns true once the stored state is restored. */
export function useStartup() {
  const dispatch = useDispatch();
  const { appState, network } = useAdapters();

  useEffect(
    () => network.subscribe((isOnline) => dispatch(networkChanged(isOnline))),
    [dispatch, network],
  );

  useEffect(
    () =>
      appState.subscribe((state) => {
        if (state === "active") {
          network.refresh();
          dispatch(refetchRequested());
        } else {
          dispatch(flushPersistedState());
        }
      }),
    [appState, dispatch, network],
  );

  return useSelector(selectIsSessionRestored);
}
