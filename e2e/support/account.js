const { expect } = require("@playwright/test");

const getButton = (page, name) => page.getByRole("button", { name, exact: true });

async function openYouTab(page) {
  await page.getByRole("tab", { name: "You" }).click();
  await expect(page.getByRole("switch", { name: "App lock" })).toBeVisible();
}

/** Presses a button, then the button of the same name in the dialog that it opens. */
async function pressAndConfirm(page, name) {
  await getButton(page, name).click();
  await page.getByRole("alertdialog").getByRole("button", { name }).click();
}

/** Assigns `fields` to one fake adapter, for example `configureFake(page, "camera", {...})`. */
function configureFake(page, adapterName, fields) {
  return page.evaluate(
    ([name, values]) => void Object.assign(window.nodsAdapters[name], values),
    [adapterName, fields],
  );
}

/** `settings` has `biometricDevice` or `biometricResult`, and also applies after a reload. */
function configureBiometrics(page, settings) {
  return page.evaluate((changes) => {
    const currentSettings = Object.assign(window.nodsAdapters.biometrics.settings, changes);
    localStorage.setItem("devSettings", JSON.stringify(currentSettings));
  }, settings);
}

async function enableAppLock(page) {
  await page.getByRole("switch", { name: "App lock" }).click();
  await page.waitForFunction(() => window.nodsAdapters.screenPrivacy.isEnabled);
}

async function enableBiometricSignIn(page) {
  await page.getByRole("switch", { name: "Sign in with Face ID" }).click();
  await page.waitForFunction(() => localStorage.getItem("biometricAccount"));
}

/** Makes the fake picker return a drawn portrait, as a JPEG. */
function presetPhoto(page) {
  return page.evaluate(async () => {
    const canvas = new OffscreenCanvas(600, 600);
    const context = canvas.getContext("2d");
    const discs = [
      ["#F4B860", 300, 500],
      ["#0B7A53", 640, 240],
      ["#8A5A3C", 250, 120],
    ];
    for (const [fillStyle, centerY, radius] of discs) {
      context.fillStyle = fillStyle;
      context.beginPath();
      context.arc(300, centerY, radius, 0, 2 * Math.PI);
      context.fill();
    }
    window.nodsAdapters.photoPicker.file = await canvas.convertToBlob({ type: "image/jpeg" });
  });
}

const emitCameraFrame = (page, text) =>
  page.evaluate((value) => window.nodsAdapters.camera.emitFrame(value), text);

module.exports = {
  configureBiometrics,
  configureFake,
  emitCameraFrame,
  enableAppLock,
  enableBiometricSignIn,
  getButton,
  openYouTab,
  presetPhoto,
  pressAndConfirm,
};
