import { useState } from "react";
import { useDispatch } from "react-redux";

import { useRequestCodeMutation, useVerifyCodeMutation } from "../../Services/authService";
import { completeSignIn } from "../../Store/biometricSignIn";
import { getErrorMessage } from "../../Utils/errors";
import { codeSchema, LIMITS } from "../../Utils/validation";
import { useAction } from "../Shared/useAction";
import { useAdapters } from "../Shared/useAdapters";
import { useCountdown } from "../Shared/useCountdown";

const CODE_LENGTH = LIMITS.code.length;

/** A whole code that is pasted after some typed digits replaces them. */
function extractCode(text, previousCode) {
  const digits = text.replace(/\D/g, "");
  const isAppendedPaste = digits.length - previousCode.length >= CODE_LENGTH;
  return (isAppendedPaste ? digits.slice(previousCode.length) : digits).slice(0, CODE_LENGTH);
}

/** Verifies the code as soon as its last digit is entered. */
export function useCodeEntry({ email, challenge: initialChallenge }) {
  const dispatch = useDispatch();
  const { haptics } = useAdapters();
  const [runResend, isResending] = useAction();
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [requestCode] = useRequestCodeMutation();
  const [challenge, setChallenge] = useState(initialChallenge);
  const [resendSeconds, restartCountdown] = useCountdown(challenge.resendAfterSeconds);
  const [code, setCode] = useState("");
  const [rejectionCount, setRejectionCount] = useState(0);
  const isVerifying = verification.isLoading || verification.isSuccess;

  async function submitCode(completeCode) {
    const { challengeId } = challenge;
    const { data, error } = await verifyCode({ challengeId, code: completeCode });
    if (data) {
      await dispatch(completeSignIn(data));
    } else if (error.status >= 400 && error.status < 500) {
      haptics.playError();
      setCode("");
      setRejectionCount((count) => count + 1);
    }
  }

  function changeCode(text) {
    const nextCode = extractCode(text, code);
    if (isVerifying || nextCode === code) return;

    setCode(nextCode);
    verification.reset();
    if (codeSchema.isValidSync(nextCode)) submitCode(nextCode);
  }

  async function replaceChallenge() {
    const newChallenge = await requestCode({ email }).unwrap();
    setChallenge(newChallenge);
    restartCountdown(newChallenge.resendAfterSeconds);
    setCode("");
    verification.reset();
  }

  return {
    code,
    changeCode,
    isVerifying,
    errorMessage: verification.error && getErrorMessage(verification.error),
    canRetry: verification.isError && code.length === CODE_LENGTH,
    retryCode: () => submitCode(code),
    rejectionCount,
    lifetimeMinutes: Math.round(challenge.expiresInSeconds / 60),
    resendSeconds,
    isResending,
    resendCode: () =>
      runResend(replaceChallenge, {
        successMessage: "New code sent. Use the one in the latest email.",
      }),
  };
}
