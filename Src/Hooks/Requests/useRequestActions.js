import { useRef, useState } from "react";

import { useCancelRequestMutation, useDeclineRequestMutation } from "../../Services/requestService";
import { formatAmount } from "../../Utils/amounts";
import { useAction } from "../Shared/useAction";
import { useConfirmation } from "../Shared/useConfirmation";

const DOUBLE_TAP_INTERVAL_MS = 600;

export function useRequestActions() {
  const [runAction] = useAction();
  const [sendDecline] = useDeclineRequestMutation();
  const [sendCancel] = useCancelRequestMutation();
  const { confirm, dialogProps } = useConfirmation();
  const [pendingRequestIds, setPendingRequestIds] = useState([]);

  const lastDeclineTimeRef = useRef(0);

  async function declineRequest(request) {
    // The next card moves under the finger as soon as a declined one leaves the list.
    if (Math.abs(Date.now() - lastDeclineTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    setPendingRequestIds((ids) => [...ids, request.id]);
    await runAction(
      async () => {
        await sendDecline(request.id).unwrap();
        lastDeclineTimeRef.current = Date.now();
      },
      {
        successMessage: `You declined ${request.counterpartName}’s request`,
      },
    );
    setPendingRequestIds((ids) => ids.filter((id) => id !== request.id));
  }

  function cancelRequest({ id, amount, counterpartName }) {
    confirm({
      icon: "close-circle-outline",
      title: "Cancel this request?",
      message: `You’ll no longer be asking ${counterpartName} for ${formatAmount(amount)}.`,
      confirmLabel: "Cancel request",
      cancelLabel: "Keep it",
      destructive: true,
      perform: () => sendCancel(id).unwrap(),
      successMessage: "Request cancelled",
    });
  }

  return {
    pendingRequestIds,
    declineRequest,
    cancelRequest,
    dialogProps,
  };
}
