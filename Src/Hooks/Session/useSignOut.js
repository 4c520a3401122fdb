import { useDispatch, useSelector } from "react-redux";

import { selectSessionEndReason } from "../../Store/sessionSlice";
import { deleteAccount, signOut, signOutEverywhere } from "../../Store/signOut";

/** `signOut` also works offline. The other two reject with an `ApiError`. */
export function useSignOut() {
  const dispatch = useDispatch();

  return {
    signOut: () => dispatch(signOut()),
    signOutEverywhere: () => dispatch(signOutEverywhere()),
    deleteAccount: () => dispatch(deleteAccount()),
  };
}

export function useSessionEndReason() {
  return useSelector(selectSessionEndReason);
}
