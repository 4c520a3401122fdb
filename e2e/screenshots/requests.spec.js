const { captureContent, captureState } = require("../support/capture");
const { delayCalls, dropCalls, goOffline } = require("../support/device");
const { expect, test } = require("../support/fixtures");

const MEMBER_NAMES = ["Ann Reyes", "Bo Lindqvist", "Tess Adeyemi", "Jun Kato", "Marco Ortiz"];

async function createGroup(api, groupName, displayNames) {
  const { group, members } = await api.createScenario({
    groupName,
    members: displayNames.map((displayName) => ({ displayName, givingBalance: 140 })),
  });
  const ask = (asker, payer, amount, reason) =>
    api.callAs(asker, "POST /requests", { groupId: group.id, toUserId: payer.id, amount, reason });
  return { ask, members };
}

async function createInbox(api) {
  const { ask, members } = await createGroup(api, "Harbour Café", MEMBER_NAMES);
  const [ann, bo, tess, jun, marco] = members;
  const declined = await ask(marco, ann, 50, "Being Marco");
  await api.callAs(ann, `POST /requests/${declined.id}/decline`);
  const paid = await ask(jun, ann, 5, "Lent you a charger");
  await api.callAs(ann, `POST /requests/${paid.id}/pay`, {});
  await ask(tess, ann, 20, "Waited in for your parcel");
  await ask(bo, ann, 10, "Descaled the coffee machine, again");
  const cancelled = await ask(ann, bo, 5, "Watered the plants");
  await api.callAs(ann, `POST /requests/${cancelled.id}/cancel`);
  await ask(ann, marco, 15, "Took your Saturday opening");
  return ann;
}

async function openRequests(openApp, member, options) {
  const page = await openApp(member, options);
  await page.getByRole("tab", { name: /^Requests/ }).click();
  return page;
}

test("Requests: incoming, details and offline", async ({ api, openApp }) => {
  const page = await openRequests(openApp, await createInbox(api));
  await expect(page.getByText("2 waiting for you")).toBeVisible();
  await captureContent(page, "requests-incoming");

  await page.getByRole("button", { name: /^Bo asks for 10N/ }).click();
  await expect(page.getByRole("dialog", { name: "Request from Bo" })).toBeVisible();
  await captureContent(page, "requests-details");
  await page.getByRole("button", { name: "Close sheet" }).click();

  await page.getByRole("button", { name: /^Jun, 5N, Paid/ }).click();
  await expect(page.getByRole("button", { name: "See the thanks" })).toBeVisible();
  await captureState(page, "requests-details-paid");
  await page.getByRole("button", { name: "Close sheet" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await goOffline(page);
  await captureState(page, "requests-offline");
});

test("Requests: outgoing and the cancel dialog", async ({ api, openApp }) => {
  const page = await openRequests(openApp, await createInbox(api));
  await page.getByRole("tab", { name: "Outgoing" }).click();
  const cancelButton = page.getByRole("button", { name: /^Cancel request to Marco/ });
  await expect(cancelButton).toBeVisible();
  await captureContent(page, "requests-outgoing");

  await cancelButton.click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await captureState(page, "requests-cancel");
});

test("Requests: extreme content", async ({ api, openApp }) => {
  const { ask, members } = await createGroup(api, "The Extraordinarily Long Neighbourhood 🌻", [
    "Ann Reyes",
    "Wolfeschlegelsteinhausenbergerdorff-Hale",
    "عبد الرحمن بن محمد الهاشمي",
  ]);
  const [ann, ...askers] = members;
  for (const asker of askers) {
    const declined = await ask(asker, ann, 100, "Carried the piano up all five floors 🎹");
    await api.callAs(ann, `POST /requests/${declined.id}/decline`);
  }
  await ask(askers[0], ann, 100, "Carried the piano up five floors 🎹 ".repeat(3));
  await ask(askers[1], ann, 100, "شكرا على المساعدة في نقل الأثاث");
  const page = await openRequests(openApp, ann);

  await expect(page.getByText("2 waiting for you")).toBeVisible();
  await captureContent(page, "requests-extreme");
});

test("Requests: empty", async ({ api, openApp }) => {
  const { members } = await api.createScenario();
  const page = await openRequests(openApp, members[0]);

  await expect(page.getByText("Nothing waiting for you")).toBeVisible();
  await captureState(page, "requests-empty");
});

for (const [state, interceptCalls, expectedLabel] of [
  ["loading", delayCalls, "Loading"],
  ["error", dropCalls, "Retry"],
]) {
  test(`Requests: ${state}`, async ({ api, openApp }) => {
    const { members } = await api.createScenario();
    const beforeLoad = (page) => interceptCalls(page, /^\/requests$/);
    const page = await openRequests(openApp, members[0], { beforeLoad });

    await expect(page.getByLabel(expectedLabel)).toBeVisible();
    await captureState(page, `requests-${state}`);
  });
}
