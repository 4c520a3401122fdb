const { configurePreview } = require("./device");
const { apiUrl } = require("./settings");

// An empty document in the app's origin.
const STORAGE_PAGE_PATH = "/storage";

/** Runs in the page. The preview persists to localStorage only. */
function resetStorage(sessionToken) {
  localStorage.clear();
  if (sessionToken) localStorage.setItem("sessionToken", sessionToken);
}

/**
 * Reuses browser contexts across a worker's tests. The open storage page keeps a context's renderer
 * process alive, and with it the compiled bundle, which is a third of the cost of starting the app.
 * Of the context options, `test.use` can therefore change only `timezoneId`.
 */
function createContextPool(browser) {
  const storagePagesByKey = {};

  async function openStoragePage(timezoneId) {
    const context = await browser.newContext({ timezoneId });
    await context.addInitScript(configurePreview, apiUrl);
    // A Metro server named by E2E_APP_URL would reload the page whenever a file is saved.
    await context.routeWebSocket(/\/(hot|message)$/, () => {});
    const page = await context.newPage();
    await page.route(STORAGE_PAGE_PATH, (route) => route.fulfill({ contentType: "text/html" }));
    await page.goto(STORAGE_PAGE_PATH);
    return page;
  }

  return {
    /**
     * Returns a new page whose storage holds nothing but `sessionToken`. Pages that are open
     * together need distinct values of `index`.
     */
    async openPage({ index, timezoneId, sessionToken }) {
      const key = `${timezoneId} ${index}`;
      storagePagesByKey[key] ??= openStoragePage(timezoneId);
      const storagePage = await storagePagesByKey[key];
      await storagePage.evaluate(resetStorage, sessionToken);
      return storagePage.context().newPage();
    },
  };
}

module.exports = { createContextPool };
