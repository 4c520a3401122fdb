import { useDispatch, useSelector } from "react-redux";

import {
  pushPermissionChanged,
  selectIsPushUnavailable,
  selectPushPermission,
} from "../../Store/notificationSlice";
import { useAdapters } from "../Shared/useAdapters";

/** `permission` is "granted", "denied", "undetermined", or null until it has been read. */
export function usePushPermission() {
  const dispatch = useDispatch();
  const { links, pushGateway } = useAdapters();

  return {
    permission: useSelector(selectPushPermission),
    isPushUnavailable: useSelector(selectIsPushUnavailable),
    requestPermission: async () =>
      dispatch(pushPermissionChanged(await pushGateway.requestPermission())),
    openSystemSettings: () => links.openSettings(),
  };
}
