import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useGetInvitePreviewQuery } from "../../Services/inviteService";
import {
  initialUrlRead,
  linkCleared,
  selectPendingLink,
  urlReceived,
} from "../../Store/pendingLinkSlice";
import { getLinkRoute } from "../../Utils/links";
import { useAdapters } from "../Shared/useAdapters";

/** Stores each link that the system opens the app with. Mounted once, in every auth status. */
export function useIncomingLinks() {
  const dispatch = useDispatch();
  const { links } = useAdapters();

  useEffect(() => {
    links.getInitialUrl().then((url) => dispatch(initialUrlRead(url)));
    return links.subscribe((url) => dispatch(urlReceived(url)));
  }, [dispatch, links]);
}

/** Opens the pending link's screen. Mounted only while the user is signed in and unlocked. */
export function usePendingLinkNavigation() {
  const navigation = useNavigation();
  const link = useSelector(selectPendingLink);

  useEffect(() => {
    if (link) navigation.navigate(...getLinkRoute(link));
  }, [link, navigation]);
}

/**
 * For the screen that redeems a link: clears the pending link once `isSettled`, or when the screen
 * is closed. Until then it stays pending, so it survives a session that turns out to have expired.
 */
export function usePendingLinkCleanup(isSettled) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const link = useSelector(selectPendingLink);

  useEffect(() => {
    if (link && isSettled) dispatch(linkCleared());
  }, [dispatch, isSettled, link]);

  useEffect(
    () => navigation.addListener("beforeRemove", () => dispatch(linkCleared())),
    [dispatch, navigation],
  );
}

/**
 * Returns the preview of the invite that waits for sign-in, or null while there is none to show.
 * @returns {{ isValid: boolean, groupName?: string, inviter?: object, memberCount?: number } | null}
 */
export function usePendingInvite() {
  const link = useSelector(selectPendingLink);
  const { currentData: preview, error } = useGetInvitePreviewQuery(link?.token, {
    skip: link?.type !== "invite",
    refetchOnMountOrArgChange: true,
  });

  if (error?.status === 404) return { isValid: false };
  return preview ? { ...preview, isValid: preview.state === "pending" } : null;
}
