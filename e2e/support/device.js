const { apiUrl } = require("./settings");

const API_URL_PATTERN = `${apiUrl}/**`;

const abortRequest = (route) => route.abort("internetdisconnected");

/** Runs in the page before the app loads. */
function configurePreview(url) {
  window.nodsApiUrl = url;
  Object.defineProperty(navigator, "onLine", { get: () => !sessionStorage.getItem("isOffline") });
}

/** Cuts the app off from the API alone, so that `page.reload()` is an offline cold start. */
async function goOffline(page) {
  await page.route(API_URL_PATTERN, abortRequest);
  await page.evaluate(() => {
    sessionStorage.setItem("isOffline", "true");
    window.nodsAdapters.network.setIsOnline(false);
  });
}

async function goOnline(page) {
  await page.unroute(API_URL_PATTERN, abortRequest);
  await page.evaluate(() => {
    sessionStorage.removeItem("isOffline");
    window.nodsAdapters.network.setIsOnline(true);
  });
}

/** Delivers a link to the running app. */
function openLink(page, url) {
  return page.evaluate((linkUrl) => window.nodsAdapters.links.receiveUrl(linkUrl), url);
}

/** @param {"active" | "inactive" | "background"} state */
function changeAppState(page, state) {
  return page.evaluate((value) => window.nodsAdapters.appState.changeState(value), state);
}

/** Sets the system text size; 2 is 200%. */
function setFontScale(page, fontScale) {
  return page.evaluate((value) => window.nodsSetFontScale(value), fontScale);
}

/** Handles the API calls whose path matches `pathPattern`. Returns a function that undoes it. */
async function interceptCalls(page, pathPattern, handleRoute) {
  const matchesUrl = (url) => url.origin === apiUrl && pathPattern.test(url.pathname);
  await page.route(matchesUrl, handleRoute);
  return () => page.unroute(matchesUrl, handleRoute);
}

/** Leaves the matching calls pending, for a loading state. */
const delayCalls = (page, pathPattern) => interceptCalls(page, pathPattern, () => {});

/** Fails the matching calls with no response, for an error state. */
const dropCalls = (page, pathPattern) => interceptCalls(page, pathPattern, abortRequest);

module.exports = {
  changeAppState,
  configurePreview,
  delayCalls,
  dropCalls,
  goOffline,
  goOnline,
  openLink,
  setFontScale,
};
