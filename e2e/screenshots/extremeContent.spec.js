const { openFeed, openSettings, openYouTab, pressDialogButton } = require("../support/actions");
const { captureState } = require("../support/capture");
const { expect, test } = require("../support/fixtures");
const { getButton, getHeading, getText } = require("../support/locators");
const { EXTREME_REASON, EXTREME_SCENARIO, EXTREME_VIEWPORT } = require("../support/scenarios");

/** Opens the app at 320 pt as the admin. `otherMember` has a 40-character name. */
async function openExtremeGroup(api, openApp) {
  const { group, members } = await api.createScenario(EXTREME_SCENARIO);
  const [admin, otherMember] = members;
  const page = await openApp(admin);
  await page.setViewportSize(EXTREME_VIEWPORT);
  return { page, group, admin, otherMember };
}

test("recap with extreme content", async ({ api, openApp }) => {
  const { page } = await openExtremeGroup(api, openApp);
  await openFeed(page);
  await getButton(page, "Recap").click();
  await expect(getText(page, "Thanks per week")).toBeVisible();
  await captureState(page, "recap-extreme");
});

test("an admin's screens with extreme content", async ({ api, openApp }) => {
  const { page, group, admin, otherMember } = await openExtremeGroup(api, openApp);
  const { items: gifts } = await api.callAs(admin, `GET /groups/${group.id}/feed`);
  await api.callAs(otherMember, "POST /reports", {
    groupId: group.id,
    targetType: "gift",
    targetId: gifts[0].id,
    comment: EXTREME_REASON,
  });
  await openSettings(page);
  await page.getByRole("button", { name: /^Reports/ }).click();
  await expect(getButton(page, "Hide reason")).toBeVisible();
  await captureState(page, "reports-extreme");
  await getButton(page, "Back").click();

  await getButton(page, "Leave group").click();
  await pressDialogButton(page, "Choose an admin");
  await expect(getHeading(page, "Who takes over?")).toBeVisible();
  await page.getByRole("textbox", { name: "Search members" }).fill("max");
  await captureState(page, "group-new-admin-extreme");
});

test("pay with extreme content", async ({ api, openApp }) => {
  const { page, group, admin, otherMember } = await openExtremeGroup(api, openApp);
  const body = { groupId: group.id, toUserId: admin.id, amount: 100, reason: EXTREME_REASON };
  await api.callAs(otherMember, "POST /requests", body);
  await page.getByRole("tab", { name: /^Requests/ }).click();
  await page.getByRole("button", { name: /^Pay/ }).click();
  await expect(page.getByRole("button", { name: /^Pay 100N to/ })).toBeEnabled();
  await captureState(page, "pay-extreme");
});

test("account screens with extreme content", async ({ api, openApp }) => {
  const { page, group, admin, otherMember } = await openExtremeGroup(api, openApp);
  await api.callAs(admin, `PUT /me/blocks/${otherMember.id}`);
  await openYouTab(page);

  await getButton(page, "Edit profile").click();
  await expect(getButton(page, "Add a photo")).toBeVisible();
  await captureState(page, "edit-profile-extreme");
  await getButton(page, "Back").click();

  await page.getByRole("button", { name: /^Notifications/ }).click();
  await expect(page.getByRole("switch", { name: group.name })).toBeVisible();
  await captureState(page, "notifications-extreme");
  await getButton(page, "Back").click();

  await page.getByRole("button", { name: /^Blocked members/ }).click();
  await expect(getButton(page, `Unblock ${otherMember.displayName}`)).toBeVisible();
  await captureState(page, "blocked-members-extreme");
});
