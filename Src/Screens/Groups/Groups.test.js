import { screen, waitFor } from "@testing-library/react-native";
import { useColorScheme } from "react-native";

import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton, typeText, waitForRoute } from "../../../dev/Testing/screenActions";
import { api } from "../../Services/api";
import { DARK_COLORS } from "../../Theme/palette";

afterEach(() => useColorScheme.mockReturnValue("light"));

describe("Groups tab", () => {
  test("a card shows the member count, both balances and the latest gift", async () => {
    const { ann, bo, priya, group } = seedGroup();
    Object.assign(server.getMembership(group, ann), { givingBalance: 140, receivedBalance: 310 });
    server.addGift({ group, fromUser: priya, toUser: bo });

    await renderApp({ user: ann });

    expect(await screen.findByLabelText("Harbour Café, 3 members")).toBeOnTheScreen();
    expect(screen.getByLabelText("To give 140N")).toBeOnTheScreen();
    expect(screen.getByLabelText("Received 310N")).toBeOnTheScreen();
    expect(screen.getByText("Covered my shift")).toBeOnTheScreen();
  });

  test("a card follows the system's dark setting", async () => {
    useColorScheme.mockReturnValue("dark");

    await renderApp({ user: seedGroup().ann });

    expect(await screen.findByText("Harbour Café")).toHaveStyle({ color: DARK_COLORS.primary });
  });

  test("a card does not show a hidden reason", async () => {
    const { ann, bo, group } = seedGroup();
    server.addGift({ group, fromUser: bo, toUser: ann, isHidden: true });

    await renderApp({ user: ann });

    expect(await screen.findByText("Hidden by an admin")).toBeOnTheScreen();
    expect(screen.queryByText("Covered my shift")).toBeNull();
  });

  test("a timeout shows Retry, which loads the list", async () => {
    const { ann } = seedGroup();
    server.events.suspend();
    const delay = server.delay("GET /groups");
    const app = await renderApp({ user: ann });

    await app.expireTimeout(delay);
    await screen.findByText("That took too long");
    delay.release();
    await pressButton("Retry");

    expect(await screen.findByText("Harbour Café")).toBeOnTheScreen();
  });

  test("an offline cold start shows the cached groups and the feed of an unopened group", async () => {
    const { ann, bo, group } = seedGroup();
    const gift = server.addGift({ group, fromUser: bo, toUser: ann });
    const app = await renderApp({ user: ann });
    await waitFor(() =>
      expect(JSON.stringify(app.getStore().getState().api.queries)).toContain(gift.ref),
    );

    await app.restart({ isOnline: false });
    await pressButton("Harbour Café, 3 members");

    expect(await screen.findByText(gift.ref)).toBeOnTheScreen();
    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Needs a connection" })).toBeDisabled();
  });
});

describe("Create group", () => {
  async function submitName(name) {
    const app = await renderApp({
      user: server.addUser({ displayName: "Ann Reyes" }),
      route: "CreateGroup",
    });
    await typeText("Group name", name);
    await pressButton("Create group");
    return app;
  }

  test("sends the trimmed name with the device's time zone, then opens the feed", async () => {
    const app = await submitName("  Flat 4B ");

    await waitForRoute(app, "GroupFeed");
    expect(await screen.findByText("It’s just you so far")).toBeOnTheScreen();
    expect(server.getCalls("POST /groups")[0].body).toEqual({
      name: "Flat 4B",
      timeZone: "Europe/London",
    });
  });

  test("a one-character name is rejected with no call", async () => {
    await submitName("F");

    expect(await screen.findByText("Use at least 2 characters.")).toBeOnTheScreen();
    expect(server.getCalls("POST /groups")).toEqual([]);
  });

  test("Retry after a dropped response opens the committed group and creates no other", async () => {
    server.drop("POST /groups", { afterCommit: true, count: 1 });
    const app = await submitName("Flat 4B");

    await pressButton("Retry");

    await waitForRoute(app, "GroupFeed");
    expect(server.state.groups).toHaveLength(1);
  });

  test("a list that was requested before the creation does not close the new feed", async () => {
    const app = await renderApp({ user: server.addUser(), route: "CreateGroup" });
    await app.waitForIdle();
    const delay = server.delay("GET /groups", { afterCommit: true, count: 1 });
    app.getStore().dispatch(api.util.invalidateTags(["Groups"]));
    await waitFor(() => expect(delay.clientPorts).toHaveLength(1));
    await typeText("Group name", "Flat 4B");
    await pressButton("Create group");
    await waitFor(() =>
      expect(Object.values(app.getStore().getState().api.mutations)).toContainEqual(
        expect.objectContaining({ endpointName: "createGroup", status: "fulfilled" }),
      ),
    );

    delay.release();

    await app.waitForIdle();
    await waitForRoute(app, "GroupFeed");
  });

  test("a server error is shown and the name is kept", async () => {
    server.refuse("POST /groups", {
      status: 409,
      code: "too_many_groups",
      detail: "You’re in 30 groups.",
    });

    await submitName("Flat 4B");

    expect(await screen.findByText("You’re in 30 groups.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Group name")).toHaveDisplayValue("Flat 4B");
  });
});
