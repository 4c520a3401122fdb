import { useSelector } from "react-redux";

import { selectIsOnline } from "../../Store/connectionSlice";

export function useIsOnline() {
  return useSelector(selectIsOnline);
}
