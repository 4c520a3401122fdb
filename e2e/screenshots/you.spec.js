const { enableAppLock, openYouTab } = require("../support/actions");
const { captureContent, captureState } = require("../support/capture");
const { changeAppState, delayCalls, dropCalls, goOffline, goOnline } = require("../support/device");
const {
  configureBiometrics,
  configureFake,
  emitCameraFrame,
  presetPhoto,
} = require("../support/fakes");
const { expect, test } = require("../support/fixtures");
const { getButton } = require("../support/locators");

const ANN = { displayName: "Ann Reyes", givingBalance: 140, receivedBalance: 310 };
const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen-Roy";
const LONG_GROUP_NAME = "The Thursday Night Allotment Society 🌱🌱";

async function openOnYouTab({ api, openApp }, { member, groupName, beforeLoad } = {}) {
  const scenario = { members: [{ ...ANN, statusPoints: 640, ...member }] };
  const { members } = await api.createScenario({ ...scenario, ...(groupName && { groupName }) });
  await api.callAs(members[0], "POST /groups", { name: "Flat 4B", timeZone: "Europe/London" });
  const page = await openApp(members[0], { beforeLoad });
  await openYouTab(page);
  return page;
}

async function openCard(page) {
  await page.getByRole("button", { name: /^Card for .*140N to give/ }).click();
  await expect(page.getByText(/^Scan to thank/)).toBeVisible();
}

test("You", async ({ api, openApp }) => {
  const page = await openOnYouTab({ api, openApp });
  await enableAppLock(page);
  await captureContent(page, "you");

  await page.getByText(/^Nods \d/).scrollIntoViewIfNeeded();
  await captureState(page, "you-end");

  await getButton(page, "Sign out").click();
  await captureState(page, "you-sign-out");
  await getButton(page, "Cancel").click();

  await getButton(page, "Delete account").click();
  await captureContent(page, "delete-account");
  await goOffline(page);
  await captureState(page, "delete-account-offline");
  await goOnline(page);
  await getButton(page, "Delete my account").click();
  await captureState(page, "delete-account-confirm");
});

test("You while loading, then offline", async ({ api, openApp }) => {
  const beforeLoad = (page) => delayCalls(page, /\/groups$/);
  const page = await openOnYouTab({ api, openApp }, { beforeLoad, member: { statusPoints: 12 } });
  await captureState(page, "you-loading");

  await goOffline(page);
  await captureState(page, "you-offline");
});

test("You with an error and no biometrics", async ({ api, openApp }) => {
  const beforeLoad = (page) => dropCalls(page, /\/groups$/);
  const page = await openOnYouTab({ api, openApp }, { beforeLoad, member: { statusPoints: 120 } });
  await configureBiometrics(page, { biometricDevice: "notEnrolled" });
  await changeAppState(page, "active");
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureState(page, "you-error");
});

test("You with no group", async ({ api, openApp }) => {
  const { group, members } = await api.createScenario({ members: [ANN], groupName: "Flat" });
  await api.callAs(members[0], `DELETE /groups/${group.id}?confirmName=Flat`);
  const page = await openApp(members[0]);
  await openYouTab(page);
  await captureState(page, "you-empty");
});

test("You and Card with extreme content", async ({ api, openApp }) => {
  const member = { displayName: LONG_NAME, receivedBalance: 128_450, statusPoints: 12_500 };
  const page = await openOnYouTab({ api, openApp }, { member, groupName: LONG_GROUP_NAME });
  await captureContent(page, "you-extreme");

  await openCard(page);
  await captureContent(page, "card-extreme");
});

test("Card", async ({ api, openApp }) => {
  const page = await openOnYouTab({ api, openApp });
  await openCard(page);
  await captureContent(page, "card");

  await page.route("**/wallet-pass", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), passUrl: null } });
  });
  await getButton(page, "Add to Wallet").click();
  await expect(getButton(page, "Not now")).toBeVisible();
  await captureState(page, "card-no-certificate");
  await getButton(page, "Not now").click();

  await dropCalls(page, /\/wallet-pass$/);
  await getButton(page, "Add to Wallet").click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureState(page, "card-error");
  await getButton(page, "Cancel").click();

  await goOffline(page);
  await captureState(page, "card-offline");

  await getButton(page, "Back").click();
  await captureState(page, "you-offline-cached");
});

for (const [tier, statusPoints] of Object.entries({ member: 0, silver: 100, platinum: 1000 })) {
  test(`Card of the ${tier} tier`, async ({ api, openApp }) => {
    const page = await openOnYouTab({ api, openApp }, { member: { statusPoints } });
    await openCard(page);
    await captureState(page, `card-${tier}`);
  });
}

test("EditProfile", async ({ api, openApp }) => {
  const page = await openOnYouTab({ api, openApp });
  await getButton(page, "Edit profile").click();
  await page.evaluate(() => {
    window.nodsAdapters.photoPicker.file = new Blob(["not an image"]);
  });
  await getButton(page, "Add a photo").click();
  await page.getByRole("textbox", { name: "Your name" }).fill(`${LONG_NAME}x`);
  await expect(page.getByRole("alert")).toHaveCount(2);
  await captureState(page, "edit-profile-error");

  await page.getByRole("textbox", { name: "Your name" }).fill("Annie Reyes");
  await presetPhoto(page);
  await getButton(page, "Add a photo").click();
  await expect(getButton(page, "Change photo")).toBeVisible();
  await captureState(page, "edit-profile-photo-saved");
  await expect(page.getByText("Photo updated")).toBeHidden();
  await captureContent(page, "edit-profile");

  await goOffline(page);
  await captureState(page, "edit-profile-offline");
});

test("lock screen", async ({ api, openApp }) => {
  const page = await openOnYouTab({ api, openApp });
  await enableAppLock(page);
  await configureBiometrics(page, { biometricResult: "cancelled" });
  await page.reload();
  await expect(getButton(page, "Unlock")).toBeEnabled();
  await captureContent(page, "lock");

  await configureBiometrics(page, { biometricResult: "lockedOut" });
  await getButton(page, "Unlock").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureState(page, "lock-error");
});

test("Scan", async ({ api, openApp }) => {
  const page = await openApp((await api.createScenario()).members[0]);
  await page.getByRole("button", { name: /^Scan/ }).click();
  await expect(getButton(page, "Continue")).toBeVisible();
  await captureState(page, "scan-explainer");

  await configureFake(page, "camera", { requestResult: "denied" });
  await getButton(page, "Continue").click();
  await expect(getButton(page, "Open Settings")).toBeVisible();
  await captureState(page, "scan-denied");

  await configureFake(page, "camera", { permission: "granted" });
  await changeAppState(page, "active");
  await expect(getButton(page, "Turn torch on")).toBeVisible();
  await captureContent(page, "scan");

  await getButton(page, "Turn torch on").click();
  await emitCameraFrame(page, "https://menu.example.org");
  await captureState(page, "scan-foreign-code");

  await page.evaluate(() => window.nodsAdapters.camera.emitError());
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureState(page, "scan-error");
});
