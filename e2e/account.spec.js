const jsQR = require("jsqr");

const {
  enableAppLock,
  enableBiometricSignIn,
  openYouTab,
  pressAndConfirm,
  signInWithEmail,
} = require("./support/actions");
const { changeAppState, goOffline, goOnline } = require("./support/device");
const { configureBiometrics, emitCameraFrame, presetPhoto } = require("./support/fakes");
const { expect, test } = require("./support/fixtures");
const { getButton, getHeading } = require("./support/locators");
const { apiUrl } = require("./support/settings");

async function openAnnOnYouTab({ api, openApp }) {
  const { group, members } = await api.createScenario();
  const [ann, bo] = members;
  const page = await openApp(ann);
  await openYouTab(page);
  return { ann, bo, group, page };
}

async function getProfileStatus(page, { token }) {
  const headers = { Authorization: `Bearer ${token}` };
  return (await page.request.get(`${apiUrl}/me`, { headers })).status();
}

/** Decodes the QR code in a screenshot of `locator`. */
async function decodeQrCode(page, locator) {
  const screenshot = await locator.screenshot({ scale: "css" });
  const { pixels, width, height } = await page.evaluate(async (base64) => {
    const response = await fetch(`data:image/png;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext("2d");
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    return { pixels: data, width: bitmap.width, height: bitmap.height };
  }, screenshot.toString("base64"));
  return jsQR(Uint8ClampedArray.from(pixels), width, height)?.data;
}

test("Acceptance check 11: the lock precedes any content after 2 minutes in the background", async ({
  api,
  openApp,
}) => {
  const { page } = await openAnnOnYouTab({ api, openApp });
  await enableAppLock(page);
  await configureBiometrics(page, { biometricResult: "cancelled" });

  await changeAppState(page, "background");
  await expect(getHeading(page, "Ann Reyes")).toHaveCount(0);
  await page.evaluate(() => window.nodsAdapters.clock.advance(120_000));
  await changeAppState(page, "active");

  await expect(page.getByRole("heading")).toHaveText(["Nods is locked"]);

  await configureBiometrics(page, { biometricResult: "success" });
  await getButton(page, "Unlock").click();
  await expect(getHeading(page, "Ann Reyes")).toBeVisible();
});

test("an email in another case and with spaces signs in to the same account", async ({
  api,
  openApp,
}) => {
  const { members } = await api.createScenario();
  const page = await openApp();

  await signInWithEmail(page, api, `${members[0].email.toUpperCase()} `);

  await expect(getHeading(page, "Hello, Ann")).toBeVisible();
});

test("an offline sign-out is revoked on reconnecting", async ({ api, openApp }) => {
  const { ann, page } = await openAnnOnYouTab({ api, openApp });
  await goOffline(page);
  await pressAndConfirm(page, "Sign out");
  await expect(getHeading(page, "Sign in or sign up")).toBeVisible();

  await goOnline(page);

  await expect.poll(() => getProfileStatus(page, ann)).toBe(401);
});

test("a device credential signs in after a sign-out", async ({ api, openApp }) => {
  const { page } = await openAnnOnYouTab({ api, openApp });
  await enableBiometricSignIn(page);
  await pressAndConfirm(page, "Sign out");

  await getButton(page, "Sign in with Face ID").click();

  await expect(getHeading(page, "Hello, Ann")).toBeVisible();
});

test("one member's card, scanned by another, opens Give with that recipient", async ({
  api,
  openApp,
}) => {
  const { bo, page: annPage } = await openAnnOnYouTab({ api, openApp });
  await annPage.getByRole("button", { name: /^Card for Harbour Café/ }).click();
  const qrText = await decodeQrCode(annPage, annPage.getByRole("img", { name: /^QR code/ }));
  const boPage = await openApp(bo);
  await boPage.getByRole("button", { name: /^Scan/ }).click();
  await getButton(boPage, "Continue").click();
  await expect(boPage.getByTestId("camera")).toBeAttached();

  await emitCameraFrame(boPage, qrText);

  await expect(boPage.getByRole("button", { name: /^Give \d+N to Ann/ })).toBeVisible();
});

test("Add to Wallet opens a URL that serves a pass without a bearer token", async ({
  api,
  openApp,
}) => {
  const { page } = await openAnnOnYouTab({ api, openApp });

  await getButton(page, "Add to Wallet: Harbour Café").click();

  const passUrl = await page.waitForFunction(() => window.nodsAdapters.wallet.addedPassUrls[0]);
  const response = await page.request.get(await passUrl.jsonValue());
  expect(response.headers()["content-type"]).toBe("application/vnd.apple.pkpass");
});

test("an uploaded photo is served to other members", async ({ api, openApp }) => {
  const { ann, bo, group, page } = await openAnnOnYouTab({ api, openApp });
  await getButton(page, "Edit profile").click();
  await presetPhoto(page);

  await getButton(page, "Add a photo").click();

  await expect(getButton(page, "Change photo")).toBeVisible();
  const { items } = await api.callAs(bo, `GET /groups/${group.id}/members`);
  const { photoUrl } = items.find(({ userId }) => userId === ann.id);
  await expect(await page.request.get(photoUrl)).toBeOK();
});

test("a deleted account's address signs up as a new user", async ({ api, openApp }) => {
  const { ann, page } = await openAnnOnYouTab({ api, openApp });
  await getButton(page, "Delete account").click();
  await getButton(page, "Delete my account").click();
  await getButton(page, "Delete for good").click();
  await expect(page.getByText("Your account has been deleted.")).toBeVisible();

  await signInWithEmail(page, api, ann.email, "Ann Again");

  await expect(page.getByText("Thanks start with a group")).toBeVisible();
});
