const { expect } = require("@playwright/test");

const { getButton, openFeed } = require("./giving");

/** Finds text on the current screen: covered screens stay in the document, hidden. */
const getText = (page, text) => page.getByText(text).filter({ visible: true });

async function openSettings(page) {
  await openFeed(page);
  await getButton(page, "Group settings").click();
  await expect(page.getByRole("heading", { name: "Group settings" })).toBeVisible();
}

const pressDialogButton = (page, name) => getButton(page.getByRole("alertdialog"), name).click();

const createInvite = (api, inviter, group, fields) =>
  api.callAs(inviter, "POST /invites", { groupId: group.id, ...fields });

/** Creates a signed-in user who is in another group only. */
async function createOutsider(api) {
  const scenario = { groupName: "Flat 4B", members: [{ displayName: "Sam Okafor" }] };
  return (await api.createScenario(scenario)).members[0];
}

module.exports = { createInvite, createOutsider, getText, openSettings, pressDialogButton };
