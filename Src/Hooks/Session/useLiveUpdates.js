import { useEffect, useEffectEvent } from "react";
import { useDispatch, useSelector } from "react-redux";

import { openEventStream } from "../../Services/eventStream";
import { applyLiveEvent } from "../../Services/liveEvents";
import { selectToken, sessionEnded } from "../../Store/sessionSlice";
import { useAdapters } from "../Shared/useAdapters";
import { useIsForeground } from "../Shared/useIsForeground";
import { useIsOnline } from "../Shared/useIsOnline";
import { useMe } from "../Shared/useMe";
import { useGroupRemoval } from "./useGroupRemoval";

/** Applies the server's events to the store while the app is online and in the foreground. */
export function useLiveUpdates() {
  const dispatch = useDispatch();
  const { http, socket } = useAdapters();
  const token = useSelector(selectToken);
  const viewerId = useMe()?.id;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const reportGroupRemoval = useGroupRemoval();

  const handleEvent = useEffectEvent((event) => {
    if (event.type === "group_removed") reportGroupRemoval(event);
    dispatch(applyLiveEvent(event, viewerId));
  });

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return undefined;
    return openEventStream({
      socket,
      baseUrl: http.baseUrl,
      token,
      onEvent: (event) => handleEvent(event),
      onUnauthorized: () => dispatch(sessionEnded({ reason: "expired" })),
    });
  }, [dispatch, http, isForeground, isOnline, socket, token]);
}
