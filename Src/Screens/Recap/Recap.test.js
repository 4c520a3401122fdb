import { screen } from "@testing-library/react-native";

import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton, waitForRoute } from "../../../dev/Testing/screenActions";

const THIS_WEEK = "2027-01-12T09:00:00Z";

async function renderRecap(groupFields) {
  const { ann, bo, priya, group } = seedGroup(groupFields);
  const gift = { group, fromUser: ann, toUser: bo, reason: "Stayed late #teamwork" };
  server.addGift({ ...gift, createdAt: "2027-01-05T09:00:00Z" });
  server.addGift({ ...gift, createdAt: THIS_WEEK });
  server.addGift({ ...gift, createdAt: THIS_WEEK });
  const app = await renderApp({ user: ann, route: "Recap", params: { groupId: group.id } });
  return { app, priya, group };
}

test("shows thanks per week and the share of members who gave", async () => {
  await renderRecap();

  expect(await screen.findByLabelText("This week: 2 gifts")).toBeOnTheScreen();
  expect(screen.getByLabelText("Week of 4 January: 1 gift")).toBeOnTheScreen();
  expect(screen.getByText("33%")).toBeOnTheScreen();
});

test("omits the weeks before the group existed", async () => {
  await renderRecap({ firstWeekStart: "2027-01-04" });

  await screen.findByText("3 in 2 weeks");

  expect(screen.queryByLabelText(/^Week of 28 December/)).not.toBeOnTheScreen();
});

test("a group's first week has a count and no chart", async () => {
  await renderRecap({ firstWeekStart: "2027-01-11" });

  await screen.findByText(/^The chart starts on Monday/);

  expect(screen.queryByLabelText(/^This week:/)).not.toBeOnTheScreen();
});

test("a suggested person who shares a full name shows when they joined", async () => {
  const { ann, bo, priya, group } = seedGroup();
  server.addGift({ group, fromUser: ann, toUser: bo, createdAt: THIS_WEEK });
  bo.displayName = priya.displayName;
  server.getMembership(group, priya).joinedAt = new Date(2026, 2, 4).toISOString();

  await renderApp({ user: ann, route: "Recap", params: { groupId: group.id } });

  expect(await screen.findByText("Joined 4 Mar 2026")).toBeOnTheScreen();
});

test("a top tag opens the feed filtered by it", async () => {
  const { app } = await renderRecap();

  await pressButton("#teamwork, 3 gifts");

  await waitForRoute(app, "GroupFeed", { searchText: "#teamwork" });
});

test("a person not thanked lately is one tap from Give", async () => {
  const { app, priya } = await renderRecap();

  await pressButton("Give to Priya Shah");

  await waitForRoute(app, "Give", { toUserId: priya.id });
});

test("a group with no gifts gets an empty state", async () => {
  const { ann, group } = seedGroup();

  await renderApp({ user: ann, route: "Recap", params: { groupId: group.id } });

  expect(await screen.findByText("Nothing to recap yet")).toBeOnTheScreen();
});
