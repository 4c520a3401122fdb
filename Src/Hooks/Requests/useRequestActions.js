import { useState } from "react";

import { useToast } from "../../Components/Toast/Toast";
import { useGetGroupsQuery } from "../../Services/groupService";
import { useCancelRequestMutation, useDeclineRequestMutation } from "../../Services/requestService";
import { formatAmount } from "../../Utils/amounts";
import { getErrorMessage } from "../../Utils/errors";
import { useConfirmation } from "../Shared/useConfirmation";

export function useRequestActions() {
  const { showToast } = useToast();
  const [sendDecline] = useDeclineRequestMutation();
  const [sendCancel] = useCancelRequestMutation();
  const { confirm, dialogProps } = useConfirmation();
  const [pendingRequestIds, setPendingRequestIds] = useState([]);

  async function declineRequest(request) {
    setPendingRequestIds((ids) => [...ids, request.id]);
    const { error } = await sendDecline(request.id);
    setPendingRequestIds((ids) => ids.filter((id) => id !== request.id));
    if (error) showToast(getErrorMessage(error), { tone: "error" });
    else showToast(`You declined ${request.counterpartName}’s request`);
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
    groups: useGetGroupsQuery().data?.items ?? [],
    pendingRequestIds,
    declineRequest,
    cancelRequest,
    dialogProps,
  };
}
