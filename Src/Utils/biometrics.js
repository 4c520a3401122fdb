const METHODS = {
  faceId: { name: "Face ID", icon: "face-recognition" },
  touchId: { name: "Touch ID", icon: "fingerprint" },
  fingerprint: { name: "your fingerprint", icon: "fingerprint" },
  biometrics: { name: "your fingerprint or face", icon: "fingerprint" },
};

const FAILURE_MESSAGES = {
  lockedOut: "Too many tries. Unlock your phone with its passcode, then try again.",
  unavailable: "Your phone can’t check it’s you right now. Try again in a moment.",
  failed: "Your phone couldn’t confirm it’s you. Try again.",
};

/** Returns the `{name, icon}` of the device's biometric method; `name` fits mid-sentence. */
export function getBiometricMethod(capability) {
  return METHODS[capability?.method] ?? METHODS.biometrics;
}

/** Returns null for a prompt that succeeded or that the user cancelled. */
export function getPromptFailureMessage(result) {
  return FAILURE_MESSAGES[result] ?? null;
}

/** Returns why biometrics cannot be turned on, or null when they can. */
export function getUnavailableReason(capability) {
  if (capability.method === null) return "This phone has no fingerprint or face unlock";
  if (capability.isEnrolled) return null;
  return `Set up ${getBiometricMethod(capability).name} in Settings first`;
}
