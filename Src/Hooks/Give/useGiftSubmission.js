import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useToast } from "../../Components/Toast/Toast";
import { selectRefetchCount } from "../../Store/connectionSlice";
import {
  discardSubmission,
  lookUpSubmission,
  sendSubmission,
  startSubmission,
} from "../../Store/giftSubmission";
import { selectPendingSubmission } from "../../Store/pendingGiftSlice";
import { useMe } from "../Shared/useMe";

export function usePendingSubmission() {
  const viewerId = useMe()?.id;
  return useSelector((state) => selectPendingSubmission(state, viewerId));
}

/**
 * Sends a gift at most once. `unconfirmedSubmission` is one whose outcome is unknown: it is looked
 * up automatically, but only `retry` sends it again. `activity` names the action in progress.
 */
export function useGiftSubmission({ isEnabled }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const viewerId = useMe()?.id;
  const pendingSubmission = usePendingSubmission();
  const refetchCount = useSelector(selectRefetchCount);
  const [activity, setActivity] = useState(null);
  const [error, setError] = useState(null);
  const [receipt, setReceipt] = useState(null);
  // State alone would let through the taps that arrive before the next render.
  const isLockedRef = useRef(false);
  const unconfirmedSubmission = isEnabled && activity !== "submit" ? pendingSubmission : null;

  useEffect(() => {
    if (!unconfirmedSubmission) return;
    dispatch(lookUpSubmission(unconfirmedSubmission)).then((outcome) => {
      if (outcome.receipt) setReceipt(outcome.receipt);
    });
  }, [dispatch, unconfirmedSubmission, refetchCount]);

  async function runActivity(name, thunk) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setActivity(name);
    setError(null);
    const outcome = await dispatch(thunk);
    if (outcome.receipt) {
      setReceipt(outcome.receipt);
      if (!navigation.isFocused()) {
        showToast(`Reference ${outcome.receipt.gifts[0].ref}`, { title: "Thanks sent" });
      }
      return;
    }
    isLockedRef.current = false;
    setActivity(null);
    setError(outcome.error ?? null);
    if (outcome.error && !navigation.isFocused()) {
      showToast(outcome.error.message, { tone: "error", title: "Your gift wasn’t confirmed" });
    }
  }

  return {
    unconfirmedSubmission,
    activity,
    error,
    receipt,
    submit: (body) => runActivity("submit", startSubmission(viewerId, body)),
    retry: () => runActivity("retry", sendSubmission(pendingSubmission, { isRetry: true })),
    discard: () => runActivity("discard", discardSubmission(pendingSubmission)),
  };
}
