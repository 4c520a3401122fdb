const { expect, test: baseTest } = require("@playwright/test");

const { createApiClient } = require("./apiClient");
const { createContextPool } = require("./contextPool");

// Chromium logs each refused or dropped call, which tests cause on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

// The sheet library's web-only `findNodeHandle` logs this when a sheet unmounts.
const SHEET_WARNING = "could not find scrollable ref!";

const isExpectedLog = (text) => NETWORK_LOG_PATTERN.test(text) || text === SHEET_WARNING;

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

  contextPool: [({ browser }, provide) => provide(createContextPool(browser)), { scope: "worker" }],

  /**
   * `openApp(member?, {link?, beforeLoad?})` starts the app on a phone of its own and returns the
   * page. `member` signs it in, `link` is the URL that launches it, `beforeLoad(page)` runs first.
   */
  openApp: async ({ contextPool, timezoneId }, provide) => {
    const pagePromises = [];
    const errorMessages = [];

    await provide(async (member, { link, beforeLoad } = {}) => {
      const pagePromise = contextPool.openPage({
        index: pagePromises.length,
        timezoneId,
        sessionToken: member?.token,
      });
      pagePromises.push(pagePromise);
      const page = await pagePromise;
      collectErrors(page, errorMessages);
      observeSockets(page);
      await beforeLoad?.(page);
      await page.goto(link ? new URL(link).pathname : "/");
      return page;
    });

    await Promise.all(pagePromises.map(async (pagePromise) => (await pagePromise).close()));
    expect(errorMessages, "uncaught exceptions and console errors or warnings").toEqual([]);
  },
});

module.exports = { expect, test, waitForSocket };
