const { openFeed, openGive, openSettings, pressDialogButton } = require("../support/actions");
const { captureContent, captureState } = require("../support/capture");
const { dropCalls, goOffline } = require("../support/device");
const { expect, test } = require("../support/fixtures");
const { getButton, getHeading, getText } = require("../support/locators");
const { captureQueryStates } = require("../support/queryStates");
const { CAFE_SCENARIO, createInvite, EXTREME_SCENARIO } = require("../support/scenarios");

async function createScenarioWithInvites(api, scenario, email) {
  const { group, members } = await api.createScenario(scenario);
  await createInvite(api, members[0], group, { reusable: true });
  await createInvite(api, members[0], group, { email });
  return { group, members };
}

test("an admin's settings", async ({ api, openApp }) => {
  const { members } = await createScenarioWithInvites(api, CAFE_SCENARIO, "sam@example.com");
  const page = await openApp(members[0]);
  await openFeed(page);
  await captureQueryStates(page, {
    name: "group-settings",
    pathPattern: /\/(members|invites)$/,
    openScreen: () => getButton(page, "Group settings").click(),
  });
  await expect(page.getByText("sam@example.com")).toBeVisible();
  await captureContent(page, "group-settings");

  await getButton(page, "Name, Harbour Café").click();
  await expect(getButton(page, "Save name")).toBeInViewport();
  await captureState(page, "group-rename");
  await getButton(page, "Close sheet").click();

  await getButton(page, "Time zone, London").click();
  await expect(getText(page, "Current")).toBeVisible();
  await captureContent(page, "group-time-zone");
  await getButton(page, "Back").click();

  await getButton(page, "Delete group").scrollIntoViewIfNeeded();
  await captureState(page, "group-settings-bottom");
  await getButton(page, "Delete group").click();
  await captureContent(page, "group-delete");
  await pressDialogButton(page, "Cancel");

  await getButton(page, "Leave group").click();
  await captureState(page, "group-leave-last-admin");
  await pressDialogButton(page, "Choose an admin");
  await expect(getHeading(page, "Who takes over?")).toBeVisible();
  await captureContent(page, "group-new-admin");
});

test("a member's settings", async ({ api, openApp }) => {
  const { members } = await createScenarioWithInvites(api, CAFE_SCENARIO, "sam@example.com");
  const page = await openApp(members[1]);
  await openSettings(page);
  await expect(page.getByText("Link for everyone")).toBeVisible();
  await captureState(page, "group-settings-member");
});

test("settings and members with extreme content", async ({ api, openApp }) => {
  const email = "maximiliana.featherstonehaugh@northumberland-orchestra.example.com";
  const { members } = await createScenarioWithInvites(api, EXTREME_SCENARIO, email);
  const page = await openApp(members[0]);
  await openSettings(page);
  await expect(page.getByRole("button", { name: /^See all/ })).toBeVisible();
  await page.getByText(email).evaluate((element) => element.scrollIntoView({ block: "center" }));
  await captureContent(page, "group-settings-extreme");

  await page.getByRole("button", { name: /^See all/ }).click();
  await expect(getHeading(page, /^Members/)).toBeVisible();
  await captureContent(page, "members");

  await page.getByRole("textbox", { name: "Search members" }).fill("feather");
  await getButton(page, `Manage ${members[1].displayName}`).click();
  await expect(getButton(page, "Remove from group")).toBeInViewport();
  await captureState(page, "member-actions");
  await getButton(page, "Remove from group").click();
  await expect(getButton(page, "Close sheet")).toBeHidden();
  await captureContent(page, "member-remove");
});

test("members after a failure and offline", async ({ api, openApp }) => {
  const { members } = await api.createScenario(CAFE_SCENARIO);
  const page = await openApp(members[0]);
  await openSettings(page);
  const seeAllButton = page.getByRole("button", { name: /^See all/ });
  await seeAllButton.waitFor();

  // The list opens with the settings' copy, so it has no skeleton and keeps its rows.
  await dropCalls(page, /\/members$/);
  await seeAllButton.click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureState(page, "members-error");

  await goOffline(page);
  await captureState(page, "members-offline");
});

test("members who share a full name", async ({ api, openApp }) => {
  const { group, members } = await api.createScenario(CAFE_SCENARIO);
  const [newMember] = (await api.createScenario({ members: [{ displayName: "Bo Lindqvist" }] }))
    .members;
  const invite = await createInvite(api, members[0], group);
  await api.callAs(newMember, `POST /invites/${invite.token}/accept`);
  const page = await openApp(members[0]);
  await openGive(page);
  await page
    .getByRole("checkbox", { name: /^Bo Lindqvist, Joined/ })
    .first()
    .click();
  await captureContent(page, "give-duplicate-names");
  await getButton(page, "Close").click();

  await openSettings(page);
  await page.getByRole("button", { name: /^See all/ }).click();
  await expect(getText(page, /^Joined/)).toHaveCount(2);
  await captureState(page, "members-duplicate-names");
});

test("reports", async ({ api, openApp }) => {
  const { group, members } = await api.createScenario(CAFE_SCENARIO);
  const [ann, bo, priya, marco] = members;
  const page = await openApp(ann);

  await openFeed(page);
  await captureQueryStates(page, {
    name: "reports",
    pathPattern: /\/reports$/,
    async openScreen() {
      await getButton(page, "Group settings").click();
      await page.getByRole("button", { name: /^Reports/ }).click();
    },
  });
  await expect(page.getByText("Nothing to review")).toBeVisible();
  await captureState(page, "reports-empty");

  const { items: gifts } = await api.callAs(bo, `GET /groups/${group.id}/feed`);
  const sendReport = (reporter, targetType, { id }, comment) =>
    api.callAs(reporter, "POST /reports", { groupId: group.id, targetType, targetId: id, comment });
  const { id: reportId } = await sendReport(priya, "member", bo);
  await api.callAs(ann, `POST /groups/${group.id}/reports/${reportId}/resolve`, {
    action: "dismiss",
  });
  await sendReport(bo, "member", marco, "Keeps sending requests after I asked him to stop.");
  await sendReport(bo, "gift", gifts[0], "I’d rather the swap wasn’t public.");
  await expect(getButton(page, "Hide reason")).toBeVisible();
  await captureContent(page, "reports");

  const removeButtons = await getButton(page, "Remove from group").all();
  const boxes = await Promise.all(
    removeButtons.map((button) => button.locator("div").last().boundingBox()),
  );
  expect(boxes[1].height, "label height on the member report").toBe(boxes[0].height);
});
