const { openFeed } = require("./support/actions");
const { expect, test } = require("./support/fixtures");
const { CAFE_SCENARIO } = require("./support/scenarios");

test.use({ timezoneId: "Etc/GMT+8" });

test("a phone at UTC−8 shows weekStart as the same calendar day", async ({ api, openApp }) => {
  const {
    group,
    members: [ann],
  } = await api.createScenario(CAFE_SCENARIO);
  const { weekStart } = await api.callAs(ann, `GET /groups/${group.id}/titles`);
  const expectedDay = Number(weekStart.split("-")[2]);
  const page = await openApp(ann);
  expect(await page.evaluate(() => new Date().getTimezoneOffset())).toBe(8 * 60);

  await openFeed(page);
  await page.getByRole("button", { name: /^Last week’s titles/ }).click();

  await expect(page.getByText(new RegExp(`^${expectedDay} \\w{3} – `))).toBeVisible();
});
