import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton, waitForRoute } from "../../../dev/Testing/screenActions";

const renderMember = (user, group, member) =>
  renderApp({ user, route: "Member", params: { groupId: group.id, userId: member.id } });

test("shows the member's tier and titles", async () => {
  const { ann, bo, group } = seedGroup();
  bo.tier = "Gold";
  const title = { groupId: group.id, userId: bo.id, title: "Most Generous", value: 80 };
  server.state.titles.push(
    { ...title, weekStart: "2027-01-04" },
    { ...title, weekStart: "2026-12-14" },
  );

  await renderMember(ann, group, bo);

  expect(await screen.findByText("Gold status")).toBeOnTheScreen();
  expect(screen.getByText("2 wins · Latest 4 Jan – 10 Jan")).toBeOnTheScreen();
});

test("lists the thanks given and the thanks received apart", async () => {
  const { ann, bo, priya, group } = seedGroup();
  server.addGift({ group, fromUser: bo, toUser: priya, reason: "Fixed the grinder" });
  server.addGift({ group, fromUser: priya, toUser: bo, reason: "Lent me a charger" });
  await renderMember(ann, group, bo);
  await screen.findByText("Fixed the grinder");
  expect(screen.queryByText("Lent me a charger")).toBeNull();

  fireEvent.press(screen.getByRole("tab", { name: "Thanks received" }));

  await screen.findByText("Lent me a charger");
  expect(screen.queryByText("Fixed the grinder")).toBeNull();
});

test.each([
  ["Give", "gift"],
  ["Request", "request"],
])("%s opens the form with the member, in %s mode", async (buttonName, mode) => {
  const { ann, bo, group } = seedGroup();
  const app = await renderMember(ann, group, bo);

  await pressButton(buttonName);

  await waitForRoute(app, "Give", { toUserId: bo.id, mode });
});

test("the viewer's own page has no Give and no menu", async () => {
  const { ann, group } = seedGroup();

  await renderMember(ann, group, ann);

  await screen.findByText("No thanks given yet");
  expect(screen.queryByRole("button", { name: /^(Give|Request|More options)$/ })).toBeNull();
});

test("a former member cannot be thanked", async () => {
  const { ann, bo, group } = seedGroup();
  server.getMembership(group, bo).state = "left";

  await renderMember(ann, group, bo);

  await screen.findByText("No longer in this group");
  expect(screen.queryByRole("button", { name: "Give" })).toBeNull();
});

test("blocking collapses the member's reasons", async () => {
  const { bo, priya, group } = seedGroup();
  server.addGift({ group, fromUser: bo, toUser: priya, reason: "Being Priya" });
  await renderMember(priya, group, bo);
  await screen.findByText("Being Priya");
  await pressButton("More options");
  await pressButton("Block");
  await screen.findByText("Block Bo Lindqvist?");

  await pressButton("Block");

  await screen.findByText("Blocked");
  expect(screen.queryByText("Being Priya")).toBeNull();
});

test("the blocked list unblocks a person", async () => {
  const { ann, bo } = seedGroup();
  ann.blockedUserIds = [bo.id];
  await renderApp({ user: ann, route: "BlockedMembers" });
  await pressButton("Unblock Bo Lindqvist");
  await screen.findByText("Unblock Bo Lindqvist?");

  await pressButton("Unblock");

  await screen.findByText("You haven’t blocked anyone");
  expect(ann.blockedUserIds).toEqual([]);
});

test("the menu reports the member", async () => {
  const { bo, priya, group } = seedGroup();
  await renderMember(priya, group, bo);
  await pressButton("More options");
  await pressButton("Report");

  await pressButton("Send report");

  await waitFor(() =>
    expect(server.state.reports).toMatchObject([{ targetType: "member", targetId: bo.id }]),
  );
});
