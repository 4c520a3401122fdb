import * as LocalAuthentication from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";

const { AuthenticationType, SecurityLevel } = LocalAuthentication;

/** @typedef {"success" | "cancelled" | "lockedOut" | "unavailable" | "failed"} AuthenticationResult */

const RESULT_BY_ERROR = {
  app_cancel: "cancelled",
  system_cancel: "cancelled",
  user_cancel: "cancelled",
  lockout: "lockedOut",
  not_available: "unavailable",
  not_enrolled: "unavailable",
  passcode_not_set: "unavailable",
};

// `requireAuthentication` needs a keychain service that holds no unauthenticated item.
const SECRET_OPTIONS = {
  keychainService: "biometric",
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

function getMethod(authenticationTypes) {
  const hasFace = authenticationTypes.includes(AuthenticationType.FACIAL_RECOGNITION);
  const hasFingerprint = authenticationTypes.includes(AuthenticationType.FINGERPRINT);

  if (authenticationTypes.length === 0) return null;
  if (Platform.OS === "ios") return hasFace ? "faceId" : "touchId";
  // Android reports the sensors, not which of them is enrolled.
  return hasFingerprint && authenticationTypes.length === 1 ? "fingerprint" : "biometrics";
}

// expo-secure-store uses one error code for every outcome of its prompt; only the message differs.
function convertSecretError({ message }) {
  if (/cancel/i.test(message)) return "cancelled";
  return /lockout/i.test(message) ? "lockedOut" : "failed";
}

export const biometrics = {
  /** `method` is null without a sensor. `canStoreSecret` needs Class 3 biometrics on Android. */
  async getCapability() {
    const [authenticationTypes, isEnrolled, securityLevel] = await Promise.all([
      LocalAuthentication.supportedAuthenticationTypesAsync(),
      LocalAuthentication.isEnrolledAsync(),
      LocalAuthentication.getEnrolledLevelAsync(),
    ]);

    return {
      method: getMethod(authenticationTypes),
      isEnrolled,
      hasPasscode: securityLevel !== SecurityLevel.NONE,
      canStoreSecret: securityLevel === SecurityLevel.BIOMETRIC_STRONG,
    };
  },

  /**
   * Prompts for biometrics, with the device passcode as the fallback.
   * @returns {Promise<AuthenticationResult>}
   */
  async authenticate(promptMessage) {
    const { success, error } = await LocalAuthentication.authenticateAsync({ promptMessage });
    return success ? "success" : (RESULT_BY_ERROR[error] ?? "failed");
  },

  /**
   * Prompts for biometrics. The result is "unavailable" once the enrolled biometrics have changed.
   * @returns {Promise<{result: AuthenticationResult, secret?: string}>}
   */
  async readSecret(key, authenticationPrompt) {
    try {
      const secret = await SecureStore.getItemAsync(key, {
        ...SECRET_OPTIONS,
        authenticationPrompt,
      });
      return secret === null ? { result: "unavailable" } : { result: "success", secret };
    } catch (error) {
      return { result: convertSecretError(error) };
    }
  },

  /**
   * Prompts for biometrics on Android only.
   * @returns {Promise<AuthenticationResult>}
   */
  async writeSecret(key, secret, authenticationPrompt) {
    try {
      await SecureStore.setItemAsync(key, secret, { ...SECRET_OPTIONS, authenticationPrompt });
      return "success";
    } catch (error) {
      return convertSecretError(error);
    }
  },

  deleteSecret: (key) => SecureStore.deleteItemAsync(key, SECRET_OPTIONS),
};
