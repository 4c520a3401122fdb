import { useCallback } from "react";
import { useDispatch } from "react-redux";

import { disableBiometricSignIn, readBiometricAccount } from "../../Store/biometricSignIn";
import { useDeviceValue } from "../Shared/useDeviceValue";

/** `account` can sign in with biometrics on this device. It is undefined until read, then null if absent. */
export function useBiometricAccount() {
  const dispatch = useDispatch();
  const [account, reloadAccount] = useDeviceValue(
    useCallback(() => dispatch(readBiometricAccount()), [dispatch]),
  );

  async function forgetAccount() {
    await dispatch(disableBiometricSignIn());
    await reloadAccount();
  }

  return { account, reloadAccount, forgetAccount };
}
