const { expect, test } = require("./support/fixtures");
const { getButton } = require("./support/locators");

/** The panel's button is absent while `navigator.webdriver` is true. */
const clearWebdriverFlag = (page) =>
  page.addInitScript(() => Object.defineProperty(navigator, "webdriver", { value: false }));

test("the dev panel signs in as a listed account", async ({ api, openApp }) => {
  const { members } = await api.createScenario();
  const page = await openApp(members[0], { beforeLoad: clearWebdriverFlag });
  const headers = { "Access-Control-Allow-Origin": "*" };
  await page.route("**/dev/accounts", (route) =>
    route.fulfill({ headers, json: { items: members } }),
  );
  await expect(page.getByRole("heading", { name: "Hello, Ann" })).toBeVisible();
  await getButton(page, "Dev panel").click();

  await getButton(page, "Bo Lindqvist").click();

  await expect(page.getByRole("heading", { name: "Hello, Bo" })).toBeVisible();
});

test("the dev panel's offline setting survives a reload", async ({ openApp }) => {
  const page = await openApp(null, { beforeLoad: clearWebdriverFlag });
  await getButton(page, "Dev panel").click();
  await page.getByRole("checkbox", { name: "Offline" }).click();

  await page.reload();

  await expect(getButton(page, "Needs a connection")).toBeDisabled();
});
