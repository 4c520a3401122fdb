import { screen } from "@testing-library/react-native";

import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton } from "../../../dev/Testing/screenActions";

function addTitle(group, user, fields) {
  const defaults = { title: "Most Generous", weekStart: "2027-01-04", value: 120 };
  server.state.titles.push({ groupId: group.id, userId: user.id, ...defaults, ...fields });
}

const renderTitles = (user, group) =>
  renderApp({ user, route: "WeeklyTitles", params: { groupId: group.id } });

test("last week's winners show with the leaderboard off", async () => {
  const { ann, bo, priya, group } = seedGroup();
  addTitle(group, priya);
  addTitle(group, bo, { title: "Most Thankers", value: 9 });

  await renderTitles(ann, group);

  expect(await screen.findByLabelText("Priya Shah, 120N")).toBeOnTheScreen();
  expect(screen.getByLabelText("Bo Lindqvist, 9 people")).toBeOnTheScreen();
  expect(screen.getByText("4 Jan – 10 Jan")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Later week" })).toBeDisabled();
});

test("an earlier week is reachable from a week with no titles", async () => {
  const { ann, bo, group } = seedGroup();
  addTitle(group, bo, { weekStart: "2026-12-21" });
  await renderTitles(ann, group);
  await screen.findByText("No titles that week");

  await pressButton("Earlier week");

  expect(await screen.findByLabelText("Bo Lindqvist, 120N")).toBeOnTheScreen();
  expect(screen.getByText("Week of 21 December")).toBeOnTheScreen();
});

test("a week that fails to load leads back to last week", async () => {
  const { ann, bo, group } = seedGroup();
  addTitle(group, bo);
  addTitle(group, ann, { weekStart: "2026-12-21" });
  await renderTitles(ann, group);
  await screen.findByLabelText("Bo Lindqvist, 120N");
  server.refuse("GET /groups/{groupId}/titles");
  await pressButton("Earlier week");
  await screen.findByText("That didn’t load");

  await pressButton("Later week");

  expect(await screen.findByLabelText("Bo Lindqvist, 120N")).toBeOnTheScreen();
});
