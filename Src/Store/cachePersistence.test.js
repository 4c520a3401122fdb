import { screen, waitFor } from "@testing-library/react-native";

import { renderApp, seedGroup, server } from "../../dev/Testing/renderApp";
import { FEED_PAGE_SIZE } from "../Config/api";
import { flushPersistedState } from "./flushPersistedState";
import { selectToken } from "./sessionSlice";

const MAX_CACHE_BYTES = 2_000_000;
const MAX_GROUP_COUNT = 30;
const REACTION_EMOJIS = ["❤️", "👏", "🙌", "🎉", "😂", "💪"];

async function readStorage(app) {
  await app.getStore().dispatch(flushPersistedState());
  return [...app.adapters.storage.values.values()].join("");
}

function waitForStoredText(app, expectedText) {
  return waitFor(async () => expect((await readStorage(app)).includes(expectedText)).toBe(true));
}

async function renderWithCachedGift() {
  const { ann, bo, group } = seedGroup();
  const gift = server.addGift({ group, fromUser: bo, toUser: ann });
  const app = await renderApp({ user: ann });
  await waitForStoredText(app, gift.ref);
  return { ann, app, gift, group };
}

test("a launch shows the cached groups before any call is answered", async () => {
  const { app } = await renderWithCachedGift();
  server.events.suspend();
  ["GET /me", "GET /groups", "GET /requests"].forEach((pattern) => server.delay(pattern));

  await app.restart();

  expect(await screen.findByText("Harbour Café")).toBeOnTheScreen();
});

test("a 503 keeps the session and the cache", async () => {
  const { app, gift } = await renderWithCachedGift();
  ["GET /me", "GET /groups", "GET /requests"].forEach((pattern) => server.refuse(pattern));

  await app.restart();
  await screen.findByText("Harbour Café");
  await app.waitForIdle();

  expect(selectToken(app.getStore().getState())).not.toBeNull();
  expect(await readStorage(app)).toContain(gift.ref);
});

test("a 401 clears the cache", async () => {
  const { app } = await renderWithCachedGift();
  server.state.sessions.clear();

  await app.restart();
  await screen.findByText("Sign in or sign up");

  expect(await readStorage(app)).not.toContain("Harbour Café");
});

test("the session token is not written to unencrypted storage", async () => {
  const { app } = await renderWithCachedGift();

  expect(await readStorage(app)).not.toContain(selectToken(app.getStore().getState()));
});

test("the feed of a former group is removed from the cache", async () => {
  const { ann, app, gift, group } = await renderWithCachedGift();
  server.getMembership(group, ann).state = "removed";

  await app.restart();
  await screen.findByText("Thanks start with a group");

  expect(await readStorage(app)).not.toContain(gift.ref);
});

test("30 groups with full pages of maximum-length gifts stay within the cache size limit", async () => {
  const photoUrl = "https://nods.example.com/photos/7c9e6679-7425-40de-944b-e07fc1f90ae7";
  const ann = server.addUser({ displayName: "A".repeat(40), photoUrl });
  const bo = server.addUser({ displayName: "B".repeat(40), photoUrl });
  const giftFields = {
    fromUser: ann,
    toUser: bo,
    reason: "🎉".repeat(280),
    reactions: REACTION_EMOJIS.map((emoji) => ({ emoji, userId: bo.id })),
  };
  for (let groupIndex = 0; groupIndex < MAX_GROUP_COUNT; groupIndex += 1) {
    const group = server.addGroup({ members: [ann, bo] });
    for (let giftIndex = 0; giftIndex <= FEED_PAGE_SIZE; giftIndex += 1) {
      server.addGift({ group, ...giftFields });
    }
  }

  const app = await renderApp({ user: ann });
  await waitFor(() => {
    const queries = Object.values(app.getStore().getState().api.queries);
    const feeds = queries.filter(({ endpointName, data }) => endpointName === "getFeed" && data);
    expect(feeds).toHaveLength(MAX_GROUP_COUNT);
  });

  expect(Buffer.byteLength(await readStorage(app))).toBeLessThanOrEqual(MAX_CACHE_BYTES);
});
