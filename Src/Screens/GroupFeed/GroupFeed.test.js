import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton, typeText, waitForRoute } from "../../../dev/Testing/screenActions";
import { formatRelativeTime } from "../../Utils/dates";

// A pass-through spy: each GiftCard render calls it once, with that gift's `createdAt`.
jest.mock("../../Utils/dates", () => {
  const dates = jest.requireActual("../../Utils/dates");
  return { ...dates, formatRelativeTime: jest.fn(dates.formatRelativeTime) };
});

const FEED_ROUTE = "GET /groups/{groupId}/feed";
const REACTION_ROUTE = "POST /gifts/{giftId}/reactions";

let ann, bo, priya, group;

beforeEach(() => {
  ({ ann, bo, priya, group } = seedGroup());
});

const addGift = (fields) => server.addGift({ group, fromUser: priya, toUser: bo, ...fields });

function addNumberedGifts(count) {
  return Array.from({ length: count }, (_, index) =>
    addGift({
      reason: `Gift ${index + 1}`,
      createdAt: new Date(2026, 0, 1, 0, index).toISOString(),
    }),
  );
}

async function openFeed() {
  const app = await renderApp({ user: ann, route: "GroupFeed", params: { groupId: group.id } });
  await app.waitForSocket();
  await screen.findByLabelText("Group settings");
  return app;
}

const getLoadedGifts = (app) =>
  app
    .getStore()
    .getState()
    .api.queries[`getFeed("${group.id}")`].data.pages.flatMap(({ items }) => items);

function scrollTo(y) {
  const size = { width: 400, height: 900 };
  fireEvent.scroll(screen.getByTestId("feed-list"), {
    nativeEvent: { contentOffset: { x: 0, y }, contentSize: size, layoutMeasurement: size },
  });
}

const giveAsBo = (reason) =>
  server.callAs(bo, "POST /gifts", { groupId: group.id, toUserId: priya.id, amount: 1, reason });

describe("content", () => {
  test("a card shows both people, the amount, the time and the reference", async () => {
    const gift = addGift({ toUser: ann, amount: 25 });

    await openFeed();

    expect(
      await screen.findByLabelText(`Priya thanked You, 25N, Just now, ${gift.ref}`),
    ).toBeOnTheScreen();
  });

  test("the Leaderboard button is absent while the mode is off", async () => {
    await openFeed();

    expect(screen.queryByLabelText("Leaderboard")).toBeNull();
  });

  test("Weekly titles is reachable in a week with no titles", async () => {
    const app = await openFeed();

    await pressButton(/^Weekly titles/);

    await waitForRoute(app, "WeeklyTitles", { groupId: group.id });
  });

  test("Add yours on Priya → Bo opens Give with Bo selected", async () => {
    addGift();
    await openFeed();

    await pressButton("Add yours for Bo");

    expect(await screen.findByRole("checkbox", { name: "Bo Lindqvist" })).toBeChecked();
  });

  test("Add yours is absent from a gift to the viewer", async () => {
    const gift = addGift({ toUser: ann });
    await openFeed();

    await screen.findByText(gift.ref);

    expect(screen.queryByText("Add yours")).toBeNull();
  });

  test("Add yours is absent from a gift to someone who has left", async () => {
    const gift = addGift();
    server.getMembership(group, bo).state = "left";
    await openFeed();

    await screen.findByText(gift.ref);

    expect(screen.queryByText("Add yours")).toBeNull();
  });

  test("Add yours is absent while offline", async () => {
    addGift();
    const app = await openFeed();
    await screen.findByText("Add yours");

    app.setIsOnline(false);

    expect(screen.queryByText("Add yours")).not.toBeOnTheScreen();
  });

  test("an empty feed keeps the floating Give button", async () => {
    await openFeed();

    await screen.findByRole("button", { name: "Thank someone" });

    expect(screen.getByRole("button", { name: "Give" })).toBeOnTheScreen();
  });

  test("a hidden reason is collapsed until Show is pressed", async () => {
    addGift({ isHidden: true });
    await openFeed();
    await screen.findByText("Hidden by an admin · Show");
    expect(screen.queryByText("Covered my shift")).toBeNull();

    await pressButton("Hidden by an admin · Show");

    expect(await screen.findByText("Covered my shift")).toBeOnTheScreen();
  });

  test("a blocked giver's reason is collapsed", async () => {
    ann.blockedUserIds = [priya.id];
    addGift();

    await openFeed();

    expect(await screen.findByText("From someone you blocked · Show")).toBeOnTheScreen();
    expect(screen.queryByText("Covered my shift")).toBeNull();
  });
});

describe("loading", () => {
  const pullToRefresh = () =>
    act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

  test("a failed first load shows Retry, which loads the feed", async () => {
    const gift = addGift();
    const fault = server.drop(FEED_ROUTE);
    const app = await openFeed();
    await app.waitForIdle();
    await screen.findByText("Can’t reach Nods");
    fault.clear();

    await pressButton("Retry");

    expect(await screen.findByText(gift.ref)).toBeOnTheScreen();
  });

  test("pull to refresh loads a new gift", async () => {
    const app = await openFeed();
    await app.waitForIdle();
    const gift = addGift();

    pullToRefresh();

    expect(await screen.findByText(gift.ref)).toBeOnTheScreen();
  });

  test("a failed refresh keeps the rows", async () => {
    const gift = addGift();
    const app = await openFeed();
    await app.waitForIdle();
    server.refuse(FEED_ROUTE, { detail: "Nods is unavailable." });

    pullToRefresh();

    expect(await screen.findByText("Nods is unavailable.")).toBeOnTheScreen();
    expect(screen.getByText(gift.ref)).toBeOnTheScreen();
  });

  test("gifts that arrive while the second page loads leave no repeat and no gap", async () => {
    addNumberedGifts(35);
    const app = await openFeed();
    await app.waitForIdle();
    const delay = server.delay(FEED_ROUTE);
    fireEvent(screen.getByTestId("feed-list"), "endReached");
    ["New one", "New two", "New three"].forEach(giveAsBo);
    await screen.findByText("New three");

    delay.release();

    const expectedIds = server.state.gifts.map(({ id }) => id).reverse();
    await waitFor(() => expect(getLoadedGifts(app).map(({ id }) => id)).toEqual(expectedIds));
  });

  test("returning to the foreground keeps the pages already loaded", async () => {
    addNumberedGifts(35);
    const app = await openFeed();
    await app.waitForIdle();
    fireEvent(screen.getByTestId("feed-list"), "endReached");
    await waitFor(() => expect(getLoadedGifts(app)).toHaveLength(35));

    app.changeAppState("background");
    app.changeAppState("active");
    await app.waitForIdle();

    expect(getLoadedGifts(app)).toHaveLength(35);
  });

  test("a gift that arrives while scrolled down waits behind the New thanks pill", async () => {
    addNumberedGifts(20);
    const app = await openFeed();
    await app.waitForIdle();
    scrollTo(150);

    giveAsBo("Made the tea");

    await screen.findByLabelText("New thanks");
    expect(screen.queryByText("Made the tea")).toBeNull();
    scrollTo(0);
    expect(await screen.findByText("Made the tea")).toBeOnTheScreen();
  });
});

describe("filters and search", () => {
  test.each([
    ["To me", "For Ann", "By Ann"],
    ["From me", "By Ann", "For Ann"],
  ])("%s lists only %s", async (label, expectedReason, otherReason) => {
    addGift({ toUser: ann, reason: "For Ann" });
    addGift({ fromUser: ann, reason: "By Ann" });
    await openFeed();

    fireEvent.press(await screen.findByRole("radio", { name: label }));

    await waitFor(() => expect(screen.queryByText(otherReason)).not.toBeOnTheScreen());
    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
  });

  test("pressing a tag searches for it", async () => {
    const untaggedGift = addGift();
    addGift({ reason: "Great #teamwork" });
    await openFeed();

    fireEvent.press(await screen.findByRole("link", { name: "#teamwork" }));

    await waitFor(() => expect(screen.queryByText(untaggedGift.ref)).not.toBeOnTheScreen());
    expect(await screen.findByText("Great #teamwork")).toBeOnTheScreen();
    expect(screen.getByLabelText("Search thanks")).toHaveDisplayValue("#teamwork");
  });

  test("a search with no match offers the whole feed again", async () => {
    const gift = addGift();
    await openFeed();
    await pressButton("Search");
    await typeText("Search thanks", "xylophone");

    await pressButton("Show all thanks");

    expect(await screen.findByText(gift.ref)).toBeOnTheScreen();
  });
});

describe("reactions", () => {
  const pressCheckbox = async (name) =>
    fireEvent.press(await screen.findByRole("checkbox", { name }));

  test("a reaction shows before the server answers", async () => {
    addGift();
    server.delay(REACTION_ROUTE);
    await openFeed();
    await pressButton("Add a reaction");

    await pressCheckbox("React with 🎉");

    expect(await screen.findByRole("checkbox", { name: "🎉 1" })).toBeChecked();
  });

  test("pressing the viewer's own reaction removes it", async () => {
    const gift = addGift({ reactions: [ann, bo].map(({ id }) => ({ emoji: "👏", userId: id })) });
    await openFeed();

    await pressCheckbox("👏 2");

    expect(await screen.findByRole("checkbox", { name: "👏 1" })).not.toBeChecked();
    await waitFor(() => expect(gift.reactions).toEqual([{ emoji: "👏", userId: bo.id }]));
  });

  test("a refused reaction is rolled back and reported", async () => {
    addGift({ reactions: [{ emoji: "👏", userId: bo.id }] });
    server.refuse(REACTION_ROUTE);
    await openFeed();

    await pressCheckbox("👏 1");

    await screen.findByText("Your reaction wasn’t saved");
    expect(await screen.findByRole("checkbox", { name: "👏 1" })).not.toBeChecked();
  });

  test("one reaction re-renders one row", async () => {
    const gifts = addNumberedGifts(5);
    gifts[2].reactions = [{ emoji: "👏", userId: bo.id }];
    const app = await openFeed();
    await screen.findByText("Gift 1");
    await app.waitForIdle();
    formatRelativeTime.mockClear();

    await pressCheckbox("👏 1");
    await screen.findByRole("checkbox", { name: "👏 2" });
    await waitFor(() => expect(gifts[2].reactions).toHaveLength(2));

    expect(formatRelativeTime.mock.calls.map(([createdAt]) => createdAt)).toEqual([
      gifts[2].createdAt,
    ]);
  });
});
