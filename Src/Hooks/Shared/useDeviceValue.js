import { useCallback, useEffect, useState } from "react";

import { useAdapters } from "./useAdapters";

/**
 * Returns `[value, reload]` for something that the user can change in the system's Settings, so it
 * is read again on each return to the foreground. `value` is undefined until the first read.
 * @param {() => Promise<unknown>} readValue Must keep its identity between renders.
 */
export function useDeviceValue(readValue) {
  const { appState } = useAdapters();
  const [value, setValue] = useState();
  const reload = useCallback(() => readValue().then(setValue), [readValue]);

  useEffect(() => {
    reload();
    return appState.subscribe((state) => state === "active" && reload());
  }, [appState, reload]);

  return [value, reload];
}
