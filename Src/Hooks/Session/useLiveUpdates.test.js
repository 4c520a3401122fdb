import { act, screen, waitFor } from "@testing-library/react-native";

import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { selectIsSignedIn } from "../../Store/sessionSlice";

const FEED_ROUTE = "GET /groups/{groupId}/feed";
const OLD_REASON = "Fixed the grinder";
const NEW_REASON = "Stayed late to close";

/** Opens Ann's feed, which holds one gift, and waits until it has no call in flight. */
async function openFeed(groupFields) {
  const seed = seedGroup(groupFields);
  const { ann, bo, group, priya } = seed;
  const gift = server.addGift({ group, fromUser: bo, toUser: priya, reason: OLD_REASON });
  const app = await renderApp({ user: ann, route: "GroupFeed", params: { groupId: group.id } });
  await screen.findByText(OLD_REASON);
  await app.waitForIdle();

  const giveTo = (toUser) =>
    server.callAs(bo, "POST /gifts", {
      groupId: group.id,
      toUserId: toUser.id,
      amount: 15,
      reason: NEW_REASON,
    });
  return { ...seed, app, gift, giveTo };
}

const listRequestLines = () => server.getCalls().map(({ requestLine }) => requestLine);

describe("events", () => {
  test("a gift between others appears with no API call", async () => {
    const { app, giveTo, priya } = await openFeed();
    const requestLines = listRequestLines();

    giveTo(priya);

    await screen.findByText(NEW_REASON);
    await app.waitForIdle();
    expect(listRequestLines()).toEqual(requestLines);
  });

  test("a gift to the viewer updates the received balance with no feed refetch", async () => {
    const { ann, giveTo, group } = await openFeed();
    const feedCallCount = server.getCalls(FEED_ROUTE).length;
    server.getMembership(group, ann).receivedBalance = 300;

    giveTo(ann);

    expect(await screen.findByText("315N")).toBeOnTheScreen();
    expect(server.getCalls(FEED_ROUTE)).toHaveLength(feedCallCount);
  });

  test("a member's new name appears in the open feed", async () => {
    const { ann, bo, group } = await openFeed();
    bo.displayName = "Robert Lindqvist";

    server.state.events.publish([ann.id], { type: "person_changed", groupId: group.id });

    expect(await screen.findByText(/Robert/)).toBeOnTheScreen();
  });

  test("a member's new name refetches the groups once", async () => {
    const { ann, app, bo, group } = await openFeed();
    const groupsCallCount = server.getCalls("GET /groups").length;
    bo.displayName = "Robert Lindqvist";

    server.events.publish([ann.id], { type: "person_changed", groupId: group.id });

    await screen.findByText(/Robert/);
    await app.waitForIdle();
    expect(server.getCalls("GET /groups")).toHaveLength(groupsCallCount + 1);
  });

  test("a gift refetches an open leaderboard", async () => {
    const { app, giveTo, group, priya } = await openFeed({ leaderboardOn: true });
    await app.navigate("Leaderboard", { groupId: group.id });
    await app.waitForIdle();
    const getCallCount = () => server.getCalls("GET /groups/{groupId}/leaderboard").length;
    const initialCallCount = getCallCount();

    giveTo(priya);

    await waitFor(() => expect(getCallCount()).toBe(initialCallCount + 1));
  });

  test("another member's reaction appears with no API call", async () => {
    const { gift, priya } = await openFeed();
    const requestLines = listRequestLines();

    server.callAs(priya, `POST /gifts/${gift.id}/reactions`, { emoji: "🎉", hasReacted: true });

    expect(await screen.findByText(/🎉/)).toBeOnTheScreen();
    expect(listRequestLines()).toEqual(requestLines);
  });

  test("a gift hidden by an admin collapses", async () => {
    const { ann, gift, group } = await openFeed();
    gift.isHidden = true;

    server.events.publish([ann.id], { type: "gift_hidden", groupId: group.id, giftId: gift.id });

    expect(await screen.findByText(/Hidden by an admin/)).toBeOnTheScreen();
  });

  test("a renamed group shows its new name", async () => {
    const { ann, group } = await openFeed();
    group.name = "Harbour Bakery";

    server.events.publish([ann.id], { type: "group_changed", groupId: group.id });

    expect(await screen.findByText("Harbour Bakery")).toBeOnTheScreen();
  });

  test("a new request raises the tab badge", async () => {
    const { ann, bo, group } = seedGroup();
    await renderApp({ user: ann, route: "Groups" });

    const body = { groupId: group.id, toUserId: ann.id, amount: 10, reason: NEW_REASON };
    server.callAs(bo, "POST /requests", body);

    expect(await screen.findByLabelText("Requests, 1 waiting")).toBeOnTheScreen();
  });

  test("an unknown event type does not stop later events", async () => {
    const { ann, giveTo, priya } = await openFeed();

    server.events.publish([ann.id], { type: "added_in_a_later_version" });
    giveTo(priya);

    expect(await screen.findByText(NEW_REASON)).toBeOnTheScreen();
  });

  test("a resync event refetches the open feed", async () => {
    const { ann, bo, group, priya } = await openFeed();
    server.addGift({ group, fromUser: bo, toUser: priya, reason: NEW_REASON });

    server.events.publish([ann.id], { type: "resync" });

    expect(await screen.findByText(NEW_REASON)).toBeOnTheScreen();
  });
});

describe("a group that is gone", () => {
  test.each([
    ["deleted", "Harbour Café was deleted"],
    ["removed", "You were removed from Harbour Café"],
    ["left", "You left Harbour Café"],
  ])("the reason %s returns to Groups with a message", async (reason, message) => {
    const { ann, app, group } = await openFeed();
    server.getMembership(group, ann).state = "removed";

    const event = { type: "group_removed", groupId: group.id, groupName: group.name, reason };
    server.events.publish([ann.id], event);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(app.getCurrentRoute().name).toBe("Groups");
  });

  test("a removal while disconnected returns to Groups after reconnecting", async () => {
    const { ann, app, group } = await openFeed();
    app.setIsOnline(false);
    server.getMembership(group, ann).state = "removed";

    app.setIsOnline(true);

    expect(await screen.findByText("You’re no longer in Harbour Café")).toBeOnTheScreen();
    expect(app.getCurrentRoute().name).toBe("Groups");
  });

  test("the removal of another group leaves the open feed on screen", async () => {
    const { ann, app } = await openFeed();

    const event = { type: "group_removed", groupId: "flat", groupName: "Flat", reason: "deleted" };
    server.events.publish([ann.id], event);

    await screen.findByText("Flat was deleted");
    expect(app.getCurrentRoute().name).toBe("GroupFeed");
  });
});

describe("the end of the group's day", () => {
  afterEach(() => jest.restoreAllMocks());

  /** Opens the feed, and returns a function that runs the minute timers at `nowMs`. */
  async function openFeedWithMinuteTimers() {
    const intervalSpy = jest.spyOn(globalThis, "setInterval");
    const seed = await openFeed();
    function runMinuteTimers(nowMs) {
      const nowSpy = jest.spyOn(Date, "now").mockReturnValue(nowMs);
      const timers = intervalSpy.mock.calls.filter(([, intervalMs]) => intervalMs === 60_000);
      timers.forEach(([callback]) => callback());
      nowSpy.mockRestore();
    }
    return { ...seed, runMinuteTimers: (nowMs) => act(() => runMinuteTimers(nowMs)) };
  }

  test("the new allowance appears once the day has ended", async () => {
    const { ann, group, runMinuteTimers } = await openFeedWithMinuteTimers();
    server.getMembership(group, ann).givingBalance = 40;

    runMinuteTimers(Date.parse(group.dayEndsAt));

    expect(await screen.findByText("40N")).toBeOnTheScreen();
  });

  test("no call is made before the day has ended", async () => {
    const { app, group, runMinuteTimers } = await openFeedWithMinuteTimers();
    const requestLines = listRequestLines();

    runMinuteTimers(Date.parse(group.dayEndsAt) - 1);

    await app.waitForIdle();
    expect(listRequestLines()).toEqual(requestLines);
  });
});

describe("connection", () => {
  test("a gift missed while the socket was down appears after the reconnect", async () => {
    const { giveTo, priya } = await openFeed();
    server.events.suspend();
    giveTo(priya);

    server.events.resume();

    expect(await screen.findByText(NEW_REASON)).toBeOnTheScreen();
  });

  test("a gift that only the group list reports is fetched into the feed", async () => {
    const { ann, bo, group, priya } = await openFeed();
    server.addGift({ group, fromUser: bo, toUser: priya, reason: NEW_REASON });

    server.events.publish([ann.id], { type: "group_changed", groupId: group.id });

    expect(await screen.findByText(NEW_REASON)).toBeOnTheScreen();
  });

  test("a connection that returned in the background is detected in the foreground", async () => {
    const { app } = await openFeed();
    app.setIsOnline(false);
    app.changeAppState("background");
    app.adapters.network.isOnline = true;

    app.changeAppState("active");

    expect(await screen.findByRole("button", { name: "Give" })).toBeEnabled();
  });

  test("the socket closes in the background and reopens in the foreground", async () => {
    const { app } = await openFeed();

    app.changeAppState("background");
    await waitFor(() => expect(server.events.getConnectionCount()).toBe(0));
    app.changeAppState("active");

    await waitFor(() => expect(server.events.getConnectionCount()).toBe(1));
  });

  test("a session revoked on another device signs the app out", async () => {
    const { ann, app } = await openFeed();

    server.callAs(ann, "POST /auth/sign-out-everywhere");

    await waitFor(() => expect(selectIsSignedIn(app.getStore().getState())).toBe(false));
    expect(screen.queryByText(OLD_REASON)).toBeNull();
  });
});
