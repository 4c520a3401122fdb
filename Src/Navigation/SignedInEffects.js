import { usePendingLinkNavigation } from "../Hooks/Links/usePendingLink";
import { usePushNotifications } from "../Hooks/Notifications/usePushNotifications";
import { useIsLocked } from "../Hooks/Security/useIsLocked";
import { useAllowanceRefetch } from "../Hooks/Session/useAllowanceRefetch";
import { useLiveUpdates } from "../Hooks/Session/useLiveUpdates";
import SessionOverlays from "../Screens/Overlays/SessionOverlays/SessionOverlays";

function UnlockedEffects() {
  usePendingLinkNavigation();
  return <SessionOverlays />;
}

/** Data updates and push run for the whole session. Links and overlays wait for the unlock. */
export default function SignedInEffects() {
  const isLocked = useIsLocked();
  useLiveUpdates();
  useAllowanceRefetch();
  usePushNotifications();

  return isLocked ? null : <UnlockedEffects />;
}
