import { useState } from "react";
import { useDispatch } from "react-redux";

import { signInWithBiometrics } from "../../Store/biometricSignIn";
import { getBiometricMethod, getPromptFailureMessage } from "../../Utils/biometrics";
import { getErrorMessage } from "../../Utils/errors";
import { useBiometricAccount } from "./useBiometricAccount";
import { useBiometricCapability } from "./useBiometricCapability";

export function useBiometricSignIn() {
  const dispatch = useDispatch();
  const capability = useBiometricCapability();
  const { account, reloadAccount, forgetAccount } = useBiometricAccount();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const method = getBiometricMethod(capability);

  async function signIn() {
    setIsSigningIn(true);
    setErrorMessage(null);
    const { result, error } = await dispatch(signInWithBiometrics("Sign in to Nods"));
    if (result === "success") return;

    if (result === "unavailable") {
      await reloadAccount();
      setErrorMessage(`Signing in with ${method.name} has been turned off. Use your email.`);
    } else {
      setErrorMessage(error ? getErrorMessage(error) : getPromptFailureMessage(result));
    }
    setIsSigningIn(false);
  }

  return {
    isLoading: capability === undefined || account === undefined,
    account: capability?.isEnrolled ? account : null,
    method,
    isSigningIn,
    errorMessage,
    clearError: () => setErrorMessage(null),
    signIn,
    forgetAccount,
  };
}
