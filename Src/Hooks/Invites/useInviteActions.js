import { useCancelInviteMutation, useResendInviteMutation } from "../../Services/inviteService";
import { formatClockTime } from "../../Utils/dates";
import { formatInviteMessage } from "../../Utils/invites";
import { useAction } from "../Shared/useAction";
import { useAdapters } from "../Shared/useAdapters";
import { useConfirmation } from "../Shared/useConfirmation";
import { useCurrentMinute } from "../Shared/useCurrentMinute";

const MINUTE_MS = 60_000;

/** Resend and Cancel for one pending invite. `resendTime` is null once it can be resent. */
export function useInviteActions(group, invite) {
  const { sharing } = useAdapters();
  const now = useCurrentMinute();
  const [resendInvite] = useResendInviteMutation();
  const [cancelInvite] = useCancelInviteMutation();
  const [runAction, isResending] = useAction();
  const { confirm, dialogProps } = useConfirmation();
  const target = { groupId: group.id, inviteId: invite.id };
  // Rounded up, so that the time shown is never too early.
  const canResendAt = Math.ceil(Date.parse(invite.canResendAt) / MINUTE_MS) * MINUTE_MS;
  const resendTime = canResendAt > now ? formatClockTime(canResendAt) : null;

  function resend() {
    runAction(async () => {
      const { url } = await resendInvite(target).unwrap();
      await sharing.shareText(formatInviteMessage(group.name, url));
    });
  }

  function confirmCancel() {
    confirm({
      icon: "link-variant-off",
      title: "Cancel this invite?",
      message: invite.reusable
        ? "The link will stop working. Everyone who has joined stays."
        : "The link will stop working.",
      confirmLabel: "Cancel invite",
      cancelLabel: "Keep it",
      destructive: true,
      perform: () => cancelInvite(target).unwrap(),
      successMessage: "Invite cancelled",
    });
  }

  return { resend, isResending, resendTime, confirmCancel, dialogProps };
}
