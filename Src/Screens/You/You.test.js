import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createFakeAdapters } from "../../../dev/Fakes/createFakeAdapters";
import { pressAndConfirm, signIn } from "../../../dev/Testing/accountActions";
import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton } from "../../../dev/Testing/screenActions";

const renderYouTab = (user, adapters) => renderApp({ user, route: "You", adapters });
const findWelcome = () => screen.findByLabelText("Email");

describe("content", () => {
  test("shows the progress within the current tier", async () => {
    const user = server.addUser({
      tier: "Gold",
      statusPoints: 640,
      tierMinPoints: 400,
      nextTier: "Platinum",
      nextTierPoints: 1000,
    });

    await renderYouTab(user);

    expect(await screen.findByText("360 points to Platinum")).toBeOnTheScreen();
    expect(screen.getByLabelText("Progress to Platinum")).toHaveAccessibilityValue({ now: 40 });
  });

  test("shows no next tier at the top tier", async () => {
    await renderYouTab(server.addUser({ tier: "Black", nextTier: null, nextTierPoints: null }));

    expect(await screen.findByText("You’ve reached the top tier")).toBeOnTheScreen();
  });

  test("shows each group's balances", async () => {
    const { ann, group } = seedGroup();
    Object.assign(server.getMembership(group, ann), { givingBalance: 140, receivedBalance: 310 });

    await renderYouTab(ann);

    expect(await screen.findByText("140N to give 310N received")).toBeOnTheScreen();
  });

  test("collapses a long list of cards", async () => {
    const user = server.addUser();
    [..."ABCDEF"].forEach((letter) => server.addGroup({ name: `Team ${letter}`, members: [user] }));
    await renderYouTab(user);
    expect(await screen.findAllByLabelText(/^Add to Wallet/)).toHaveLength(4);

    await pressButton("See all 6");

    expect(screen.getAllByLabelText(/^Add to Wallet/)).toHaveLength(6);
  });

  test("opens the invite sheet", async () => {
    await renderYouTab(seedGroup().ann);

    await pressButton("Invite someone");

    expect(await screen.findByText("Invite to Harbour Café")).toBeOnTheScreen();
  });

  test("shows a denied notification permission", async () => {
    const adapters = createFakeAdapters();
    adapters.pushGateway.permission = "denied";

    await renderYouTab(server.addUser(), adapters);

    expect(await screen.findByRole("button", { name: "Notifications, Off" })).toBeOnTheScreen();
  });

  test.each([
    ["Help", "/help"],
    ["Terms", "/terms"],
    ["Privacy policy", "/privacy"],
  ])("%s opens %s on the server", async (name, path) => {
    const { adapters } = await renderYouTab(server.addUser());

    fireEvent.press(await screen.findByRole("link", { name }));

    expect(adapters.links.openedUrls).toEqual([server.url + path]);
  });
});

describe("sign-out", () => {
  test("revokes the session", async () => {
    await renderYouTab(seedGroup().ann);

    await pressAndConfirm("Sign out");

    await findWelcome();
    await waitFor(() => expect(server.state.sessions.size).toBe(0));
  });

  test("clears the token and the cache while offline", async () => {
    const app = await renderYouTab(seedGroup().ann);
    await screen.findByText("Your cards");
    await app.restart({ isOnline: false });
    await app.navigate("You");
    const readStorage = () => [...app.adapters.storage.values.values()].join();
    expect(readStorage()).toContain("Harbour Café");

    await pressAndConfirm("Sign out");

    await findWelcome();
    await waitFor(() => expect(readStorage()).not.toMatch(/Harbour Café|Ann Reyes/));
    expect(app.adapters.secureStorage.values.has("sessionToken")).toBe(false);
  });

  test("the next user sees none of the previous user's cache", async () => {
    server.addUser({ displayName: "Tess Adler", email: "tess@example.com" });
    await renderYouTab(seedGroup().ann);
    await screen.findByText("Your cards");
    await pressAndConfirm("Sign out");
    server.delay("GET /groups");

    await signIn("tess@example.com");

    await screen.findByText("Hello, Tess");
    expect(screen.queryByText("Harbour Café", { includeHiddenElements: true })).toBeNull();
  });

  test("revokes an offline sign-out on the next online launch", async () => {
    const app = await renderYouTab(seedGroup().ann);
    await screen.findByText("Your cards");
    app.setIsOnline(false);
    await pressAndConfirm("Sign out");
    await findWelcome();
    expect(server.state.sessions.size).toBe(1);

    await app.restart({ isOnline: true });

    await waitFor(() => expect(server.state.sessions.size).toBe(0));
  });

  test("a 401 for a deferred revocation does not end the next user's session", async () => {
    const app = await renderYouTab(seedGroup().ann);
    const fault = server.drop("POST /auth/sign-out");
    await pressAndConfirm("Sign out");
    server.state.sessions.clear();
    await signIn("bo@example.com");
    await screen.findByText("Hello, Bo");
    fault.clear();

    app.changeAppState("active");

    const { values } = app.adapters.secureStorage;
    await waitFor(() => expect(values.get("unrevokedTokens")).toBe("[]"));
    expect(screen.getByText("Hello, Bo")).toBeOnTheScreen();
  });

  test("signing out everywhere revokes another device's session", async () => {
    const { ann } = seedGroup();
    server.state.sessions.set("other-device-token", ann.id);
    await renderYouTab(ann);

    await pressAndConfirm("Sign out everywhere");

    await findWelcome();
    expect(server.state.sessions.size).toBe(0);
  });

  test("a failure to sign out everywhere is shown in the dialog", async () => {
    await renderYouTab(seedGroup().ann);
    server.drop("POST /auth/sign-out-everywhere");

    await pressAndConfirm("Sign out everywhere");

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByText("Sign out everywhere?")).toBeOnTheScreen();
  });
});

describe("DeleteAccount", () => {
  async function openConfirmation() {
    const app = await renderYouTab(seedGroup().ann);
    await pressButton("Delete account");
    await pressButton("Delete my account");
    return app;
  }

  test("states that gifts and reasons remain, before any request", async () => {
    await openConfirmation();

    expect(await screen.findByText(/reasons stay, under “Deleted member”/)).toBeOnTheScreen();
    expect(server.getCalls("DELETE /me")).toEqual([]);
  });

  test("confirms the deletion on Welcome when the socket closes before the response", async () => {
    const app = await openConfirmation();
    await app.waitForSocket();
    const delay = server.delay("DELETE /me", { afterCommit: true });
    await pressButton("Delete for good");
    await findWelcome();

    delay.release();

    expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
  });

  test("keeps the session when the request fails", async () => {
    const { adapters } = await openConfirmation();
    server.drop("DELETE /me");

    await pressButton("Delete for good");

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(adapters.secureStorage.values.has("sessionToken")).toBe(true);
  });
});

test("signing out clears the downloaded files and cached photos", async () => {
  const app = await renderApp({ user: seedGroup().ann, route: "You" });

  await pressAndConfirm("Sign out");

  await waitFor(() => expect(app.adapters.fileCache.clearCount).toBe(1));
});
