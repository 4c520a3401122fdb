const { fillGift, openSettings, pressDialogButton, signInWithEmail } = require("./support/actions");
const { openLink } = require("./support/device");
const { expect, test } = require("./support/fixtures");
const { getButton, getText } = require("./support/locators");
const { createInvite, createOutsider } = require("./support/scenarios");

const getFeedHeading = (page) => page.getByRole("heading", { name: "Harbour Café", exact: true });

async function createGroupWithInvite(api, inviteFields) {
  const { group, members } = await api.createScenario();
  const [ann] = members;
  return { ann, group, invite: await createInvite(api, ann, group, inviteFields) };
}

test("two new users sign in, share a group and both see a gift of 15N", async ({
  api,
  openApp,
}) => {
  const annPage = await openApp();
  await signInWithEmail(annPage, api, api.createEmail(), "Ann Reyes");
  await getButton(annPage, "Create group").click();
  await annPage.getByRole("textbox", { name: "Group name" }).fill("Harbour Café");
  await getButton(annPage, "Create group").click();
  await annPage.getByRole("button", { name: /^Invite/ }).click();
  await getButton(annPage, "Copy link").click();
  await expect(annPage.getByText("Invite link copied")).toBeVisible();
  const link = await annPage.evaluate(() => navigator.clipboard.readText());

  const boPage = await openApp(undefined, { link });
  await signInWithEmail(boPage, api, api.createEmail(), "Bo Lindqvist");
  await expect(getFeedHeading(boPage)).toBeVisible();

  await getButton(annPage, "Give").click();
  await fillGift(annPage, { amount: 15 });
  await getButton(annPage, "Give 15N to Bo").click();
  const reference = await getText(annPage, /^G-[0-9A-Z]{8}$/).textContent();
  await getButton(annPage, "Back to the feed").click();

  for (const page of [annPage, boPage]) {
    await expect(page.getByTestId("gift-card")).toContainText("Covered my shift");
    await expect(page.getByTestId("gift-card")).toContainText(reference);
  }
  await expect(annPage.getByRole("group", { name: /^To give 5N/ })).toBeVisible();
  await expect(boPage.getByRole("group", { name: /^To give 20N/ })).toBeVisible();
  await expect(boPage.getByRole("group", { name: /^Received 15N/ })).toBeVisible();
});

test("Acceptance check 7: a link opened while signed out joins its group after sign-in", async ({
  api,
  openApp,
}) => {
  const { invite } = await createGroupWithInvite(api);
  const page = await openApp(undefined, { link: invite.url });
  await expect(page.getByText("Harbour Café")).toBeVisible();

  await signInWithEmail(page, api, api.createEmail(), "Sam Okafor");

  await expect(getFeedHeading(page)).toBeVisible();
  await expect(getText(page, "3 members")).toBeVisible();
  expect((await api.call(`GET /invites/${invite.token}`)).state).toBe("accepted");
});

test("Acceptance check 8: a cancelled invite's link is no longer valid", async ({
  api,
  openApp,
}) => {
  const { ann, invite } = await createGroupWithInvite(api, { email: "sam@example.com" });
  const annPage = await openApp(ann);
  const samPage = await openApp(await createOutsider(api));
  await openSettings(annPage);
  await getButton(annPage, "Cancel invite: sam@example.com").click();
  await pressDialogButton(annPage, "Cancel invite");
  await expect(annPage.getByText("No one is waiting to join")).toBeVisible();

  await openLink(samPage, invite.url);

  await expect(samPage.getByRole("heading", { name: "Invite no longer valid" })).toBeVisible();
});

test("a pending link survives a restart during sign-in", async ({ api, openApp }) => {
  const { invite } = await createGroupWithInvite(api);
  const page = await openApp(undefined, { link: invite.url });
  await expect(page.getByText("Harbour Café")).toBeVisible();

  await page.goto("/");
  await signInWithEmail(page, api, api.createEmail(), "Sam Okafor");

  await expect(getFeedHeading(page)).toBeVisible();
});

test("a pasted message joins the group, and the inviter sees the join", async ({
  api,
  openApp,
}) => {
  const { ann, invite } = await createGroupWithInvite(api, { reusable: true });
  const annPage = await openApp(ann);
  await openSettings(annPage);
  const samPage = await openApp(await createOutsider(api));
  await getButton(samPage, "I have an invite link").click();
  await samPage.getByRole("textbox", { name: "Invite link" }).fill(`Join us: ${invite.url}.`);

  await getButton(samPage, "Join group").click();

  await expect(getFeedHeading(samPage)).toBeVisible();
  await expect(annPage.getByText("1 joined · 14 days left")).toBeVisible();
});

test("a removed member is told why an earlier link no longer admits them", async ({
  api,
  openApp,
}) => {
  const { group, members } = await api.createScenario();
  const [ann, bo] = members;
  const invite = await createInvite(api, ann, group, { reusable: true });
  await api.callAs(ann, `DELETE /groups/${group.id}/members/${bo.id}`);

  const page = await openApp(bo, { link: invite.url });

  await expect(page.getByText(/You were removed from this group/)).toBeVisible();
});
