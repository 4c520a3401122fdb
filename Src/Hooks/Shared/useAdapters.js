import { createContext, useContext } from "react";

export const AdaptersContext = createContext(null);

/** Returns the device adapters that the entry point handed to `App`. */
export function useAdapters() {
  return useContext(AdaptersContext);
}
