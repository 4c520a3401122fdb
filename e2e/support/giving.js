const { expect } = require("@playwright/test");

const getButton = (page, name) => page.getByRole("button", { name, exact: true });

async function openFeed(page) {
  await page
    .getByTestId("group-card")
    .getByRole("button", { name: /members?$/ })
    .first()
    .click();
  await expect(getButton(page, "Group settings")).toBeVisible();
}

/** Opens Give from the first card of the Groups tab. */
function openGive(page) {
  return page
    .getByRole("button", { name: /^Give in / })
    .first()
    .click();
}

async function fillGift(
  page,
  { recipientNames = ["Bo Lindqvist"], amount, reason = "Covered my shift" },
) {
  for (const name of recipientNames) {
    await page.getByRole("checkbox", { name }).click();
  }
  await page.getByRole("textbox", { name: "Amount" }).fill(String(amount));
  await page.getByRole("textbox", { name: "What for?" }).fill(reason);
}

function scrollFeed(page, top) {
  return page.getByTestId("feed-list").evaluate((list, offset) => {
    const scrollElement = [list, ...list.querySelectorAll("div")].find(
      (element) => getComputedStyle(element).overflowY === "auto",
    );
    scrollElement.scrollTop = offset;
  }, top);
}

module.exports = { fillGift, getButton, openFeed, openGive, scrollFeed };
