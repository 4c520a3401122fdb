import { createContext, useContext } from "react";

export const InviteSheetContext = createContext(null);

/** Returns `{ openInviteSheet(groupId?) }`. With no `groupId`, the sheet asks which group. */
export function useInviteSheet() {
  return useContext(InviteSheetContext);
}
