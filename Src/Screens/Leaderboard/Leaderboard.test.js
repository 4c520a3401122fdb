import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton, waitForRoute } from "../../../dev/Testing/screenActions";

const THIS_WEEK = "2027-01-12T09:00:00Z";
const EARLIER_WEEK = "2026-12-01T09:00:00Z";

const renderLeaderboard = (user, group) =>
  renderApp({ user, route: "Leaderboard", params: { groupId: group.id } });

function addGift(group, fromUser, toUser, amount, createdAt = THIS_WEEK) {
  server.addGift({ group, fromUser, toUser, amount, createdAt });
}

test("totals 50, 30, 30 and 10 show ranks 1, 2, 2 and 4", async () => {
  const { ann, bo, priya, group } = seedGroup({ leaderboardOn: true });
  const tess = server.addUser({ displayName: "Tess Adler" });
  server.addMember(group, tess);
  addGift(group, priya, ann, 50);
  addGift(group, bo, ann, 30);
  addGift(group, tess, ann, 30);
  addGift(group, ann, bo, 10);

  await renderLeaderboard(ann, group);

  await screen.findAllByLabelText(/^Rank 4/);
  const labels = screen.getAllByLabelText(/^Rank /).map(({ props }) => props.accessibilityLabel);
  expect(new Set(labels)).toEqual(
    new Set([
      "Rank 1, Priya Shah, 50N given",
      "Rank 2, Bo Lindqvist, 30N given",
      "Rank 2, Tess Adler, 30N given",
      "Rank 4, Ann Reyes (you), 10N given",
    ]),
  );
});

test("All time counts earlier weeks", async () => {
  const { ann, bo, group } = seedGroup({ leaderboardOn: true });
  addGift(group, bo, ann, 40, EARLIER_WEEK);
  await renderLeaderboard(ann, group);
  await screen.findByText("No thanks yet this week");

  fireEvent.press(screen.getByRole("tab", { name: "All time" }));

  expect(await screen.findByLabelText("Rank 1, Bo Lindqvist, 40N given")).toBeOnTheScreen();
});

test("the viewer's rank is shown when their row is far down the list", async () => {
  const { ann, bo, group } = seedGroup({ leaderboardOn: true });
  for (let amount = 11; amount <= 100; amount += 1) {
    const giver = server.addUser({ displayName: `Giver ${amount}` });
    server.addMember(group, giver);
    addGift(group, giver, bo, amount);
  }
  addGift(group, ann, bo, 5);

  await renderLeaderboard(ann, group);

  expect(await screen.findByLabelText("Rank 91, Ann Reyes (you), 5N given")).toBeOnTheScreen();
});

test("an entry opens that member's page", async () => {
  const { ann, bo, group } = seedGroup({ leaderboardOn: true });
  addGift(group, bo, ann, 40);
  const app = await renderLeaderboard(ann, group);

  await pressButton(/^Rank 1/);

  await waitForRoute(app, "Member", { userId: bo.id });
});

test("the ranks are withdrawn when an admin turns the leaderboard off", async () => {
  const { ann, bo, group } = seedGroup({ leaderboardOn: true });
  const app = await renderLeaderboard(bo, group);
  await app.waitForSocket();

  server.callAs(ann, `POST /groups/${group.id}/leaderboard`, { leaderboardOn: false });

  expect(await screen.findByText("The leaderboard is off")).toBeOnTheScreen();
});

test("a failed load shows the server's reason and Retry", async () => {
  const { ann, group } = seedGroup({ leaderboardOn: true });
  server.refuse("GET /groups/{groupId}/leaderboard", { detail: "Try again soon." });

  await renderLeaderboard(ann, group);

  expect(await screen.findByText("Try again soon.")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("a member who gave nothing has no rank", async () => {
  const { ann, bo, group } = seedGroup({ leaderboardOn: true });
  server.addGift({ group, fromUser: ann, toUser: bo, createdAt: "2027-01-12T09:00:00Z" });

  await renderApp({ user: ann, route: "Leaderboard", params: { groupId: group.id } });

  expect(await screen.findByLabelText("Unranked, Bo Lindqvist, 0N given")).toBeOnTheScreen();
});
