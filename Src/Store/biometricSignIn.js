import { authService } from "../Services/authService";
import { startSession } from "./sessionLifecycle";

/** Holds `{credentialId, userId, email}`, which is readable without a prompt. */
const ACCOUNT_KEY = "biometricAccount";
/** Holds the device credential, behind biometric authentication. */
const CREDENTIAL_KEY = "deviceCredential";

const { createDeviceCredential, revokeDeviceCredential, verifyDeviceCredential } =
  authService.endpoints;

/** Resolves to the account that can sign in with biometrics on this device, or null if it is absent or unreadable. */
export function readBiometricAccount() {
  return async (dispatch, getState, { adapters }) =>
    JSON.parse(await adapters.secureStorage.getItem(ACCOUNT_KEY).catch(() => null));
}

/** Deletes the device's only copy of the credential. Resolves to the removed account, or null. */
export function removeBiometricAccount() {
  return async (dispatch, getState, { adapters }) => {
    const account = await dispatch(readBiometricAccount());
    await adapters.biometrics.deleteSecret(CREDENTIAL_KEY);
    await adapters.secureStorage.removeItem(ACCOUNT_KEY);
    return account;
  };
}

/** Works offline too: the revocation is not awaited, since the credential no longer exists. */
export function disableBiometricSignIn() {
  return async (dispatch) => {
    const account = await dispatch(removeBiometricAccount());
    if (account) dispatch(revokeDeviceCredential.initiate({ id: account.credentialId }));
  };
}

/** Resolves to the result of the biometric prompt, or rejects with an `ApiError`. */
export function enableBiometricSignIn(user, promptMessage) {
  return async (dispatch, getState, { adapters }) => {
    const { id, credential } = await dispatch(
      createDeviceCredential.initiate(undefined, { track: false }),
    ).unwrap();
    const result = await adapters.biometrics.writeSecret(CREDENTIAL_KEY, credential, promptMessage);
    if (result === "success") {
      const account = { credentialId: id, userId: user.id, email: user.email };
      await adapters.secureStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
    } else {
      dispatch(revokeDeviceCredential.initiate({ id }));
    }
    return result;
  };
}

/** Starts a session from a `{token, user}` response, and removes another account's credential. */
export function completeSignIn({ token, user }) {
  return async (dispatch) => {
    const account = await dispatch(readBiometricAccount());
    if (account && account.userId !== user.id) await dispatch(disableBiometricSignIn());
    await dispatch(startSession({ token, user }));
  };
}

/**
 * Resolves to `{result}` of the biometric prompt, or to the API's `{error}`. A credential that the
 * device or the server has invalidated is removed, and gives the result "unavailable".
 */
export function signInWithBiometrics(promptMessage) {
  return async (dispatch, getState, { adapters }) => {
    const { result, secret } = await adapters.biometrics.readSecret(CREDENTIAL_KEY, promptMessage);
    if (result === "unavailable") await dispatch(disableBiometricSignIn());
    if (result !== "success") return { result };

    const { data, error } = await dispatch(
      verifyDeviceCredential.initiate({ credential: secret }, { track: false }),
    );
    if (error?.status === 401) {
      await dispatch(removeBiometricAccount());
      return { result: "unavailable" };
    }
    if (error) return { error };

    await dispatch(startSession(data));
    return { result };
  };
}
