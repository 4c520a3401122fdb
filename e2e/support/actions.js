const { expect } = require("@playwright/test");

const { getButton } = require("./locators");

/** Signs in from the Welcome screen. `displayName` is for a new user, who is asked for one. */
async function signInWithEmail(page, api, email, displayName) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Email me a code" }).click();

  const codeInput = page.getByRole("textbox", { name: "Six-digit code" });
  await codeInput.waitFor();
  await codeInput.fill(await api.getLatestCode(email.trim().toLowerCase()));

  if (displayName) {
    await page.getByRole("textbox", { name: "Your name" }).fill(displayName);
    await page.getByRole("button", { name: "Continue" }).click();
  }
}

async function openFeed(page) {
  await page
    .getByTestId("group-card")
    .getByRole("button", { name: /members?$/ })
    .first()
    .click();
  await expect(getButton(page, "Group settings")).toBeVisible();
}

async function openSettings(page) {
  await openFeed(page);
  await getButton(page, "Group settings").click();
  await expect(page.getByRole("heading", { name: "Group settings" })).toBeVisible();
}

/** Opens Give from the first card of the Groups tab. */
function openGive(page) {
  return page
    .getByRole("button", { name: /^Give in / })
    .first()
    .click();
}

async function openYouTab(page) {
  await page.getByRole("tab", { name: "You" }).click();
  await expect(page.getByRole("switch", { name: "App lock" })).toBeVisible();
}

async function fillGift(
  page,
  { recipientNames = ["Bo Lindqvist"], amount, reason = "Covered my shift" },
) {
  for (const name of recipientNames) {
    await page.getByRole("checkbox", { name }).click();
  }
  await page.getByRole("textbox", { name: "Amount" }).fill(String(amount));
  await page.getByRole("textbox", { name: "What for?" }).fill(reason);
}

function scrollFeed(page, top) {
  return page.getByTestId("feed-list").evaluate((list, offset) => {
    const scrollElement = [list, ...list.querySelectorAll("div")].find(
      (element) => getComputedStyle(element).overflowY === "auto",
    );
    scrollElement.scrollTop = offset;
  }, top);
}

const pressDialogButton = (page, name) => getButton(page.getByRole("alertdialog"), name).click();

/** Presses a button, then the button of the same name in the dialog that it opens. */
async function pressAndConfirm(page, name) {
  await getButton(page, name).click();
  await page.getByRole("alertdialog").getByRole("button", { name }).click();
}

async function enableAppLock(page) {
  await page.getByRole("switch", { name: "App lock" }).click();
  await page.waitForFunction(() => window.nodsAdapters.screenPrivacy.isEnabled);
}

async function enableBiometricSignIn(page) {
  await page.getByRole("switch", { name: "Sign in with Face ID" }).click();
  await page.waitForFunction(() => localStorage.getItem("biometricAccount"));
}

module.exports = {
  enableAppLock,
  enableBiometricSignIn,
  fillGift,
  openFeed,
  openGive,
  openSettings,
  openYouTab,
  pressAndConfirm,
  pressDialogButton,
  scrollFeed,
  signInWithEmail,
};
