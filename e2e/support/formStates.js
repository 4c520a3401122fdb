const { expect } = require("@playwright/test");

const { captureState } = require("./capture");
const { dropCalls, goOffline, goOnline } = require("./device");
const { getButton } = require("./locators");

/**
 * Captures an open form as {name}-offline, then as {name}-error after the button `submitLabel`
 * makes a failing call that matches `pathPattern`. It leaves the form open and online.
 */
async function captureFormStates(page, { name, pathPattern, submitLabel }) {
  await goOffline(page);
  await captureState(page, `${name}-offline`);
  await goOnline(page);

  const restoreCalls = await dropCalls(page, pathPattern);
  await getButton(page, submitLabel).click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureState(page, `${name}-error`);
  await restoreCalls();
}

module.exports = { captureFormStates };
