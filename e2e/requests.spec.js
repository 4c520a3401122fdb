const { expect, test, waitForSocket } = require("./support/fixtures");

const REASON = "Descaled the coffee machine";

async function openRequests(openApp, member) {
  const page = await openApp(member);
  await page.getByRole("tab", { name: /^Requests/ }).click();
  await waitForSocket(page);
  return page;
}

/** Ann has asked Bo for 10N. */
async function createRequestScenario(api) {
  const { group, members } = await api.createScenario();
  const [ann, bo] = members;
  const body = { groupId: group.id, toUserId: bo.id, amount: 10, reason: REASON };
  return { ann, bo, request: await api.callAs(ann, "POST /requests", body) };
}

test("Acceptance check 6: a declined request changes state and notifies its asker", async ({
  api,
  openApp,
}) => {
  const { members } = await api.createScenario();
  const [ann, bo] = members;
  const annPage = await openRequests(openApp, ann);
  const boPage = await openRequests(openApp, bo);

  await annPage.getByRole("button", { name: "New request" }).click();
  await annPage.getByRole("checkbox", { name: "Bo Lindqvist" }).click();
  await annPage.getByLabel("Amount", { exact: true }).fill("10");
  await annPage.getByLabel("What for?").fill(REASON);
  await annPage.getByRole("button", { name: "Request 10N from Bo" }).click();
  await boPage.getByRole("button", { name: "Decline Ann’s request for 10N" }).click();

  await expect(annPage.getByText("Bo Lindqvist declined your request for 10N")).toBeVisible();
  await expect(boPage.getByRole("button", { name: /^Ann, 10N, Declined/ })).toBeVisible();
  const { items } = await api.callAs(ann, "GET /requests?direction=outgoing");
  expect(items).toMatchObject([{ state: "declined", amount: 10, reason: REASON }]);
});

test("paying a request marks it as paid on the asker's phone", async ({ api, openApp }) => {
  const { ann, bo } = await createRequestScenario(api);
  const annPage = await openRequests(openApp, ann);
  await annPage.getByRole("tab", { name: "Outgoing" }).click();
  const boPage = await openRequests(openApp, bo);

  await boPage.getByRole("button", { name: "Pay Ann’s request for 10N" }).click();
  await boPage.getByRole("button", { name: "Pay 10N to Ann" }).click();

  await expect(annPage.getByRole("button", { name: /^Bo, 10N, Paid/ })).toBeVisible();
});

test("cancelling a request clears the payer's tab badge", async ({ api, openApp }) => {
  const { ann, bo } = await createRequestScenario(api);
  const boPage = await openApp(bo);
  await expect(boPage.getByRole("tab", { name: "Requests, 1 waiting" })).toBeVisible();
  const annPage = await openRequests(openApp, ann);

  await annPage.getByRole("tab", { name: "Outgoing" }).click();
  await annPage.getByRole("button", { name: "Cancel request to Bo for 10N" }).click();
  await annPage.getByRole("button", { name: "Cancel request", exact: true }).click();

  await expect(boPage.getByRole("tab", { name: "Requests", exact: true })).toBeVisible();
});
