import { useCallback, useEffect, useState } from "react";
import { useDispatch } from "react-redux";

import { unlockApp } from "../../Store/appLockSlice";
import { getBiometricMethod, getPromptFailureMessage } from "../../Utils/biometrics";
import { useBiometricCapability } from "./useBiometricCapability";

/** Prompts once on mount, and again on each call of `retryUnlock`. */
export function useUnlock() {
  const dispatch = useDispatch();
  const capability = useBiometricCapability();
  const [promptResult, setPromptResult] = useState("pending");
  const showPrompt = useCallback(
    () => dispatch(unlockApp()).then(setPromptResult, () => setPromptResult("failed")),
    [dispatch],
  );

  useEffect(() => {
    showPrompt();
  }, [showPrompt]);

  function retryUnlock() {
    setPromptResult("pending");
    showPrompt();
  }

  return {
    method: capability?.isEnrolled ? getBiometricMethod(capability) : null,
    isPrompting: promptResult === "pending",
    errorMessage: getPromptFailureMessage(promptResult),
    retryUnlock,
  };
}
