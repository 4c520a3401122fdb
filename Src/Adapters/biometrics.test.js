import * as LocalAuthentication from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";

import { biometrics } from "./biometrics";

jest.mock("expo-local-authentication", () => {
  const { AuthenticationType, SecurityLevel } = jest.requireActual("expo-local-authentication");
  return {
    AuthenticationType,
    SecurityLevel,
    authenticateAsync: jest.fn(),
    getEnrolledLevelAsync: jest.fn(),
    isEnrolledAsync: jest.fn(),
    supportedAuthenticationTypesAsync: jest.fn(),
  };
});
jest.mock("expo-secure-store");

const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;
const { BIOMETRIC_STRONG, BIOMETRIC_WEAK, NONE, SECRET } = LocalAuthentication.SecurityLevel;

function mockDevice({ types = [FINGERPRINT], isEnrolled = true, level = BIOMETRIC_STRONG }) {
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(types);
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);
}

describe("getCapability", () => {
  test.each([
    [[FACIAL_RECOGNITION], { ios: "faceId", android: "biometrics" }],
    [[FINGERPRINT], { ios: "touchId", android: "fingerprint" }],
    [[FINGERPRINT, FACIAL_RECOGNITION], { ios: "faceId", android: "biometrics" }],
    [[], { ios: null, android: null }],
  ])("names the method of authentication types %j", async (types, expected) => {
    mockDevice({ types });

    expect((await biometrics.getCapability()).method).toBe(expected[Platform.OS]);
  });

  test.each([
    ["no security", false, NONE, { hasPasscode: false, canStoreSecret: false }],
    ["a passcode only", false, SECRET, { hasPasscode: true, canStoreSecret: false }],
    ["weak biometrics", true, BIOMETRIC_WEAK, { hasPasscode: true, canStoreSecret: false }],
    ["strong biometrics", true, BIOMETRIC_STRONG, { hasPasscode: true, canStoreSecret: true }],
  ])("describes a device with %s", async (description, isEnrolled, level, expected) => {
    mockDevice({ isEnrolled, level });

    expect(await biometrics.getCapability()).toMatchObject({ isEnrolled, ...expected });
  });
});

describe("authenticate", () => {
  test("succeeds without disabling the passcode fallback", async () => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

    expect(await biometrics.authenticate("Unlock")).toBe("success");
    expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({ promptMessage: "Unlock" });
  });

  test.each([
    ["user_cancel", "cancelled"],
    ["system_cancel", "cancelled"],
    ["app_cancel", "cancelled"],
    ["lockout", "lockedOut"],
    ["not_enrolled", "unavailable"],
    ["not_available", "unavailable"],
    ["passcode_not_set", "unavailable"],
    ["authentication_failed", "failed"],
    ["timeout", "failed"],
    ["unknown: -1004, User interaction is required.", "failed"],
  ])("converts the error %s to %s", async (error, expected) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await biometrics.authenticate("Unlock")).toBe(expected);
  });
});

describe("secrets", () => {
  test("writeSecret requires authentication for the stored item", async () => {
    SecureStore.setItemAsync.mockResolvedValue();

    expect(await biometrics.writeSecret("key", "secret", "Prompt")).toBe("success");
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
      "key",
      "secret",
      expect.objectContaining({ requireAuthentication: true, authenticationPrompt: "Prompt" }),
    );
  });

  test("readSecret returns the stored value", async () => {
    SecureStore.getItemAsync.mockResolvedValue("secret");

    expect(await biometrics.readSecret("key")).toEqual({ result: "success", secret: "secret" });
  });

  test("readSecret reports an invalidated item as unavailable", async () => {
    SecureStore.getItemAsync.mockResolvedValue(null);

    expect(await biometrics.readSecret("key")).toEqual({ result: "unavailable" });
  });

  test.each([
    ["User canceled the operation.", "cancelled"],
    ["User canceled the authentication", "cancelled"],
    ["Lockout permanent", "lockedOut"],
    ["No biometrics are currently enrolled", "failed"],
  ])("converts the rejection %j to %s", async (message, expected) => {
    SecureStore.getItemAsync.mockRejectedValue(new Error(message));
    SecureStore.setItemAsync.mockRejectedValue(new Error(message));

    expect(await biometrics.readSecret("key")).toEqual({ result: expected });
    expect(await biometrics.writeSecret("key", "secret")).toBe(expected);
  });
});
