const { fillGift, openFeed, openGive, scrollFeed, signInWithEmail } = require("./support/actions");
const { dropCalls, goOffline } = require("./support/device");
const { expect, test } = require("./support/fixtures");
const { getButton } = require("./support/locators");
const { listNumberedGifts } = require("./support/scenarios");
const { apiUrl } = require("./support/settings");

const REFERENCE_PATTERN = /G-[0-9A-HJKMNP-TV-Z]{8}/;

async function createPair(api, annFields, scenario) {
  const {
    group,
    members: [ann, bo],
  } = await api.createScenario({
    members: [{ displayName: "Ann Reyes", ...annFields }, { displayName: "Bo Lindqvist" }],
    ...scenario,
  });
  return { group, ann, bo };
}

const getBalance = (page, label) => page.getByRole("group", { name: new RegExp(`^${label}`) });

async function listGifts(api, member, group) {
  return (await api.callAs(member, `GET /groups/${group.id}/feed`)).items;
}

test("Acceptance check 1: sign-in with a new email shows the Groups empty state", async ({
  api,
  openApp,
}) => {
  const page = await openApp();

  await signInWithEmail(page, api, api.createEmail(), "Ann Reyes");

  await expect(page.getByRole("heading", { name: "Thanks start with a group" })).toBeVisible();
  await expect(getButton(page, "Create group")).toBeVisible();
});

test("Acceptance check 2: the allowance caps a giving balance of 490 at 500", async ({
  api,
  openApp,
}) => {
  const { ann } = await createPair(api, { givingBalance: 490, weekdaysOwed: 1 });

  const page = await openApp(ann);

  await expect(getBalance(page, "To give 500N")).toBeVisible();
});

test("Acceptance check 3: a gift debits the giver, credits the recipient and enters the feed", async ({
  api,
  openApp,
}) => {
  const { ann, bo } = await createPair(api, { givingBalance: 40 });
  const annPage = await openApp(ann);

  await openGive(annPage);
  await fillGift(annPage, { amount: 25, reason: "Covered my shift" });
  await getButton(annPage, "Give 25N to Bo").click();
  await getButton(annPage, "Back to the feed").click();

  await expect(getBalance(annPage, "To give 15N")).toBeVisible();
  await expect(annPage.getByTestId("gift-card")).toContainText("Covered my shift");
  await expect(annPage.getByTestId("gift-card")).toContainText(REFERENCE_PATTERN);
  await expect(getBalance(await openApp(bo), "Received 25N")).toBeVisible();
});

test("Acceptance check 4: an amount over the balance disables confirm and shows the limit", async ({
  api,
  openApp,
}) => {
  const { ann } = await createPair(api, { givingBalance: 10 });
  const page = await openApp(ann);

  await openGive(page);
  await fillGift(page, { amount: 11 });

  await expect(getButton(page, "Give 11N to Bo")).toBeDisabled();
  await expect(page.getByRole("alert")).toContainText("You have 10N to give.");
});

test("Acceptance check 5: a received balance cannot be given", async ({ api, openApp }) => {
  const { ann } = await createPair(api, { givingBalance: 0, receivedBalance: 300 });
  const page = await openApp(ann);
  await expect(getBalance(page, "Received 300N")).toBeVisible();

  await openGive(page);
  await fillGift(page, { amount: 1 });

  await expect(getButton(page, "Give 1N to Bo")).toBeDisabled();
  await expect(page.getByText("They can’t be passed on.")).toBeVisible();
});

test("Acceptance check 12: one gift at 99 points changes the tier to Silver", async ({
  api,
  openApp,
}) => {
  const { ann } = await createPair(api, { statusPoints: 99 });
  const page = await openApp(ann);

  await openGive(page);
  await fillGift(page, { amount: 1 });
  await getButton(page, "Give 1N to Bo").click();
  await getButton(page, "Back to the feed").click();
  await getButton(page, "Continue").click();
  await getButton(page, "Back").click();
  await page.getByLabel("You", { exact: true }).click();

  await expect(page.getByText("Silver", { exact: true })).toBeVisible();
});

test("five clicks on confirm create one gift", async ({ api, openApp }) => {
  const { group, ann } = await createPair(api, { givingBalance: 100 });
  const page = await openApp(ann);
  await openGive(page);
  await fillGift(page, { amount: 5 });

  await getButton(page, "Give 5N to Bo").evaluate((button) => {
    for (let clickCount = 0; clickCount < 5; clickCount += 1) button.click();
  });

  await expect(page.getByText("Thanks sent")).toBeVisible();
  expect(await listGifts(api, ann, group)).toHaveLength(1);
});

test("Retry after a dropped response returns the same reference with one debit", async ({
  api,
  openApp,
}) => {
  const { group, ann } = await createPair(api, { givingBalance: 40 });
  const page = await openApp(ann);
  await openGive(page);
  await fillGift(page, { amount: 15 });
  const commitThenDrop = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(`${apiUrl}/gifts?*`, (route) => route.abort());
  await page.route(`${apiUrl}/gifts`, commitThenDrop, { times: 1 });

  await getButton(page, "Give 15N to Bo").click();
  await getButton(page, "Retry").click();

  await expect(getBalance(page, "Left to give 25N")).toBeVisible();
  const gifts = await listGifts(api, ann, group);
  expect(gifts).toHaveLength(1);
  await expect(page.getByText(gifts[0].ref)).toBeVisible();
});

test("a gift that never reached the server is not sent by a restart", async ({ api, openApp }) => {
  const { group, ann } = await createPair(api, {});
  const page = await openApp(ann);
  await openGive(page);
  await fillGift(page, { amount: 15 });
  const stopDropping = await dropCalls(page, /^\/gifts$/);
  await getButton(page, "Give 15N to Bo").click();
  await getButton(page, "Retry").waitFor();
  await stopDropping();

  await page.reload();
  await getButton(page, "Check").click();
  await getButton(page, "Discard").click();

  await expect(page.getByText("Who are you thanking?")).toBeVisible();
  expect(await listGifts(api, ann, group)).toEqual([]);
});

test("app and server accept a reason of 280 emoji, and the app refuses 281", async ({
  api,
  openApp,
}) => {
  const { ann } = await createPair(api, {});
  const page = await openApp(ann);
  await openGive(page);

  await fillGift(page, { amount: 5, reason: "🎉".repeat(281) });
  await expect(getButton(page, "Give 5N to Bo")).toBeDisabled();

  await page.getByRole("textbox", { name: "What for?" }).fill("🎉".repeat(280));
  await getButton(page, "Give 5N to Bo").click();
  await expect(page.getByText("Thanks sent")).toBeVisible();
});

test("an offline cold start shows the cached feed of a group that was never opened", async ({
  api,
  openApp,
}) => {
  const { ann } = await createPair(api, {}, { gifts: listNumberedGifts(1) });
  const page = await openApp(ann);
  await page.waitForFunction(() => localStorage.getItem("persist:cache")?.includes("getFeed"));

  await goOffline(page);
  await page.reload();
  await openFeed(page);

  await expect(page.getByTestId("gift-card")).toContainText("Gift number 1");
  await expect(page.getByRole("status")).toContainText("Offline");
  await expect(getButton(page, "Needs a connection")).toBeDisabled();
});

test("scrolling through 5,000 gifts keeps at most 60 rows mounted", async ({ api, openApp }) => {
  const { ann } = await createPair(api, {}, { gifts: listNumberedGifts(1) });
  const giftCount = 5000;
  const pageSize = 500;
  const serveLongFeed = async (route) => {
    const url = new URL(route.request().url());
    const offset = Number(url.searchParams.get("cursor") ?? 0);
    const response = await route.fetch({ url: url.origin + url.pathname });
    const [template] = (await response.json()).items;
    const items = Array.from({ length: pageSize }, (_, index) => ({
      ...template,
      id: `gift-${offset + index}`,
      reason: `Gift number ${offset + index + 1}`,
    }));
    const nextCursor = offset + pageSize < giftCount ? String(offset + pageSize) : null;
    await route.fulfill({ response, json: { items, nextCursor } });
  };
  const page = await openApp(ann, {
    beforeLoad: (newPage) => newPage.route(/\/feed/, serveLongFeed),
  });
  await openFeed(page);

  await expect(async () => {
    await scrollFeed(page, 10_000_000);
    expect(await page.getByText(`Gift number ${giftCount}`).count()).toBe(1);
  }).toPass({ intervals: [100] });

  expect(await page.getByTestId("gift-card").count()).toBeLessThanOrEqual(60);
});

test("the Give button leaves an empty feed's action uncovered on a short phone", async ({
  api,
  openApp,
}) => {
  const { members } = await api.createScenario({ members: [{ displayName: "Ann Reyes" }] });
  const page = await openApp(members[0]);
  await page.setViewportSize({ width: 375, height: 667 });
  await openFeed(page);

  const actionBox = await getButton(page, "Invite someone").boundingBox();
  const giveButtonBox = await getButton(page, "Give").boundingBox();

  expect(actionBox.y + actionBox.height).toBeLessThan(giveButtonBox.y);
});
