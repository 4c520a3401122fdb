const { openFeed, openSettings, pressDialogButton } = require("../support/actions");
const { captureContent, captureState } = require("../support/capture");
const { expect, test } = require("../support/fixtures");
const { captureFormStates } = require("../support/formStates");
const { getButton, getText } = require("../support/locators");
const { captureQueryStates } = require("../support/queryStates");
const { CAFE_SCENARIO, EXTREME_SCENARIO } = require("../support/scenarios");

const REASONS = [
  "Covered the early shift #teamwork",
  "Restocked the fridge without being asked #kindness",
  "Got the till working again #saved-the-day",
  "Trained the new starter #teamwork",
];

/** Gifts per week, this week first. */
const WEEKLY_GIFT_COUNTS = [8, 9, 6, 7, 3, 5, 4, 2];

const MEMBERS = [
  ...CAFE_SCENARIO.members.map((member) => ({ ...member, statusPoints: 640 })),
  { displayName: "Maya Abbott" },
  { displayName: "Tom Okoro" },
];

const BUSY_SCENARIO = {
  leaderboardOn: true,
  members: MEMBERS,
  gifts: WEEKLY_GIFT_COUNTS.flatMap((giftCount, weekIndex) =>
    Array.from({ length: giftCount }, (_, index) => ({
      fromIndex: (index + 2) % 7,
      toIndex: (index + 3) % 7,
      amount: 80 - index * 8,
      reason: REASONS[(index + weekIndex) % REASONS.length],
      daysAgo: weekIndex * 7,
    })),
  ),
};

const LONG_NAMES_SCENARIO = {
  ...EXTREME_SCENARIO,
  gifts: [0, 7].flatMap((daysAgo) =>
    [1, 2, 3].map((fromIndex) => ({
      ...EXTREME_SCENARIO.gifts[fromIndex - 1],
      fromIndex,
      toIndex: 0,
      amount: 100,
      daysAgo,
    })),
  ),
};

const openTitles = (page) => page.getByRole("button", { name: /titles/ }).click();

async function openScenarioFeed(api, openApp, scenario) {
  const { members } = await api.createScenario(scenario);
  const page = await openApp(members[0]);
  await openFeed(page);
  return page;
}

test("leaderboard and member page", async ({ api, openApp }) => {
  const page = await openScenarioFeed(api, openApp, BUSY_SCENARIO);
  await captureQueryStates(page, {
    name: "leaderboard",
    pathPattern: /\/leaderboard$/,
    openScreen: () => getButton(page, "Leaderboard").click(),
  });
  const firstRank = page.getByRole("button", { name: /^Rank 1,/ });
  await expect(firstRank).toBeVisible();
  await captureContent(page, "leaderboard");

  await captureQueryStates(page, {
    name: "member",
    pathPattern: /\/members\/[\w-]+$/,
    openScreen: () => firstRank.click(),
  });
  await expect(page.getByTestId("gift-card").filter({ visible: true }).first()).toBeVisible();
  await captureContent(page, "member");
});

test("weekly titles and recap", async ({ api, openApp }) => {
  const page = await openScenarioFeed(api, openApp, BUSY_SCENARIO);
  await openTitles(page);
  await expect(page.getByRole("heading", { name: "Most Thankers" })).toBeVisible();
  await captureContent(page, "weekly-titles");
  await captureQueryStates(page, {
    name: "weekly-titles",
    pathPattern: /\/titles$/,
    openScreen: () => getButton(page, "Earlier week").click(),
  });
  await getButton(page, "Back").click();

  await captureQueryStates(page, {
    name: "recap",
    pathPattern: /\/recap$/,
    openScreen: () => getButton(page, "Recap").click(),
  });
  await expect(page.getByText("Thanks per week")).toBeVisible();
  await captureContent(page, "recap");
});

test("weekly titles and member page with extreme content", async ({ api, openApp }) => {
  const page = await openScenarioFeed(api, openApp, LONG_NAMES_SCENARIO);
  await openTitles(page);
  await expect(page.getByRole("heading", { name: "Most Thankers" })).toBeVisible();
  await captureContent(page, "weekly-titles-extreme");

  await page.getByRole("button", { name: /, 100N$/ }).click();
  await expect(getText(page, "Nods given")).toBeVisible();
  await captureContent(page, "member-extreme");
});

test("leaderboard with extreme content", async ({ api, openApp }) => {
  const page = await openScenarioFeed(api, openApp, LONG_NAMES_SCENARIO);
  await getButton(page, "Leaderboard").click();
  await expect(page.getByRole("button", { name: /^Rank 1, Maximiliana/ })).toBeVisible();
  await captureContent(page, "leaderboard-extreme");
});

test("recap of a new group", async ({ api, openApp }) => {
  for (const [name, gifts] of [
    ["recap-first-week", CAFE_SCENARIO.gifts.slice(-1)],
    ["recap-second-week", CAFE_SCENARIO.gifts],
  ]) {
    const page = await openScenarioFeed(api, openApp, { ...CAFE_SCENARIO, gifts });
    await getButton(page, "Recap").click();
    await expect(page.getByText("Thanks per week")).toBeVisible();
    await captureState(page, name);
    await page.close();
  }
});

test("a group with no gifts", async ({ api, openApp }) => {
  const page = await openScenarioFeed(api, openApp, { leaderboardOn: true });
  const screens = [
    ["leaderboard", "Leaderboard", "No thanks yet this week"],
    ["weekly-titles", /titles/, "No titles that week"],
    ["recap", "Recap", "Nothing to recap yet"],
  ];
  for (const [name, buttonName, title] of screens) {
    await page.getByRole("button", { name: buttonName }).click();
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await captureState(page, `${name}-empty`);
    await getButton(page, "Back").click();
  }
});

test("reporting and blocking a member", async ({ api, openApp }) => {
  const { members } = await api.createScenario();
  const page = await openApp(members[1]);
  await openSettings(page);
  await page.getByRole("button", { name: /^Ann Reyes/ }).click();
  await expect(page.getByText("No thanks given yet")).toBeVisible();
  await captureState(page, "member-empty");

  await getButton(page, "More options").click();
  await getButton(page, "Report").click();
  await expect(getButton(page, "Close sheet")).toBeHidden();
  await captureContent(page, "report");
  await captureFormStates(page, {
    name: "report",
    pathPattern: /^\/reports$/,
    submitLabel: "Send report",
  });

  await getButton(page, "Send report").click();
  await expect(getButton(page, "Done")).toBeVisible();
  await captureState(page, "report-sent");
  await getButton(page, "Done").click();

  await getButton(page, "More options").click();
  await getButton(page, "Block").click();
  await pressDialogButton(page, "Block");
  await expect(page.getByText("Blocked", { exact: true })).toBeVisible();

  await page.reload();
  await page.getByRole("tab", { name: "You" }).click();
  await captureQueryStates(page, {
    name: "blocked-members",
    pathPattern: /\/blocks$/,
    openScreen: () => page.getByRole("button", { name: /^Blocked members/ }).click(),
  });
  await expect(getButton(page, "Unblock Ann Reyes")).toBeVisible();
  await captureContent(page, "blocked-members");
  await getButton(page, "Unblock Ann Reyes").click();
  await pressDialogButton(page, "Unblock");
  await expect(page.getByText("You haven’t blocked anyone")).toBeVisible();
  await captureState(page, "blocked-members-empty");
});
