import { useMemo, useState } from "react";

import { InviteSheetContext } from "../../../Hooks/Invites/useInviteSheet";
import InviteSheet from "./InviteSheet";

/** Hosts the one invite sheet, which any screen opens through `useInviteSheet()`. */
export default function InviteSheetProvider({ isSignedIn, children }) {
  const [opening, setOpening] = useState(null);
  const actions = useMemo(
    () => ({
      openInviteSheet: (groupId) =>
        setOpening((previous) => ({ count: (previous?.count ?? 0) + 1, groupId })),
    }),
    [],
  );

  if (opening && !isSignedIn) setOpening(null);

  return (
    <InviteSheetContext value={actions}>
      {children}
      {opening && <InviteSheet key={opening.count} groupId={opening.groupId} />}
    </InviteSheetContext>
  );
}
