import { useEffect, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { profileService } from "../../Services/profileService";
import { appLocked, selectIsAppLockEnabled, storeAppLock } from "../../Store/appLockSlice";
import { hasLockTimeoutElapsed } from "../../Utils/lockTimeout";
import { useAdapters } from "../Shared/useAdapters";
import { useIsLocked } from "./useIsLocked";

const selectProfile = profileService.endpoints.getMe.select();
const selectProfileAppLock = (state) => selectProfile(state).data?.appLock;

/**
 * Runs the app lock; mounted once. `isCovered` is true from the moment the app enters the
 * background, so that no content is on screen when it resumes and before the timeout is checked.
 */
export function useAppLock() {
  const dispatch = useDispatch();
  const { appState, clock, screenPrivacy } = useAdapters();
  const profileAppLock = useSelector(selectProfileAppLock);
  const isEnabled = useSelector(selectIsAppLockEnabled);
  const isLocked = useIsLocked();
  const [isInBackground, setIsInBackground] = useState(false);
  const backgroundTimeRef = useRef(null);

  useEffect(() => {
    if (profileAppLock !== undefined) dispatch(storeAppLock(profileAppLock));
  }, [dispatch, profileAppLock]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    screenPrivacy.enable();
    return () => void screenPrivacy.disable();
  }, [isEnabled, screenPrivacy]);

  // Android's passcode prompt backgrounds the app, and that time must not count once it succeeds.
  useEffect(() => {
    if (!isLocked) backgroundTimeRef.current = null;
  }, [isLocked]);

  useEffect(
    () =>
      appState.subscribe((state) => {
        // iOS reports "inactive" for the biometric prompt, Control Centre and incoming calls.
        if (state === "inactive") return;

        if (state === "background") {
          backgroundTimeRef.current ??= clock.getTime();
        } else if (backgroundTimeRef.current) {
          if (hasLockTimeoutElapsed(backgroundTimeRef.current, clock.getTime())) {
            dispatch(appLocked());
          }
          backgroundTimeRef.current = null;
        }
        setIsInBackground(state === "background");
      }),
    [appState, clock, dispatch],
  );

  return { isLocked, isCovered: isLocked || (isEnabled && isInBackground) };
}
