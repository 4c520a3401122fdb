import { useEffect } from "react";
import { useSelector } from "react-redux";

import { useGetMeQuery } from "../../Services/profileService";
import { selectRefetchCount } from "../../Store/connectionSlice";
import { selectIsSignedIn } from "../../Store/sessionSlice";

/**
 * Returns which set of screens applies, and keeps the profile current.
 * @returns {"signedOut" | "profileMissing" | "displayNameMissing" | "signedIn"}
 */
export function useAuthStatus() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const refetchCount = useSelector(selectRefetchCount);
  const { currentData: me, refetch } = useGetMeQuery(undefined, {
    skip: !isSignedIn,
    selectFromResult: ({ currentData }) => ({ currentData }),
  });

  useEffect(() => {
    if (isSignedIn) refetch();
  }, [isSignedIn, refetch, refetchCount]);

  if (!isSignedIn) return "signedOut";
  if (!me) return "profileMissing";
  return me.needsDisplayName ? "displayNameMissing" : "signedIn";
}
