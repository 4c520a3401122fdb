import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createFakeAdapters } from "../../../../dev/Fakes/createFakeAdapters";
import { FAKE_PUSH_TOKEN } from "../../../../dev/Fakes/createFakePushGateway";
import { renderApp, seedGroup, server } from "../../../../dev/Testing/renderApp";
import { pressButton } from "../../../../dev/Testing/screenActions";
import { APP_LOCK_KEY } from "../../../Store/appLockSlice";
import { signOut } from "../../../Store/signOut";

const PROMPT_TITLE = "Never miss a nod";
const CELEBRATION_TITLE = "You reached Silver";
const SILVER_STATUS = {
  statusPoints: 100,
  tier: "Silver",
  tierMinPoints: 100,
  nextTier: "Gold",
  nextTierPoints: 400,
};

function createAdapters(pushFields) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.pushGateway, pushFields);
  return adapters;
}

/** Adapters of a phone that starts locked, and whose biometric prompt is cancelled. */
async function createLockedAdapters(user, pushFields) {
  const adapters = createAdapters(pushFields);
  user.appLock = true;
  await adapters.secureStorage.setItem(APP_LOCK_KEY, "true");
  adapters.biometrics.settings.biometricResult = "cancelled";
  return adapters;
}

async function unlockApp({ adapters }) {
  adapters.biometrics.settings.biometricResult = "success";
  await pressButton("Unlock");
}

async function openGroups(pushFields) {
  const seed = seedGroup();
  const adapters = createAdapters(pushFields);
  const app = await renderApp({ user: seed.ann, route: "Groups", adapters });
  return { ...seed, app, pushGateway: adapters.pushGateway };
}

function createNotification(kind, { id, groupId, reason }) {
  const idField = kind === "gift_received" ? "giftId" : "requestId";
  return { title: "From Bo", message: reason, data: { kind, groupId, [idField]: id } };
}

function seedRequestNotification({ ann, bo, group }) {
  const request = server.addRequest({ group, fromUser: bo, toUser: ann });
  return createNotification("request_received", request);
}

function giveToAnn({ ann, bo, group }) {
  const body = { groupId: group.id, toUserId: ann.id, amount: 5, reason: "Covered my shift" };
  return server.callAs(bo, "POST /gifts", body).gift;
}

const listPushTokens = () => [...server.state.pushTokens.values()];

describe("push registration", () => {
  test("a granted permission registers the token with its platform", async () => {
    await openGroups();

    const expected = {
      deviceId: expect.any(String),
      token: FAKE_PUSH_TOKEN,
      platform: Platform.OS,
    };
    await waitFor(() => expect(listPushTokens()).toEqual([expected]));
  });

  test("the device id survives a restart", async () => {
    const { app } = await openGroups();
    await waitFor(() => expect(listPushTokens()).toHaveLength(1));
    const [registration] = listPushTokens();

    await app.restart();
    server.state.pushTokens.clear();

    await waitFor(() => expect(listPushTokens()).toEqual([registration]));
  });

  test.each([
    ["a denied permission", { permission: "denied" }],
    ["a failed registration", { registrationError: new Error("No push configuration") }],
  ])("after %s the inbox still gets requests", async (description, pushFields) => {
    const { ann, bo, group } = await openGroups(pushFields);

    const body = { groupId: group.id, toUserId: ann.id, amount: 10, reason: "Fed your cat" };
    server.callAs(bo, "POST /requests", body);

    expect(await screen.findByLabelText("Requests, 1 waiting")).toBeOnTheScreen();
    expect(listPushTokens()).toEqual([]);
  });

  test("a token that the server refused is sent again on returning to the app", async () => {
    const fault = server.refuse("PUT /me/push-token");
    const { app } = await openGroups();
    await app.waitForIdle();
    fault.clear();

    app.changeAppState("active");

    await waitFor(() => expect(listPushTokens()).toHaveLength(1));
  });

  test("signing out while offline unregisters the device", async () => {
    const { app, pushGateway } = await openGroups();
    await waitFor(() => expect(pushGateway.isRegistered).toBe(true));
    app.setIsOnline(false);

    await act(() => app.getStore().dispatch(signOut()));

    expect(pushGateway.isRegistered).toBe(false);
  });
});

describe("permission prompt", () => {
  test("nothing is asked at launch", async () => {
    const { app, pushGateway } = await openGroups({ permission: "undetermined" });

    await app.waitForIdle();

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(pushGateway.promptCount).toBe(0);
  });

  test("accepting the explanation after a first gift registers the token", async () => {
    giveToAnn(await openGroups({ permission: "undetermined" }));

    await pressButton("Turn on notifications");

    await waitFor(() => expect(listPushTokens()).toHaveLength(1));
  });

  test("Not now is remembered across a restart", async () => {
    const context = await openGroups({ permission: "undetermined" });
    giveToAnn(context);
    await pressButton("Not now");

    await context.app.restart();
    await context.app.waitForSocket();
    giveToAnn(context);

    await screen.findByText("Bo Lindqvist gave you 5N");
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(context.pushGateway.promptCount).toBe(0);
  });
});

describe("notifications", () => {
  test("a foreground notification is a toast that opens its gift", async () => {
    const context = await openGroups();
    const gift = giveToAnn(context);

    fireEvent.press(await screen.findByText("Bo Lindqvist gave you 5N"));

    const expected = { name: "GiftDetails", params: { giftId: gift.id } };
    expect(context.app.getCurrentRoute()).toMatchObject(expected);
  });

  test("a push that the socket already delivered is not shown again", async () => {
    const context = await openGroups();
    const gift = giveToAnn(context);
    await screen.findByText("Bo Lindqvist gave you 5N");

    act(() => context.pushGateway.receiveNotification(createNotification("gift_received", gift)));

    expect(screen.queryByText("From Bo")).toBeNull();
  });

  test("a tap on a new request opens it above any other screen", async () => {
    const context = await openGroups();
    await context.app.navigate("GroupFeed", { groupId: context.group.id });

    act(() => context.pushGateway.tapNotification(seedRequestNotification(context)));

    expect(await screen.findByText("Request from Bo")).toBeOnTheScreen();
    expect(context.app.getCurrentRoute().name).toBe("Requests");
  });

  test("a tap on a declined request opens it under Outgoing", async () => {
    const { ann, bo, group, pushGateway } = await openGroups();
    const request = server.addRequest({ group, fromUser: ann, toUser: bo, state: "declined" });

    act(() => pushGateway.tapNotification(createNotification("request_declined", request)));

    expect(await screen.findByText("Your request to Bo")).toBeOnTheScreen();
    expect(screen.getByLabelText("Outgoing", { includeHiddenElements: true })).toBeSelected();
  });

  test("a tap on a request that is gone says so", async () => {
    const { group, pushGateway } = await openGroups();
    const request = { id: "unknown", groupId: group.id, reason: "Fed your cat" };

    act(() => pushGateway.tapNotification(createNotification("request_received", request)));

    expect(await screen.findByText("This request isn’t available.")).toBeOnTheScreen();
  });

  test("a tap that launches the app opens its request", async () => {
    const seed = seedGroup();
    const adapters = createAdapters({ launchNotification: seedRequestNotification(seed) });

    await renderApp({ user: seed.ann, adapters });

    expect(await screen.findByText("Request from Bo")).toBeOnTheScreen();
  });

  test("a tap waits behind the app lock", async () => {
    const seed = seedGroup();
    const launchNotification = seedRequestNotification(seed);
    const adapters = await createLockedAdapters(seed.ann, { launchNotification });
    const app = await renderApp({ user: seed.ann, adapters });
    await screen.findByText("Nods is locked");
    await app.waitForIdle();
    expect(screen.queryByText("Request from Bo", { includeHiddenElements: true })).toBeNull();

    await unlockApp(app);

    expect(await screen.findByText("Request from Bo")).toBeOnTheScreen();
  });
});

describe("tier celebration", () => {
  async function openCelebration() {
    const context = await openGroups();
    Object.assign(context.ann, SILVER_STATUS);
    giveToAnn(context);
    await screen.findByText(CELEBRATION_TITLE);
    return context;
  }

  test("a tier reached by receiving is celebrated with the next goal", async () => {
    await openCelebration();

    expect(screen.getByText("300 points to Gold")).toBeOnTheScreen();
  });

  test("Continue closes it and records the tier on the server", async () => {
    const { ann } = await openCelebration();

    await pressButton("Continue");

    await waitFor(() => expect(ann.celebratedTier).toBe("Silver"));
    expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull();
  });

  test("one closed offline is not repeated after a restart, and is recorded later", async () => {
    const { ann, app } = await openCelebration();
    app.setIsOnline(false);
    await pressButton("Continue");

    await app.restart();
    await screen.findByText("Harbour Café");
    expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull();
    app.setIsOnline(true);

    await waitFor(() => expect(ann.celebratedTier).toBe("Silver"));
  });

  test("it waits until the user leaves the Give screen", async () => {
    const context = await openGroups();
    await context.app.navigate("Give", { groupId: context.group.id });
    Object.assign(context.ann, SILVER_STATUS);
    giveToAnn(context);
    await screen.findByText("Bo Lindqvist gave you 5N");
    await context.app.waitForIdle();
    expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull();

    await pressButton("Close");

    expect(await screen.findByText(CELEBRATION_TITLE)).toBeOnTheScreen();
  });

  test("it waits behind the app lock", async () => {
    const ann = server.addUser({ ...SILVER_STATUS, celebratedTier: "Member" });
    const app = await renderApp({ user: ann, adapters: await createLockedAdapters(ann) });
    await screen.findByText("Nods is locked");
    await app.waitForIdle();
    expect(screen.queryByText(CELEBRATION_TITLE, { includeHiddenElements: true })).toBeNull();

    await unlockApp(app);

    expect(await screen.findByText(CELEBRATION_TITLE)).toBeOnTheScreen();
  });
});
