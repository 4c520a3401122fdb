import { useState } from "react";

import { useCancelRequestMutation, useDeclineRequestMutation } from "../../Services/requestService";
import { formatAmount } from "../../Utils/amounts";
import { useAction } from "../Shared/useAction";
import { useConfirmation } from "../Shared/useConfirmation";

export function useRequestActions() {
  const [runAction] = useAction();
  const [sendDecline] = useDeclineRequestMutation();
  const [sendCancel] = useCancelRequestMutation();
  const { confirm, dialogProps } = useConfirmation();
  const [pendingRequestIds, setPendingRequestIds] = useState([]);

  async function declineRequest(request) {
    setPendingRequestIds((ids) => [...ids, request.id]);
    await runAction(() => sendDecline(request.id).unwrap(), {
      successMessage: `You declined ${request.counterpartName}’s request`,
    });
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
