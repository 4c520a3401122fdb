const { openFeed, scrollFeed, signInWithEmail } = require("../support/actions");
const { captureContent, captureState } = require("../support/capture");
const { delayCalls, dropCalls, goOffline, setFontScale } = require("../support/device");
const { tapNotification } = require("../support/fakes");
const { expect, test } = require("../support/fixtures");
const { captureFormStates } = require("../support/formStates");
const { getButton } = require("../support/locators");
const { captureQueryStates } = require("../support/queryStates");
const { CAFE_SCENARIO, EXTREME_SCENARIO, EXTREME_VIEWPORT } = require("../support/scenarios");

async function createScenarioWithReactions(api, scenario, emojisByMember) {
  const { group, members } = await api.createScenario(scenario);
  const { items: gifts } = await api.callAs(members[0], `GET /groups/${group.id}/feed`);
  for (const [index, emojis] of emojisByMember.entries()) {
    for (const emoji of emojis) {
      await api.callAs(members[index], `POST /gifts/${gifts[0].id}/reactions`, {
        emoji,
        hasReacted: true,
      });
    }
  }
  return { group, members, gifts };
}

const createCafe = (api) =>
  createScenarioWithReactions(api, CAFE_SCENARIO, [["❤️"], ["❤️", "👏"], ["👏"], ["❤️"]]);

const openFirstGift = (page) =>
  page
    .getByRole("button", { name: / thanked / })
    .first()
    .click();

test("first group", async ({ api, openApp }) => {
  const page = await openApp();
  await signInWithEmail(page, api, api.createEmail(), "Ann Reyes");
  await expect(getButton(page, "Create group")).toBeVisible();
  await captureContent(page, "groups-empty");

  await getButton(page, "Create group").click();
  await page.getByRole("textbox", { name: "Group name" }).fill("H");
  await getButton(page, "Create group").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureState(page, "create-group-invalid");
  await page.getByRole("textbox", { name: "Group name" }).fill("Harbour Café");
  await captureContent(page, "create-group");

  await captureFormStates(page, {
    name: "create-group",
    pathPattern: /^\/groups$/,
    submitLabel: "Create group",
  });

  await getButton(page, "Create group").click();
  await expect(page.getByText("It’s just you so far")).toBeVisible();
  await captureContent(page, "feed-empty");

  await page.setViewportSize({ width: 320, height: 640 });
  await setFontScale(page, 2);
  await captureState(page, "feed-empty-narrow-large-text");
});

test("groups", async ({ api, openApp }) => {
  const [ann] = (await createCafe(api)).members;
  await api.callAs(ann, "POST /groups", { name: "Flat 4B", timeZone: "Europe/London" });
  const page = await openApp(ann);
  await expect(page.getByTestId("group-card")).toHaveCount(2);
  await captureContent(page, "groups");

  await goOffline(page);
  await captureState(page, "groups-offline");
});

test("groups and feed while loading and after a failure", async ({ api, openApp }) => {
  const [ann] = (await createCafe(api)).members;
  for (const [state, interceptCalls, expectedLabel] of [
    ["loading", delayCalls, "Loading"],
    ["error", dropCalls, "Retry"],
  ]) {
    const groupsPage = await openApp(ann, {
      beforeLoad: (page) => interceptCalls(page, /^\/groups$/),
    });
    await expect(groupsPage.getByText("Hello, Ann")).toBeVisible();
    await expect(groupsPage.getByLabel(expectedLabel)).toBeVisible();
    await captureState(groupsPage, `groups-${state}`);
    await groupsPage.close();

    const feedPage = await openApp(ann, { beforeLoad: (page) => interceptCalls(page, /\/feed$/) });
    await openFeed(feedPage);
    await expect(feedPage.getByLabel(expectedLabel)).toBeVisible();
    await captureState(feedPage, `feed-${state}`);
    await feedPage.close();
  }
});

test("feed", async ({ api, openApp }) => {
  const {
    group,
    members: [ann, bo, priya],
  } = await createCafe(api);
  const page = await openApp(ann);
  await openFeed(page);
  await expect(page.getByTestId("gift-card").first()).toBeVisible();
  await captureContent(page, "feed");

  await getButton(page, "Add a reaction").nth(1).click();
  await scrollFeed(page, 220);
  await expect(page.getByText("140N to give")).toBeVisible();
  await api.callAs(bo, "POST /gifts", {
    groupId: group.id,
    toUserId: priya.id,
    amount: 5,
    reason: "Made the tea",
  });
  await getButton(page, "New thanks").waitFor();
  await captureState(page, "feed-scrolled");

  await getButton(page, "New thanks").click();
  await page.getByRole("link", { name: "#teamwork" }).first().click();
  await expect(page.getByTestId("gift-card")).toHaveCount(2);
  await captureState(page, "feed-search");
  await page.getByRole("textbox", { name: "Search thanks" }).fill("xylophone");
  await getButton(page, "Show all thanks").waitFor();
  await captureState(page, "feed-search-empty");

  await getButton(page, "Show all thanks").click();
  await goOffline(page);
  await captureState(page, "feed-offline");
});

test("gift page", async ({ api, openApp }) => {
  const {
    members: [ann, , priya],
  } = await createCafe(api);
  const page = await openApp(ann);
  await openFeed(page);
  await openFirstGift(page);
  await page.getByText("Ann Reyes (you)").waitFor();
  await captureContent(page, "gift");

  await goOffline(page);
  await captureState(page, "gift-offline");

  await api.callAs(ann, `PUT /me/blocks/${priya.id}`);
  const blockerPage = await openApp(ann);
  await openFeed(blockerPage);
  await expect(getButton(blockerPage, "From someone you blocked · Show").first()).toBeVisible();
  await captureState(blockerPage, "feed-collapsed-reason");
});

test("gift page while loading and after a failure", async ({ api, openApp }) => {
  const { group, members, gifts } = await createCafe(api);
  // With no cached feed, as after a notification on a new phone, the page has no copy to show.
  const page = await openApp(members[0], {
    beforeLoad: (newPage) => dropCalls(newPage, /\/feed$/),
  });
  await page.getByTestId("group-card").waitFor();
  const data = { kind: "gift_received", groupId: group.id, giftId: gifts[0].id };

  await captureQueryStates(page, {
    name: "gift-uncached",
    pathPattern: /^\/gifts\//,
    openScreen: () => tapNotification(page, { data }),
  });

  await expect(page.getByText(gifts[0].ref)).toBeVisible();
});

test("extreme content", async ({ api, openApp }) => {
  const { members } = await createScenarioWithReactions(api, EXTREME_SCENARIO, [
    ["❤️", "👏", "🙌", "🎉", "😂", "💪"],
    ["❤️"],
    ["🎉"],
  ]);
  const page = await openApp(members[0]);
  await page.setViewportSize(EXTREME_VIEWPORT);
  await page.getByTestId("group-card").waitFor();
  await captureState(page, "groups-extreme");

  await openFeed(page);
  await page.getByTestId("gift-card").first().waitFor();
  await captureState(page, "feed-extreme");

  await openFirstGift(page);
  await page.getByText("(you)").waitFor();
  await captureState(page, "gift-extreme");
});
