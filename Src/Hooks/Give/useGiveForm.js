import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { useToast } from "../../Components/Toast/Toast";
import { useGetTagsQuery } from "../../Services/giftService";
import { getConfirmLabel, getMaxAmount, validateGiveForm } from "../../Utils/giveRules";
import { getPersonId } from "../../Utils/names";
import { reasonSchema } from "../../Utils/validation";
import { useAdapters } from "../Shared/useAdapters";
import { useDiscardGuard } from "../Shared/useDiscardGuard";
import { useIsOnline } from "../Shared/useIsOnline";
import { useGiftSubmission } from "./useGiftSubmission";
import { useRecipients } from "./useRecipients";
import { useRequestSubmission } from "./useRequestSubmission";

const DEFAULT_AMOUNT = 10;
const SUGGESTED_TAG_COUNT = 6;

/** Leaves from an effect, so that the discard guard is already off when the screen is removed. */
function useLeaveOnSuccess({ receipt, createdRequest }) {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const isFocused = useIsFocused();
  const hasLeftRef = useRef(false);

  useEffect(() => {
    // `replace` and `goBack` act on the top screen, which may have been opened by a notification.
    if (!isFocused || hasLeftRef.current || !(receipt || createdRequest)) return;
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
  }, [createdRequest, haptics, isFocused, navigation, receipt, showToast]);
}

/** With `request`, the form pays it: the recipient and the amount are fixed. */
export function useGiveForm({ group, request, toUserId, initialMode = "gift" }) {
  const groupId = group.id;
  const isOnline = useIsOnline();
  const [mode, setMode] = useState(request ? "pay" : initialMode);
  const [chosenAmount, setAmount] = useState(request?.amount);
  const initialReason = request?.reason ?? "";
  const [reason, setReason] = useState(initialReason);
  const picker = useRecipients({
    groupId,
    initialUserId: toUserId,
    allowsSeveral: mode === "gift",
  });
  const { data: tags } = useGetTagsQuery(groupId, { refetchOnMountOrArgChange: true });
  const submission = useGiftSubmission({ isEnabled: mode !== "request" });
  const requestSubmission = useRequestSubmission();
  const { createdRequest } = requestSubmission;

  const recipients = request ? [request.fromUser] : picker.selected;
  const maxAmount = getMaxAmount({ mode, group, recipientCount: recipients.length });
  // `chosenAmount` is undefined until the user sets it, and null while its field is empty.
  const amount =
    chosenAmount === undefined
      ? Math.min(DEFAULT_AMOUNT, maxAmount) || DEFAULT_AMOUNT
      : chosenAmount;
  const values = { mode, group, request, recipients, amount, reason, isOnline };
  const isSending = Boolean(submission.activity || requestSubmission.isSending || createdRequest);
  const isSaved = isSending || Boolean(submission.receipt || submission.unconfirmedSubmission);
  const discardDialogProps = useDiscardGuard(reason.trim() !== initialReason && !isSaved);
  useLeaveOnSuccess({ receipt: submission.receipt, createdRequest });

  function submit() {
    const body = { groupId, amount, reason: reasonSchema.cast(reason) };
    if (mode === "request") {
      requestSubmission.submit({ ...body, toUserId: recipients[0].userId });
      return;
    }
    // The default follows the balance, which the gift lowers before this screen closes.
    setAmount(amount);
    submission.submit({
      ...body,
      requestId: request?.id,
      recipients: recipients.map((person) => ({
        id: getPersonId(person),
        displayName: person.displayName,
      })),
    });
  }

  /** Fills the form first, so that a refusal after a restart loses nothing. */
  function retryUnconfirmedGift() {
    const gift = submission.unconfirmedSubmission;
    if (mode === "gift" && gift.groupId === groupId && !gift.requestId) {
      picker.select(gift.recipients.map(({ id }) => id));
      setAmount(gift.amount);
      setReason(gift.reason);
    }
    submission.retry();
  }

  return {
    ...values,
    // A sent gift lowers the balance before the screen closes, which is not an error to show.
    ...(isSending ? {} : validateGiveForm(values)),
    setMode,
    setAmount,
    setReason,
    picker,
    maxAmount,
    tags: tags?.items.slice(0, SUGGESTED_TAG_COUNT).map(({ tag }) => `#${tag}`) ?? [],
    confirmLabel: getConfirmLabel(values),
    submit,
    isSending,
    sendError: mode === "request" ? requestSubmission.error : submission.error,
    submission: { ...submission, retry: retryUnconfirmedGift },
    discardDialogProps,
  };
}
