const { expect, test: baseTest } = require("@playwright/test");

const { createApiClient } = require("./apiClient");
const { configurePreview } = require("./device");

const { apiUrl, appUrl } = require("./settings");

// Chromium logs each refused or dropped call, which tests cause on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

// The sheet library's web-only `findNodeHandle` logs this when a sheet unmounts.
const SHEET_WARNING = "could not find scrollable ref!";

const isExpectedLog = (text) => NETWORK_LOG_PATTERN.test(text) || text === SHEET_WARNING;

function createStorageState(member) {
  const localStorage = member ? [{ name: "sessionToken", value: member.token }] : [];
  return { cookies: [], origins: [{ origin: appUrl, localStorage }] };
}

function collectErrors(page, errorMessages) {
  page.on("pageerror", (error) => errorMessages.push(error.stack));
  page.on("console", (message) => {
    if (["error", "warning"].includes(message.type()) && !isExpectedLog(message.text())) {
      errorMessages.push(message.text());
    }
  });
}

const pagesWithReadySocket = new WeakSet();

function observeSockets(page) {
  page.on("websocket", (socket) =>
    socket.once("framereceived", () => pagesWithReadySocket.add(page)),
  );
}

/** Resolves once the app has received "ready" on /events, after which it misses no event. */
function waitForSocket(page) {
  return expect.poll(() => pagesWithReadySocket.has(page)).toBe(true);
}

const test = baseTest.extend({
  api: ({ request }, provide) => provide(createApiClient(request)),

  /**
   * `openApp(member?, {link?, beforeLoad?})` starts the app on a phone of its own and returns the
   * page. `member` signs it in, `link` is the URL that launches it, `beforeLoad(page)` runs first.
   */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const errorMessages = [];

    await provide(async (member, { link, beforeLoad } = {}) => {
      const context = await browser.newContext({ storageState: createStorageState(member) });
      contexts.push(context);
      await context.addInitScript(configurePreview, apiUrl);
      // A Metro server named by E2E_APP_URL would reload the page whenever a file is saved.
      await context.routeWebSocket(/\/(hot|message)$/, () => {});
      const page = await context.newPage();
      collectErrors(page, errorMessages);
      observeSockets(page);
      await beforeLoad?.(page);
      await page.goto(link ? new URL(link).pathname : "/");
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errorMessages, "uncaught exceptions and console errors or warnings").toEqual([]);
  },
});

module.exports = { expect, test, waitForSocket };
