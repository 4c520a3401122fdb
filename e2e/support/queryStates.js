const { expect } = require("@playwright/test");

const { captureState } = require("./capture");
const { goOffline, goOnline } = require("./device");
const { getButton } = require("./locators");

/**
 * Opens a screen and captures the loading, error and offline states of the calls that match
 * `pathPattern`, as {name}-loading and so on. It leaves the screen open and loading normally.
 */
async function captureQueryStates(page, { name, pathPattern, openScreen }) {
  let abortCalls;
  const abortRequested = new Promise((resolve) => {
    abortCalls = resolve;
  });
  const matchesUrl = (url) => pathPattern.test(url.pathname);
  await page.route(matchesUrl, (route) => abortRequested.then(() => route.abort()));

  await openScreen();
  await expect(page.getByRole("progressbar", { name: "Loading" }).first()).toBeVisible();
  await captureState(page, `${name}-loading`);

  abortCalls();
  await expect(getButton(page, "Retry").first()).toBeVisible();
  await captureState(page, `${name}-error`);

  await goOffline(page);
  await captureState(page, `${name}-offline`);

  await page.unroute(matchesUrl);
  await goOnline(page);
}

module.exports = { captureQueryStates };
