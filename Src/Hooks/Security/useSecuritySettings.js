import { useDispatch } from "react-redux";

import { useToast } from "../../Components/Toast/Toast";
import { useUpdateMeMutation } from "../../Services/profileService";
import { enableBiometricSignIn } from "../../Store/biometricSignIn";
import {
  getBiometricMethod,
  getPromptFailureMessage,
  getUnavailableReason,
} from "../../Utils/biometrics";
import { useAdapters } from "../Shared/useAdapters";
import { useIsOnline } from "../Shared/useIsOnline";
import { useMe } from "../Shared/useMe";
import { useSettingSwitch } from "../Shared/useSettingSwitch";
import { useBiometricAccount } from "./useBiometricAccount";
import { useBiometricCapability } from "./useBiometricCapability";

const OFFLINE_REASON = "Needs a connection";
const WEAK_BIOMETRICS_REASON = "This phone’s unlock isn’t secure enough";

/** Returns each switch's SettingsRow props with a `disabledReason`, or null until they are known. */
export function useSecuritySettings() {
  const dispatch = useDispatch();
  const { biometrics } = useAdapters();
  const { showToast } = useToast();
  const me = useMe();
  const isOnline = useIsOnline();
  const capability = useBiometricCapability();
  const { account, reloadAccount, forgetAccount } = useBiometricAccount();
  const [updateMe] = useUpdateMeMutation();
  const method = getBiometricMethod(capability);
  const hasCredential = account?.userId === me.id;

  function reportPromptResult(result) {
    const message = getPromptFailureMessage(result);
    if (message) showToast(message, { tone: "error" });
  }

  const appLock = useSettingSwitch(me.appLock, async (isEnabled) => {
    const result = isEnabled ? await biometrics.authenticate("Turn on app lock") : "success";
    reportPromptResult(result);
    if (result === "success") await updateMe({ appLock: isEnabled }).unwrap();
  });

  const biometricSignIn = useSettingSwitch(hasCredential, async (isEnabled) => {
    if (isEnabled) {
      reportPromptResult(await dispatch(enableBiometricSignIn(me, `Sign in with ${method.name}`)));
      await reloadAccount();
    } else {
      await forgetAccount();
    }
  });

  if (capability === undefined || account === undefined) return null;

  const unavailableReason = getUnavailableReason(capability);
  const offlineReason = isOnline ? null : OFFLINE_REASON;
  const weakReason = capability.canStoreSecret ? null : WEAK_BIOMETRICS_REASON;

  // A setting that is on can still be turned off after biometrics become unavailable.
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
