import { useEffect, useState } from "react";

import { useAdapters } from "./useAdapters";

/** False only in the background: a system prompt makes the app "inactive" but leaves it visible. */
export function useIsForeground() {
  const { appState } = useAdapters();
  const [isForeground, setIsForeground] = useState(true);

  useEffect(
    () => appState.subscribe((state) => setIsForeground(state !== "background")),
    [appState],
  );

  return isForeground;
}
