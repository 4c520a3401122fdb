import { useIsLocked } from "../Hooks/useIsLocked";
import { useLiveUpdates } from "../Hooks/useLiveUpdates";
import { usePendingLinkNavigation } from "../Hooks/usePendingLink";
import { usePushNotifications } from "../Hooks/usePushNotifications";
import SessionOverlays from "../Screens/SessionOverlays/SessionOverlays";

function UnlockedEffects() {
  usePendingLinkNavigation();
  return <SessionOverlays />;
}

/** Live events and push run for the whole session. Links and overlays wait for the unlock. */
export default function SignedInEffects() {
  const isLocked = useIsLocked();
  useLiveUpdates();
  usePushNotifications();

  return isLocked ? null : <UnlockedEffects />;
}
