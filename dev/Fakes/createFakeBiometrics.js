/** The capabilities that `biometrics.getCapability` reports on typical devices. */
const DEVICE_CAPABILITIES = {
  faceId: { method: "faceId", isEnrolled: true, hasPasscode: true, canStoreSecret: true },
  fingerprint: { method: "fingerprint", isEnrolled: true, hasPasscode: true, canStoreSecret: true },
  notEnrolled: { method: "faceId", isEnrolled: false, hasPasscode: true, canStoreSecret: false },
  noSecurity: { method: null, isEnrolled: false, hasPasscode: false, canStoreSecret: false },
};

/**
 * `settings.biometricDevice` is a key of `DEVICE_CAPABILITIES`, and `settings.biometricResult`
 * is the result of every prompt.
 */
export function createFakeBiometrics({
  secretStorage,
  settings = { biometricDevice: "faceId", biometricResult: "success" },
}) {
  const promptMessages = [];

  async function authenticate(promptMessage) {
    promptMessages.push(promptMessage);
    const { hasPasscode } = DEVICE_CAPABILITIES[settings.biometricDevice];
    return hasPasscode ? settings.biometricResult : "unavailable";
  }

  return {
    promptMessages,
    secretStorage,
    settings,
    authenticate,
    getCapability: async () => DEVICE_CAPABILITIES[settings.biometricDevice],
    async readSecret(key, promptMessage) {
      const secret = await secretStorage.getItem(key);
      if (secret === null) return { result: "unavailable" };

      const result = await authenticate(promptMessage);
      return result === "success" ? { result, secret } : { result };
    },
    async writeSecret(key, secret, promptMessage) {
      const result = await authenticate(promptMessage);
      if (result === "success") await secretStorage.setItem(key, secret);
      return result;
    },
    deleteSecret: (key) => secretStorage.removeItem(key),
  };
}
