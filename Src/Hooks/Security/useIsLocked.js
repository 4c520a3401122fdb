import { useSelector } from "react-redux";

import { selectIsLocked } from "../../Store/appLockSlice";

export function useIsLocked() {
  return useSelector(selectIsLocked);
}
