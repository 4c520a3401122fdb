import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { api } from "../../Services/api";
import { selectRefetchCount } from "../../Store/connectionSlice";
import {
  notificationReceived,
  pushPermissionChanged,
  selectPushPermission,
} from "../../Store/notificationSlice";
import { registerPushToken } from "../../Store/pushRegistration";
import { useAdapters } from "../Shared/useAdapters";

/** Registers the push token once permission is granted, and queues incoming notifications. */
export function usePushNotifications() {
  const dispatch = useDispatch();
  const { pushGateway } = useAdapters();
  const permission = useSelector(selectPushPermission);
  const refetchCount = useSelector(selectRefetchCount);
  const [isRegistered, setIsRegistered] = useState(false);

  // `refetchCount` increases on each return to the foreground, as from the phone's Settings.
  useEffect(() => {
    pushGateway.getPermission().then((value) => dispatch(pushPermissionChanged(value)));
  }, [dispatch, pushGateway, refetchCount]);

  useEffect(() => {
    if (permission === "granted" && !isRegistered) {
      dispatch(registerPushToken()).then(setIsRegistered);
    }
  }, [dispatch, isRegistered, permission, refetchCount]);

  useEffect(
    () =>
      pushGateway.onNotification((notification) => {
        // An operator's relay can also send messages that refer to nothing in the app.
        if (!notification.data?.kind) return;
        dispatch(notificationReceived(notification));
        dispatch(api.util.invalidateTags(["Me", "Groups", "Requests"]));
      }),
    [dispatch, pushGateway],
  );
}
