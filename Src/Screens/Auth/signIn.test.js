import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createFakeAdapters } from "../../../dev/Fakes/createFakeAdapters";
import { enterCode, requestCode, signIn } from "../../../dev/Testing/accountActions";
import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton, typeText, waitForRoute } from "../../../dev/Testing/screenActions";

const getCodeInput = () => screen.getByLabelText("Six-digit code");
const findGroupsTab = () => screen.findByText(/^Hello, /);

describe("Welcome", () => {
  test("validates the email before any request", async () => {
    await renderApp();
    await typeText("Email", "ann@");

    await pressButton("Email me a code");

    expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
    expect(server.getCalls("POST /auth/code")).toEqual([]);
  });

  test("trims the email", async () => {
    await renderApp();

    await requestCode(" Ann@Example.com ");

    expect(server.getCalls("POST /auth/code")[0].body).toEqual({ email: "Ann@Example.com" });
  });

  test("shows the server's error and keeps the email", async () => {
    const detail = "We couldn’t send the code. Try again in a moment.";
    server.refuse("POST /auth/code", { status: 503, code: "mail_unavailable", detail });
    await renderApp();
    await typeText("Email", "ann@example.com");

    await pressButton("Email me a code");

    expect(await screen.findByText(detail)).toBeOnTheScreen();
    expect(screen.getByLabelText("Email")).toHaveDisplayValue("ann@example.com");
  });

  test("disables submission while offline", async () => {
    const app = await renderApp();

    app.setIsOnline(false);

    expect(await screen.findByRole("button", { name: "Needs a connection" })).toBeDisabled();
  });

  test("opens the terms on the server", async () => {
    const { adapters } = await renderApp();

    fireEvent.press(await screen.findByRole("link", { name: "Terms" }));

    expect(adapters.links.openedUrls).toEqual([`${server.url}/terms`]);
  });

  test("previews a pending invite", async () => {
    const { priya, group } = seedGroup();
    const { url } = server.callAs(priya, "POST /invites", { groupId: group.id });
    const app = await renderApp();
    await screen.findByLabelText("Email");

    app.openLink(url);

    expect(await screen.findByText(/Priya invited you to$/)).toBeOnTheScreen();
    expect(screen.getByText("Harbour Café")).toBeOnTheScreen();
  });

  test("reports an unknown invite token", async () => {
    const app = await renderApp();
    await screen.findByLabelText("Email");

    app.openLink(`nods://invite/${"x".repeat(22)}`);

    expect(await screen.findByText("Invite no longer valid")).toBeOnTheScreen();
  });

  test("explains an expired session", async () => {
    const app = await renderApp({ user: seedGroup().ann });
    await findGroupsTab();
    server.state.sessions.clear();

    await app.restart();

    expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  });
});

describe("CodeEntry", () => {
  async function renderCodeEntry() {
    seedGroup();
    const app = await renderApp();
    await requestCode("ann@example.com");
    return app;
  }

  test("signs an existing user in on the sixth digit", async () => {
    await renderCodeEntry();

    enterCode(server.getLatestCode());

    expect(await findGroupsTab()).toHaveTextContent("Hello, Ann");
  });

  test("accepts a code with spaces that is pasted after typed digits", async () => {
    await renderCodeEntry();
    const code = server.getLatestCode();
    enterCode("00");

    enterCode(`00 ${code.slice(0, 3)} ${code.slice(3)} `);

    expect(await findGroupsTab()).toBeOnTheScreen();
  });

  test("clears a wrong code and shows the error", async () => {
    const { adapters } = await renderCodeEntry();

    enterCode("000000");

    expect(await screen.findByText("That code isn’t right.")).toBeOnTheScreen();
    await waitFor(() => expect(getCodeInput()).toHaveDisplayValue(""));
    expect(adapters.haptics.playedEffects).toEqual(["error"]);
  });

  test("retries the same code after a dropped request", async () => {
    await renderCodeEntry();
    server.drop("POST /auth/verify", { count: 1 });
    enterCode(server.getLatestCode());

    await pressButton("Retry");

    expect(await findGroupsTab()).toBeOnTheScreen();
  });

  test("shows a countdown instead of the resend button during the rate limit", async () => {
    await renderCodeEntry();

    expect(screen.getByText(/^Send again in 0:\d\d$/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Send a new code" })).toBeNull();
  });

  test("verifies against the new challenge after a resend", async () => {
    server.state.resendAfterSeconds = 0;
    await renderCodeEntry();
    await pressButton("Send a new code");
    await screen.findByText(/New code sent/);

    enterCode(server.getLatestCode());

    await findGroupsTab();
    const [{ body }] = server.getCalls("POST /auth/verify");
    expect(body.challengeId).toBe(server.state.challenges[1].id);
  });

  test("keeps the email when returning to change it", async () => {
    await renderCodeEntry();

    await pressButton("Change email");

    expect(await screen.findByLabelText("Email")).toHaveDisplayValue("ann@example.com");
  });

  test("sets the platform's autofill hint", async () => {
    await renderCodeEntry();

    const expected = { ios: "one-time-code", android: "email-otp" }[Platform.OS];
    expect(getCodeInput()).toHaveProp("autoComplete", expected);
  });
});

describe("DisplayName", () => {
  async function submitDisplayName(displayName) {
    await renderApp();
    await signIn("new@example.com");
    await typeText("Your name", displayName);
    await pressButton("Continue");
  }

  test("saves the trimmed NFC name of a new user and opens Groups", async () => {
    await submitDisplayName("  Zoe\u0308 Adler ");

    await findGroupsTab();
    expect(server.state.users[0].displayName).toBe("Zo\u00eb Adler");
  });

  test.each([
    ["blank", "   ", "Enter your name."],
    ["41-character", "a".repeat(41), "Use 40 characters or fewer."],
  ])("rejects a %s name", async (description, displayName, message) => {
    await submitDisplayName(displayName);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(server.getCalls("PATCH /me")).toEqual([]);
  });
});

test("an unreadable secure storage starts the app at the email form", async () => {
  const adapters = createFakeAdapters();
  jest.spyOn(adapters.secureStorage, "getItem").mockRejectedValue(new Error("Could not decrypt"));

  await renderApp({ adapters });

  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
});

test("a session whose profile cannot load can sign out", async () => {
  server.drop("GET /me");
  const app = await renderApp({ user: server.addUser() });
  await screen.findByText("Can’t reach Nods");

  await pressButton("Sign out");

  await waitForRoute(app, "Welcome");
});
