import * as Notifications from "expo-notifications";

import { pushGateway } from "./pushGateway";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const DATA = { kind: "request_received", groupId: "group-1", requestId: "request-1" };
const NOTIFICATION = { request: { content: { title: "Bo asks", body: "Coffee", data: DATA } } };
const EXPECTED_NOTIFICATION = { title: "Bo asks", message: "Coffee", data: DATA };

afterEach(() => jest.resetAllMocks());

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
])("the permission %j reads as %s", async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await pushGateway.getPermission()).toBe(expected);
});

test("the notification channel exists before the permission is requested", async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await pushGateway.requestPermission()).toBe("granted");
});

test("register returns the platform's own token", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: "ios", data: "device-token" });

  expect(await pushGateway.register("device-1")).toBe("device-token");
});

test("unregister also removes delivered notifications and an unhandled tap", async () => {
  await pushGateway.unregister();

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("a foreground notification is reported as not tapped", () => {
  const handler = jest.fn();
  pushGateway.onNotification(handler);

  Notifications.addNotificationReceivedListener.mock.calls[0][0](NOTIFICATION);

  expect(handler.mock.calls).toEqual([[{ ...EXPECTED_NOTIFICATION, isTapped: false }]]);
});

test("a tap is reported as tapped", () => {
  const handler = jest.fn();
  pushGateway.onNotification(handler);
  const [[listener]] = Notifications.addNotificationResponseReceivedListener.mock.calls;

  listener({ notification: NOTIFICATION });

  expect(handler.mock.calls).toEqual([[{ ...EXPECTED_NOTIFICATION, isTapped: true }]]);
});

test("the tap that launched the app is reported to the first subscriber only", () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const handler = jest.fn();

  pushGateway.onNotification(handler);
  pushGateway.onNotification(handler);

  expect(handler.mock.calls).toEqual([[{ ...EXPECTED_NOTIFICATION, isTapped: true }]]);
});

test("unsubscribing removes both listeners", () => {
  const remove = jest.fn();
  Notifications.addNotificationReceivedListener.mockReturnValue({ remove });
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  pushGateway.onNotification(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(2);
});
