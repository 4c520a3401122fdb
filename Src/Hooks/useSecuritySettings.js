import { useState } from "react";
import { useDispatch } from "react-redux";

import { useToast } from "../Components/Toast/Toast";
import { useUpdateMeMutation } from "../Services/profileService";
import { enableBiometricSignIn } from "../Store/biometricSignIn";
import {
  getBiometricMethod,
  getPromptFailureMessage,
  getUnavailableReason,
} from "../Utils/biometrics";
import { getErrorMessage } from "../Utils/errors";
import { useAdapters } from "./useAdapters";
import { useBiometricAccount } from "./useBiometricAccount";
import { useBiometricCapability } from "./useBiometricCapability";
import { useIsOnline } from "./useIsOnline";
import { useMe } from "./useMe";

const OFFLINE_REASON = "Needs a connection";
const WEAK_BIOMETRICS_REASON = "This phone’s unlock isn’t secure enough for signing in";

/** Shows the requested value while `saveValue`, which resolves to `{result?, error?}`, is pending. */
function useSavedSwitch(savedValue, saveValue) {
  const { showToast } = useToast();
  const [pendingValue, setPendingValue] = useState(null);

  async function changeValue(value) {
    if (pendingValue !== null) return;
    setPendingValue(value);
    const { result, error } = await saveValue(value);
    setPendingValue(null);

    const message = error ? getErrorMessage(error) : getPromptFailureMessage(result);
    if (message) showToast(message, { tone: "error" });
  }

  return { value: pendingValue ?? savedValue, changeValue };
}

/** Returns both biometric switches as `{value, changeValue, disabledReason}`, or null until known. */
export function useSecuritySettings() {
  const dispatch = useDispatch();
  const { biometrics } = useAdapters();
  const me = useMe();
  const isOnline = useIsOnline();
  const capability = useBiometricCapability();
  const { account, reloadAccount, forgetAccount } = useBiometricAccount();
  const [updateMe] = useUpdateMeMutation();
  const method = getBiometricMethod(capability);
  const hasCredential = account?.userId === me.id;

  const appLock = useSavedSwitch(me.appLock, async (isEnabled) => {
    const result = isEnabled ? await biometrics.authenticate("Turn on app lock") : "success";
    return result === "success" ? updateMe({ appLock: isEnabled }) : { result };
  });

  const biometricSignIn = useSavedSwitch(hasCredential, async (isEnabled) => {
    if (!isEnabled) {
      await forgetAccount();
      return {};
    }
    const outcome = await dispatch(enableBiometricSignIn(me, `Sign in with ${method.name}`));
    await reloadAccount();
    return outcome;
  });

  if (capability === undefined || account === undefined) return null;

  // A setting that is on stays switchable when biometrics become unavailable.
  const unavailableReason = getUnavailableReason(capability);
  const offlineReason = isOnline ? null : OFFLINE_REASON;
  const weakReason = capability.canStoreSecret ? null : WEAK_BIOMETRICS_REASON;

  return {
    method,
    appLock: {
      ...appLock,
      disabledReason: me.appLock ? offlineReason : (unavailableReason ?? offlineReason),
    },
    biometricSignIn: {
      ...biometricSignIn,
      disabledReason: hasCredential ? null : (unavailableReason ?? weakReason ?? offlineReason),
    },
  };
}
