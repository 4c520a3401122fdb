import { useIsFocused } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

import { useIsLocked } from "../Security/useIsLocked";
import { useAdapters } from "../Shared/useAdapters";
import { useDeviceValue } from "../Shared/useDeviceValue";
import { useOpenLink } from "./useOpenLink";

/** `status` is "loading", "undetermined", "denied", "failed" or "granted". */
export function useScanner() {
  const { camera, haptics, links } = useAdapters();
  const openLink = useOpenLink();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const [permission, reloadPermission] = useDeviceValue(
    useCallback(() => camera.getPermission(), [camera]),
  );
  const [hasRequested, setHasRequested] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [hasSeenForeignCode, setHasSeenForeignCode] = useState(false);
  // Refs, because the camera reports many frames between two renders.
  const hasOpenedLinkRef = useRef(false);
  const foreignCodeRef = useRef(null);

  function handleScan(text) {
    if (hasOpenedLinkRef.current || text === foreignCodeRef.current) return;

    hasOpenedLinkRef.current = openLink(text);
    if (hasOpenedLinkRef.current) {
      haptics.playSelection();
    } else {
      foreignCodeRef.current = text;
      haptics.playError();
      setHasSeenForeignCode(true);
    }
  }

  async function requestPermission() {
    await camera.requestPermission();
    await reloadPermission();
    setHasRequested(true);
  }

  function getStatus() {
    if (hasFailed) return "failed";
    // Android allows a second request after a refusal, but the user has just answered.
    if (permission === "undetermined" && hasRequested) return "denied";
    return permission ?? "loading";
  }

  return {
    status: getStatus(),
    Scanner: camera.Scanner,
    isCameraActive: isFocused && !isLocked,
    hasSeenForeignCode,
    handleScan,
    handleCameraError: () => setHasFailed(true),
    retryCamera: () => setHasFailed(false),
    requestPermission,
    openSettings: () => links.openSettings(),
  };
}
