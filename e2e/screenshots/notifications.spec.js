const { captureContent, captureState } = require("../support/capture");
const { changeAppState, delayCalls, dropCalls, goOffline } = require("../support/device");
const { expect, test, waitForSocket } = require("../support/fixtures");

const SETTINGS_PATH = /notification-settings$/;
const TIER_THRESHOLDS = { Silver: 100, Gold: 400, Platinum: 1000, Black: 2500 };

async function openSettings(page) {
  await page.getByRole("tab", { name: "You" }).click();
  await page.getByRole("button", { name: /^Notifications/ }).click();
}

async function setPushPermission(page, permission) {
  await page.evaluate((value) => {
    window.nodsAdapters.pushGateway.permission = value;
  }, permission);
  await changeAppState(page, "active");
}

/** Ann has `statusPoints`, and `giveToAnn` earns her one more. */
async function createRecipient(api, statusPoints = 0) {
  const { group, members } = await api.createScenario({
    members: [{ displayName: "Ann Reyes", statusPoints }, { displayName: "Bo Lindqvist" }],
  });
  const [ann, bo] = members;
  const body = { groupId: group.id, toUserId: ann.id, amount: 15, reason: "Covered my shift" };
  return { ann, giveToAnn: () => api.callAs(bo, "POST /gifts", body) };
}

test("Notifications: content, each permission and offline", async ({ api, openApp }) => {
  const { ann } = await createRecipient(api);
  const flat = await api.callAs(ann, "POST /groups", { name: "Flat 4B", timeZone: "UTC" });
  const page = await openApp(ann);
  await openSettings(page);
  await page.getByRole("switch", { name: "Flat 4B" }).click();
  await expect
    .poll(() => api.callAs(ann, `GET /groups/${flat.id}`))
    .toHaveProperty("isMuted", true);
  await captureContent(page, "notifications");

  await setPushPermission(page, "undetermined");
  await expect(page.getByRole("button", { name: "Turn on notifications" })).toBeVisible();
  await captureState(page, "notifications-undetermined");

  await setPushPermission(page, "denied");
  await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();
  await captureState(page, "notifications-denied");

  await goOffline(page);
  await captureState(page, "notifications-offline");
});

for (const [state, interceptCalls, expectedLabel] of [
  ["loading", delayCalls, "Loading"],
  ["error", dropCalls, "Retry"],
]) {
  test(`Notifications: ${state}`, async ({ api, openApp }) => {
    const page = await openApp((await createRecipient(api)).ann);
    await interceptCalls(page, SETTINGS_PATH);
    await openSettings(page);

    await expect(page.getByLabel(expectedLabel)).toBeVisible();
    await captureState(page, `notifications-${state}`);
  });
}

test("Notifications: the toast and the permission prompt", async ({ api, openApp }) => {
  const { ann, giveToAnn } = await createRecipient(api);
  const page = await openApp(ann);
  await waitForSocket(page);

  await giveToAnn();
  const toast = page.getByRole("button", { name: /^Bo.* 15N/ });
  await expect(toast).toBeVisible();
  await captureState(page, "notifications-toast");

  await setPushPermission(page, "undetermined");
  await expect(toast).toBeHidden();
  await captureContent(page, "notifications-prompt");
});

for (const [tier, threshold] of Object.entries(TIER_THRESHOLDS)) {
  test(`Tier celebration: ${tier}`, async ({ api, openApp }) => {
    const { ann, giveToAnn } = await createRecipient(api, threshold - 1);
    await giveToAnn();
    const page = await openApp(ann);

    await expect(page.getByRole("heading", { name: `You reached ${tier}` })).toBeVisible();
    const capture = tier === "Gold" ? captureContent : captureState;
    await capture(page, `celebration-${tier.toLowerCase()}`);
  });
}
