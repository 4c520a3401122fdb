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

/** Returns the `useConfirmation` options that sign this phone out. */
export function useSignOutConfirmation() {
  return {
    icon: "logout",
    title: "Sign out?",
    message:
      "Your groups and balances stay in your account. This phone stops getting your notifications.",
    confirmLabel: "Sign out",
    perform: useSignOut().signOut,
  };
}

export function useSessionEndReason() {
  return useSelector(selectSessionEndReason);
}
