const { goOffline, goOnline } = require("./support/device");
const { expect, test, waitForSocket } = require("./support/fixtures");

const OLD_REASON = "Fixed the grinder";
const NEW_REASON = "Stayed late to close";

/** Opens Bo's feed in a group that Ann administers. */
async function openFeed({ api, openApp }, boFields) {
  const { group, members } = await api.createScenario({
    members: [{ displayName: "Ann Reyes" }, { displayName: "Bo Lindqvist", ...boFields }],
  });
  const [ann, bo] = members;
  const sendGift = (giver, recipient, reason) =>
    api.callAs(giver, "POST /gifts", {
      groupId: group.id,
      toUserId: recipient.id,
      amount: 7,
      reason,
    });
  const { gift } = await sendGift(ann, bo, OLD_REASON);
  const page = await openApp(bo);
  await page.getByRole("button", { name: /^Harbour Café/ }).click();
  await expect(page.getByText(gift.ref)).toBeVisible();
  await waitForSocket(page);
  return { ann, bo, gift, group, page, giveToBo: () => sendGift(ann, bo, NEW_REASON) };
}

test("a gift and the new balance appear with no refresh", async ({ api, openApp }) => {
  const { giveToBo, page } = await openFeed({ api, openApp });

  const { gift } = await giveToBo();

  await expect(page.getByText(gift.ref)).toBeVisible();
  await expect(page.getByText("14N").filter({ visible: true })).toBeVisible();
});

test("another member's reaction appears with no refresh", async ({ api, openApp }) => {
  const { ann, gift, page } = await openFeed({ api, openApp });

  await api.callAs(ann, `POST /gifts/${gift.id}/reactions`, { emoji: "🎉", hasReacted: true });

  await expect(page.getByText("🎉")).toBeVisible();
});

test("a gift made while offline appears on reconnecting", async ({ api, openApp }) => {
  const { giveToBo, page } = await openFeed({ api, openApp });
  await goOffline(page);
  const { gift } = await giveToBo();

  await goOnline(page);

  await expect(page.getByText(gift.ref)).toBeVisible();
});

test("a removed member returns to Groups with a message", async ({ api, openApp }) => {
  const { ann, bo, group, page } = await openFeed({ api, openApp });

  await api.callAs(ann, `DELETE /groups/${group.id}/members/${bo.id}`);

  await expect(page.getByText(/You(’re no longer in| were removed from) Harbour/)).toBeVisible();
  await expect(page.getByRole("button", { name: "Create group" }).first()).toBeVisible();
});

test("signing out everywhere signs an open app out", async ({ api, openApp }) => {
  const { bo, page } = await openFeed({ api, openApp });

  await api.callAs(bo, "POST /auth/sign-out-everywhere");

  await expect(page.getByRole("textbox", { name: /email/i })).toBeVisible();
});

test("a tier reached by receiving is celebrated once", async ({ api, openApp }) => {
  const { bo, giveToBo, page } = await openFeed({ api, openApp }, { statusPoints: 98 });

  await giveToBo();
  await expect(page.getByRole("heading", { name: "You reached Silver" })).toBeVisible();
  await page.getByRole("button", { name: "Continue" }).click();

  await expect.poll(async () => (await api.callAs(bo, "GET /me")).celebratedTier).toBe("Silver");
  const secondPage = await openApp(bo);
  await secondPage.getByRole("button", { name: /^Harbour Café/ }).click();
  await expect(secondPage.getByRole("dialog")).toBeHidden();
});
