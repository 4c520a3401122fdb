import { screen, waitFor } from "@testing-library/react-native";

import { getSwitchProps, pressAndConfirm, signIn } from "../../../dev/Testing/accountActions";
import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton, setSwitch } from "../../../dev/Testing/screenActions";

const LABEL = "Sign in with Face ID";

const renderYouTab = () => renderApp({ user: seedGroup().ann, route: "You" });

async function renderOptedIn() {
  const app = await renderYouTab();
  await setSwitch(LABEL, true);
  await waitFor(() => expect(app.adapters.secureStorage.values.has("biometricAccount")).toBe(true));
  return app;
}

async function renderOptedInAndSignedOut() {
  const app = await renderOptedIn();
  await pressAndConfirm("Sign out");
  await screen.findByText("Welcome back");
  return app;
}

async function expectCredentialRemoved({ adapters }) {
  await waitFor(() => expect(server.state.deviceCredentials).toEqual([]));
  expect(adapters.biometrics.secretStorage.values.size).toBe(0);
  expect(adapters.secureStorage.values.has("biometricAccount")).toBe(false);
}

test("stores the credential only behind biometric authentication", async () => {
  const { adapters } = await renderOptedIn();

  const [{ credential }] = server.state.deviceCredentials;
  expect([...adapters.biometrics.secretStorage.values.values()]).toEqual([credential]);
  expect([...adapters.secureStorage.values, ...adapters.storage.values].join()).not.toContain(
    credential,
  );
});

test("signs in with the credential after a sign-out", async () => {
  await renderOptedInAndSignedOut();

  await pressButton(LABEL);

  expect(await screen.findByText("Hello, Ann")).toBeOnTheScreen();
  expect(server.getCalls("POST /auth/code")).toEqual([]);
});

test("is offered after the session expires", async () => {
  const app = await renderOptedIn();
  server.state.sessions.clear();

  await app.restart();

  expect(await screen.findByRole("button", { name: LABEL })).toBeOnTheScreen();
});

test("reports a lockout and sends no credential", async () => {
  const { adapters } = await renderOptedInAndSignedOut();
  adapters.biometrics.settings.biometricResult = "lockedOut";

  await pressButton(LABEL);

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  expect(server.getCalls("POST /auth/device-credentials/verify")).toEqual([]);
});

test("keeps the credential after a network error", async () => {
  await renderOptedInAndSignedOut();
  server.drop("POST /auth/device-credentials/verify", { count: 1 });
  await pressButton(LABEL);
  await screen.findByText(/Check your connection/);

  await pressButton(LABEL);

  expect(await screen.findByText("Hello, Ann")).toBeOnTheScreen();
});

test.each([
  ["the server has revoked it", () => server.state.deviceCredentials.pop()],
  ["the device has invalidated it", ({ biometrics }) => biometrics.secretStorage.values.clear()],
])("removes the credential and falls back to email when %s", async (description, invalidate) => {
  const app = await renderOptedInAndSignedOut();
  invalidate(app.adapters);

  await pressButton(LABEL);

  expect(await screen.findByText(/has been turned off/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toBeOnTheScreen();
  await expectCredentialRemoved(app);
});

test("revokes the new credential when the opt-in prompt is cancelled", async () => {
  const app = await renderYouTab();
  app.adapters.biometrics.settings.biometricResult = "cancelled";

  await setSwitch(LABEL, true);

  await waitFor(() =>
    expect(server.getCalls("POST /auth/device-credentials/revoke")).toHaveLength(1),
  );
  await expectCredentialRemoved(app);
  await waitFor(() => expect(getSwitchProps(LABEL).value).toBe(false));
});

test("opting out removes the credential", async () => {
  const app = await renderOptedIn();

  await setSwitch(LABEL, false);

  await expectCredentialRemoved(app);
});

test("forgetting the account removes the credential", async () => {
  const app = await renderOptedInAndSignedOut();

  await pressButton("Forget this account");
  await pressButton("Forget account");

  await expectCredentialRemoved(app);
  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
});

test("another account's sign-in removes the credential", async () => {
  const app = await renderOptedInAndSignedOut();
  await pressButton("Use email");

  await signIn("bo@example.com");

  await screen.findByText("Hello, Bo");
  await expectCredentialRemoved(app);
});

test("the same account's email sign-in keeps the credential", async () => {
  const { adapters } = await renderOptedInAndSignedOut();
  await pressButton("Use email");

  await signIn("ann@example.com");

  await screen.findByText("Hello, Ann");
  expect(adapters.biometrics.secretStorage.values.size).toBe(1);
});

test("signing out everywhere deletes the device's credential", async () => {
  const { adapters } = await renderOptedIn();

  await pressAndConfirm("Sign out everywhere");

  await screen.findByLabelText("Email");
  expect(adapters.biometrics.secretStorage.values.size).toBe(0);
});
