import Dialog from "../../../Components/Dialog/Dialog";
import { useTierCelebration } from "../../../Hooks/Account/useTierCelebration";
import { usePendingNotification } from "../../../Hooks/Notifications/usePendingNotification";
import { usePushPrompt } from "../../../Hooks/Notifications/usePushPrompt";
import { useCanInterrupt } from "../../../Hooks/Session/useCanInterrupt";
import TierCelebration from "../TierCelebration/TierCelebration";

/** Whatever appears without the user asking for it. Mount it only while signed in and unlocked. */
export default function SessionOverlays() {
  const canInterrupt = useCanInterrupt();
  const celebration = useTierCelebration();
  const pushPrompt = usePushPrompt();
  usePendingNotification();

  if (!canInterrupt) return null;
  if (celebration.isDue) {
    return <TierCelebration me={celebration.me} onFinish={celebration.finishCelebration} />;
  }
  return (
    <Dialog
      visible={pushPrompt.isDue}
      icon="bell-ring-outline"
      title="Never miss a nod"
      message="Nods can tell you when someone thanks you, asks you for Nods or declines your request. Nothing else."
      confirmLabel="Turn on notifications"
      cancelLabel="Not now"
      onConfirm={pushPrompt.acceptPrompt}
      onCancel={pushPrompt.dismissPrompt}
    />
  );
}
