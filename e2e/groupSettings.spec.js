const { openFeed, openSettings, pressDialogButton } = require("./support/actions");
const { expect, test } = require("./support/fixtures");
const { getButton, getText } = require("./support/locators");

async function openBothApps(api, openApp, scenario) {
  const { group, members } = await api.createScenario(scenario);
  const [annPage, boPage] = await Promise.all(members.map((member) => openApp(member)));
  return { group, members, annPage, boPage };
}

test("Acceptance check 9: the Leaderboard entry appears for all once an admin turns it on", async ({
  api,
  openApp,
}) => {
  const gifts = [{ fromIndex: 1, toIndex: 0, amount: 15, reason: "Covered my shift" }];
  const { annPage, boPage } = await openBothApps(api, openApp, { gifts });
  await openFeed(boPage);
  await expect(getButton(boPage, "Leaderboard")).toBeHidden();
  await openSettings(annPage);

  await annPage.getByRole("switch", { name: "Leaderboard" }).click();

  await getButton(boPage, "Leaderboard").click();
  await expect(getButton(boPage, "Rank 1, Bo Lindqvist (you), 15N given")).toBeVisible();
  await getButton(annPage, "Back").click();
  await expect(getButton(annPage, "Leaderboard")).toBeVisible();
});

test("Acceptance check 10: a deleted group disappears from every member's Groups tab", async ({
  api,
  openApp,
}) => {
  const { annPage, boPage } = await openBothApps(api, openApp);
  await expect(boPage.getByTestId("group-card")).toBeVisible();
  await openSettings(annPage);
  await getButton(annPage, "Delete group").click();
  await expect(getButton(annPage, "Delete for everyone")).toBeDisabled();

  await annPage.getByRole("textbox").pressSequentially("Harbour Café");
  await pressDialogButton(annPage, "Delete for everyone");

  for (const page of [annPage, boPage]) {
    await expect(getButton(page, "Create group")).toBeVisible();
    await expect(page.getByTestId("group-card")).toHaveCount(0);
  }
});

test("a rename reaches another member with no refresh", async ({ api, openApp }) => {
  const { annPage, boPage } = await openBothApps(api, openApp);
  await openSettings(annPage);
  await getButton(annPage, "Name, Harbour Café").click();
  await annPage.getByRole("textbox", { name: "Group name" }).fill("Quay Café");

  await getButton(annPage, "Save name").click();

  await expect(boPage.getByTestId("group-card")).toContainText("Quay Café");
});

test("the last admin hands over and leaves, and the successor gets the controls", async ({
  api,
  openApp,
}) => {
  const { annPage, boPage } = await openBothApps(api, openApp);
  await openSettings(boPage);
  await openSettings(annPage);
  await expect(getButton(annPage, "Bo Lindqvist")).toBeVisible();
  await getButton(annPage, "Leave group").click();
  await pressDialogButton(annPage, "Choose an admin");
  await expect(annPage.getByRole("heading", { name: "Who takes over?" })).toBeVisible();
  await getButton(annPage, "Bo Lindqvist").click();

  await pressDialogButton(annPage, "Make admin and leave");

  await expect(getButton(annPage, "Create group")).toBeVisible();
  await expect(getButton(boPage, "Delete group")).toBeVisible();
});

test("a reported gift reaches the admin, who hides its reason for everyone", async ({
  api,
  openApp,
}) => {
  const gifts = [{ fromIndex: 0, toIndex: 1, amount: 1, reason: "Finally on time" }];
  const { annPage, boPage } = await openBothApps(api, openApp, { gifts });
  await openSettings(annPage);
  await openFeed(boPage);
  await boPage.getByRole("button", { name: / thanked / }).click();
  await getButton(boPage, "Report this gift").click();
  await getButton(boPage, "Send report").click();
  await getButton(boPage, "Done").click();

  await getButton(annPage, "Reports, 1 to review").click();
  await getButton(annPage, "Hide reason").click();
  await pressDialogButton(annPage, "Hide for everyone");

  await expect(getText(boPage, /Hidden by an admin/)).toBeVisible();
});

test("the export's URL and headers download the group's gifts as CSV", async ({
  api,
  openApp,
  request,
}) => {
  const gifts = [{ fromIndex: 0, toIndex: 1, amount: 5, reason: "Crème brûlée 🎉" }];
  const { members } = await api.createScenario({ gifts });
  const page = await openApp(members[1]);
  await openSettings(page);

  await page.getByRole("button", { name: /^Export the feed/ }).click();

  const download = await page.waitForFunction(() => window.nodsAdapters.sharing.sharedDownloads[0]);
  const { url, headers } = await download.jsonValue();
  expect(await (await request.get(url, { headers })).text()).toContain("Crème brûlée 🎉");
});
