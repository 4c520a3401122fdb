import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createFakeAdapters } from "../../../dev/Fakes/createFakeAdapters";
import { getSwitchProps } from "../../../dev/Testing/accountActions";
import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton, setSwitch } from "../../../dev/Testing/screenActions";

async function openSettings(permission = "granted") {
  const seed = seedGroup();
  const adapters = createFakeAdapters();
  adapters.pushGateway.permission = permission;
  const app = await renderApp({ user: seed.ann, route: "NotificationSettings", adapters });
  return { ...seed, app };
}

test.each([
  ["Thanks", "giftReceived"],
  ["New requests", "requestReceived"],
  ["Declined requests", "requestDeclined"],
])("the %s switch saves %s alone", async (label, settingName) => {
  const { app } = await openSettings();

  await setSwitch(label, false);

  await app.waitForIdle();
  expect(getSwitchProps(label).value).toBe(false);
  const calls = server.getCalls("PATCH /me/notification-settings");
  expect(calls.map(({ body }) => body)).toEqual([{ [settingName]: false }]);
});

test("switching a group off mutes it", async () => {
  const { ann, group } = await openSettings();

  await setSwitch("Harbour Café", false);

  await waitFor(() => expect(server.getMembership(group, ann).isMuted).toBe(true));
  expect(screen.getByText("Muted")).toBeOnTheScreen();
});

test("a refused change shows the error and restores the switch", async () => {
  await openSettings();
  server.refuse("PATCH /me/notification-settings", { detail: "Nods is busy." });

  await setSwitch("Thanks", false);

  expect(await screen.findByText("Nods is busy.")).toBeOnTheScreen();
  expect(getSwitchProps("Thanks").value).toBe(true);
});

test("a failed load offers Retry", async () => {
  const fault = server.drop("GET /me/notification-settings");
  await openSettings();
  const retryButton = await screen.findByLabelText("Retry");

  fault.clear();
  fireEvent.press(retryButton);

  expect(await screen.findByLabelText("Thanks")).toBeOnTheScreen();
});

test("Turn on notifications requests the permission and registers the token", async () => {
  await openSettings("undetermined");

  await pressButton("Turn on notifications");

  expect(await screen.findByText("Notifications are on")).toBeOnTheScreen();
  await waitFor(() => expect(server.state.pushTokens.size).toBe(1));
});

test("a denied permission links to the phone's Settings", async () => {
  const { app } = await openSettings("denied");

  await pressButton("Open Settings");

  expect(app.adapters.links.openedUrls).toEqual(["app-settings:"]);
});

test("a permission granted in Settings is noticed on returning", async () => {
  const { app } = await openSettings("denied");
  await screen.findByText("Notifications are off");

  app.changeAppState("background");
  app.adapters.pushGateway.permission = "granted";
  app.changeAppState("active");

  expect(await screen.findByText("Notifications are on")).toBeOnTheScreen();
});

test("a failed registration says that notifications arrive only while the app is open", async () => {
  const adapters = createFakeAdapters();
  adapters.pushGateway.registrationError = new Error("The build has no push configuration");

  await renderApp({ user: seedGroup().ann, route: "NotificationSettings", adapters });

  expect(await screen.findByText("Only while Nods is open")).toBeOnTheScreen();
});
