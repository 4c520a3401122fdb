import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { useToast } from "../../Components/Toast/Toast";
import { useGetTagsQuery } from "../../Services/giftService";
import { useCreateRequestMutation } from "../../Services/requestService";
import { getConfirmLabel, getMaxAmount, validateGiveForm } from "../../Utils/giveRules";
import { getPersonId } from "../../Utils/names";
import { reasonSchema } from "../../Utils/validation";
import { useAdapters } from "../Shared/useAdapters";
import { useDiscardGuard } from "../Shared/useDiscardGuard";
import { useIsOnline } from "../Shared/useIsOnline";
import { useGiftSubmission } from "./useGiftSubmission";
import { useRecipients } from "./useRecipients";

const DEFAULT_AMOUNT = 10;
const SUGGESTED_TAG_COUNT = 6;

/** Leaves from an effect, so that the discard guard is already off when the screen is removed. */
function useLeaveOnSuccess({ receipt, createdRequest }) {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const hasLeftRef = useRef(false);

  useEffect(() => {
    if (hasLeftRef.current || !(receipt || createdRequest)) return;
    hasLeftRef.current = true;
    haptics.playSuccess();
    if (receipt) {
      navigation.replace("Receipt", receipt);
      return;
    }
    showToast(`Request sent to ${createdRequest.toUser.displayName}`);
    const isOpenedFromTabs = navigation.getState().routes.at(-2)?.name === "Tabs";
    if (isOpenedFromTabs)
      navigation.popTo("Tabs", { screen: "Requests", params: { direction: "outgoing" } });
    else navigation.goBack();
  }, [createdRequest, haptics, navigation, receipt, showToast]);
}

/** With `request`, the form pays it: the recipient and the amount are fixed. */
export function useGiveForm({ group, request, toUserId, initialMode = "gift" }) {
  const groupId = group.id;
  const isOnline = useIsOnline();
  const [mode, setMode] = useState(request ? "pay" : initialMode);
  const [amount, setAmount] = useState(
    () =>
      request?.amount ??
      (Math.min(DEFAULT_AMOUNT, getMaxAmount({ mode, group, recipientCount: 1 })) ||
        DEFAULT_AMOUNT),
  );
  const initialReason = request?.reason ?? "";
  const [reason, setReason] = useState(initialReason);
  const picker = useRecipients({
    groupId,
    initialUserId: toUserId,
    allowsSeveral: mode === "gift",
  });
  const { data: tags } = useGetTagsQuery(groupId, { refetchOnMountOrArgChange: true });
  const submission = useGiftSubmission({ isEnabled: mode !== "request" });
  const [createRequest, requestResult] = useCreateRequestMutation();

  const recipients = request ? [request.fromUser] : picker.selected;
  const values = { mode, group, request, recipients, amount, reason, isOnline };
  const isSending =
    submission.activity !== null || requestResult.isLoading || requestResult.isSuccess;
  const isSaved = isSending || Boolean(submission.receipt || submission.unconfirmedSubmission);
  const discardDialogProps = useDiscardGuard(reason.trim() !== initialReason && !isSaved);
  useLeaveOnSuccess({ receipt: submission.receipt, createdRequest: requestResult.data });

  function submit() {
    const body = { groupId, amount, reason: reasonSchema.cast(reason) };
    if (mode === "request") {
      createRequest({ ...body, toUserId: recipients[0].userId });
      return;
    }
    submission.submit({
      ...body,
      requestId: request?.id,
      recipients: recipients.map((person) => ({
        id: getPersonId(person),
        displayName: person.displayName,
      })),
    });
  }

  return {
    ...values,
    // A sent gift lowers the balance before the screen closes, which is not an error to show.
    ...(isSending ? {} : validateGiveForm(values)),
    setMode,
    setAmount,
    setReason,
    picker,
    maxAmount: getMaxAmount({ mode, group, recipientCount: recipients.length }),
    tags: tags?.items.slice(0, SUGGESTED_TAG_COUNT).map(({ tag }) => `#${tag}`) ?? [],
    confirmLabel: getConfirmLabel(values),
    submit,
    isSending,
    sendError: mode === "request" ? requestResult.error : submission.error,
    submission,
    discardDialogProps,
  };
}
