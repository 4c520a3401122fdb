const { captureContent, captureState } = require("../support/capture");
const { delayCalls, dropCalls, goOffline, goOnline, openLink } = require("../support/device");
const { expect, test } = require("../support/fixtures");
const { captureFormStates } = require("../support/formStates");
const { getButton, getText } = require("../support/locators");
const { createInvite, createOutsider, EXTREME_SCENARIO } = require("../support/scenarios");

const openSheet = (page) => page.getByRole("button", { name: /^Invite to / }).click();

test("invite sheet", async ({ api, openApp }) => {
  const { members } = await api.createScenario();
  const page = await openApp(members[0]);
  await openSheet(page);
  await expect(getButton(page, "Share invite link")).toBeInViewport();
  await captureContent(page, "invite-sheet");

  await page.getByRole("textbox", { name: "Their email" }).fill("sam@");
  await getButton(page, "Copy link").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureState(page, "invite-sheet-invalid");

  await page.getByRole("tab", { name: "Link for everyone" }).click();
  await captureFormStates(page, {
    name: "invite-sheet",
    pathPattern: /^\/invites$/,
    submitLabel: "Show QR code",
  });

  await getButton(page, "Retry").click();
  await expect(page.getByRole("img", { name: /^QR code/ })).toBeVisible();
  await captureContent(page, "invite-sheet-qr-code");
});

test("invite sheet after choosing a group", async ({ api, openApp }) => {
  const { members } = await api.createScenario();
  await api.callAs(members[0], "POST /groups", { name: "Flat 4B", timeZone: "Europe/London" });
  const page = await openApp(members[0]);
  await page.getByRole("tab", { name: "You" }).click();
  await getButton(page, "Invite someone").click();
  const groupRow = getButton(page.getByRole("dialog"), "Flat 4B, 1 member");
  await expect(groupRow).toBeInViewport();
  await captureState(page, "invite-sheet-groups");

  await groupRow.click();
  await page.getByRole("tab", { name: "Link for everyone" }).click();
  await expect(page.getByRole("heading", { name: "Invite to Flat 4B" })).toBeInViewport();
  await captureState(page, "invite-sheet-everyone");
});

test("invite sheet with admin-only invites and a long name", async ({ api, openApp }) => {
  const { group, members } = await api.createScenario({ groupName: EXTREME_SCENARIO.groupName });
  await api.callAs(members[0], `PATCH /groups/${group.id}`, { invitesAdminOnly: true });
  const page = await openApp(members[1]);
  await openSheet(page);
  await expect(page.getByText("Only admins can invite")).toBeInViewport();
  await captureContent(page, "invite-sheet-admin-only");
});

test("pasting and redeeming an invite", async ({ api, openApp }) => {
  const { group, members } = await api.createScenario();
  const invite = await createInvite(api, members[0], group);
  await api.callAs(members[0], `POST /groups/${group.id}/invites/${invite.id}/cancel`);
  const page = await openApp(await createOutsider(api));
  await getButton(page, "I have an invite link").click();
  await captureContent(page, "paste-invite");

  const field = page.getByRole("textbox", { name: "Invite link" });
  await field.fill(invite.url.slice(0, -4));
  await getButton(page, "Join group").click();
  await captureState(page, "paste-invite-invalid");

  const stopDelaying = await delayCalls(page, /\/accept$/);
  await field.fill(invite.url);
  await getButton(page, "Join group").click();
  await captureState(page, "invite-loading");
  await goOffline(page);
  await captureState(page, "invite-offline");
  await stopDelaying();

  const stopDropping = await dropCalls(page, /\/accept$/);
  await goOnline(page);
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureState(page, "invite-error");
  await stopDropping();

  await getButton(page, "Retry").click();
  await expect(getText(page, "Invite no longer valid")).toBeVisible();
  await captureContent(page, "invite-not-valid");
});

test("give links that cannot open Give", async ({ api, openApp }) => {
  const { group, members } = await api.createScenario();
  const [ann, bo] = members;
  const otherScenario = await api.createScenario();
  await api.callAs(bo, `DELETE /groups/${group.id}/members/${bo.id}`);
  const page = await openApp(ann);
  await expect(page.getByTestId("group-card")).toBeVisible();

  const cases = [
    ["own-card", group, ann, "That’s your own card"],
    ["holder-left", group, bo, "They’ve left the group"],
    ["not-in-group", otherScenario.group, otherScenario.members[0], "You’re not in this group"],
  ];
  for (const [name, cardGroup, holder, title] of cases) {
    await openLink(page, `nods://give/${cardGroup.id}/${holder.id}`);
    await expect(page.getByText(title)).toBeVisible();
    await captureState(page, `give-link-${name}`);
  }
});

test("a give link while loading, after a failure and offline", async ({ api, openApp }) => {
  const { group, members } = await api.createScenario();
  const [ann, bo] = members;
  const page = await openApp(ann);
  await expect(page.getByTestId("group-card")).toBeVisible();

  await dropCalls(page, /\/members$/);
  await openLink(page, `nods://give/${group.id}/${bo.id}`);
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureState(page, "give-link-error");

  await delayCalls(page, /\/members$/);
  await getButton(page, "Retry").click();
  await expect(page.getByText("Reading the card")).toBeVisible();
  await captureState(page, "give-link-loading");

  await goOffline(page);
  await captureState(page, "give-link-offline");
});
