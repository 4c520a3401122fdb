const { fillGift, openGive } = require("../support/actions");
const { captureContent, captureState } = require("../support/capture");
const { delayCalls, dropCalls, goOffline, goOnline } = require("../support/device");
const { expect, test } = require("../support/fixtures");
const { getButton } = require("../support/locators");
const { captureQueryStates } = require("../support/queryStates");
const {
  CAFE_SCENARIO,
  EXTREME_REASON,
  EXTREME_SCENARIO,
  EXTREME_VIEWPORT,
} = require("../support/scenarios");

test("give and receipt", async ({ api, openApp }) => {
  const [ann] = (await api.createScenario(CAFE_SCENARIO)).members;
  const page = await openApp(ann);
  await openGive(page);
  await page.getByRole("checkbox", { name: "Bo Lindqvist" }).waitFor();
  await captureState(page, "give-blank");

  await fillGift(page, { amount: 25 });
  await captureContent(page, "give");

  await getButton(page, "Close").click();
  await page.getByRole("alertdialog").waitFor();
  await captureState(page, "give-discard");
  await getButton(page, "Keep writing").click();

  await page.getByRole("tab", { name: "Request" }).click();
  await captureState(page, "request");
  await page.getByRole("tab", { name: "Give" }).click();

  await getButton(page, "Give 25N to Bo").click();
  await page.getByText("Thanks sent").waitFor();
  await captureContent(page, "receipt");
});

test("give to several people", async ({ api, openApp }) => {
  const [ann] = (await api.createScenario(CAFE_SCENARIO)).members;
  const page = await openApp(ann);
  await openGive(page);
  await fillGift(page, { recipientNames: ["Bo Lindqvist", "Priya Shah", "Jun Kato"], amount: 50 });
  await captureState(page, "give-over-balance");

  await getButton(page, "Search members").click();
  await getButton(page, "Done · 3 selected").waitFor();
  await captureContent(page, "give-members");
  await getButton(page, "Done · 3 selected").click();

  await page.getByRole("radio", { name: "10N" }).click();
  await getButton(page, "Give 10N each to 3 people").click();
  await page.getByText("Thanks sent").waitFor();
  await captureState(page, "receipt-several");
});

test("give while loading, offline and unconfirmed", async ({ api, openApp }) => {
  const [ann] = (await api.createScenario(CAFE_SCENARIO)).members;
  const page = await openApp(ann);
  const stopDelaying = await delayCalls(page, /\/members$/);
  await openGive(page);
  await captureState(page, "give-loading");
  await stopDelaying();

  const stopDropping = await dropCalls(page, /\/members$/);
  await page.reload();
  await openGive(page);
  await getButton(page, "Retry").waitFor();
  await captureState(page, "give-error");
  await stopDropping();
  await getButton(page, "Retry").click();

  await fillGift(page, { amount: 25 });
  await goOffline(page);
  await captureState(page, "give-offline");
  await goOnline(page);

  await dropCalls(page, /^\/gifts$/);
  await getButton(page, "Give 25N to Bo").click();
  await expect(getButton(page, "Discard")).toBeVisible();
  await captureContent(page, "give-unconfirmed");
});

test("pay a request", async ({ api, openApp }) => {
  const {
    group,
    members: [ann, bo],
  } = await api.createScenario(CAFE_SCENARIO);
  await api.callAs(bo, "POST /requests", {
    groupId: group.id,
    toUserId: ann.id,
    amount: 10,
    reason: "Descaled the coffee machine, again",
  });
  const page = await openApp(ann);
  await page.getByLabel(/^Requests/).click();
  await captureQueryStates(page, {
    name: "pay",
    pathPattern: /^\/requests\/[\w-]+$/,
    openScreen: () => page.getByRole("button", { name: /^Pay/ }).click(),
  });
  await getButton(page, "Pay 10N to Bo").waitFor();
  await captureContent(page, "pay");
});

test("give with extreme content", async ({ api, openApp }) => {
  const { members } = await api.createScenario(EXTREME_SCENARIO);
  const page = await openApp(members[0]);
  await page.setViewportSize(EXTREME_VIEWPORT);
  await openGive(page);
  await getButton(page, "Search members").click();
  await page.getByRole("textbox", { name: "Search members" }).fill("feather");
  await page
    .getByRole("dialog")
    .getByRole("checkbox", { name: /Feather/ })
    .click();
  await getButton(page, "Done · 1 selected").click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await fillGift(page, {
    recipientNames: [],
    amount: 100,
    reason: EXTREME_REASON,
  });
  await captureState(page, "give-extreme");

  await page.getByRole("button", { name: /^Give 100N/ }).click();
  await page.getByText("Thanks sent").waitFor();
  await captureState(page, "receipt-extreme");
});
