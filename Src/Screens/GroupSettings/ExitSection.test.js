import { screen } from "@testing-library/react-native";

import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton, typeText, waitForRoute } from "../../../dev/Testing/screenActions";

const NAME_LABEL = "Type the group’s name to confirm";

async function openDialog(user, group, buttonName) {
  const app = await renderApp({ user, route: "GroupSettings", params: { groupId: group.id } });
  await screen.findByText(`${user.displayName} (you)`);
  await pressButton(buttonName);
  return app;
}

test("a member leaves and returns to Groups", async () => {
  const { bo, group } = seedGroup();
  const app = await openDialog(bo, group, "Leave group");
  await screen.findByText("Leave Harbour Café?");

  await pressButton("Leave group");

  await waitForRoute(app, "Groups");
  expect(await screen.findByText("You left Harbour Café")).toBeOnTheScreen();
  expect(server.getMembership(group, bo)).toBeUndefined();
});

test("the last admin names another admin, then leaves", async () => {
  const { ann, priya, group } = seedGroup();
  const app = await openDialog(ann, group, "Leave group");
  await pressButton("Choose an admin");
  await waitForRoute(app, "NewAdmin");
  await pressButton("Priya Shah");

  await pressButton("Make admin and leave");

  await waitForRoute(app, "Groups");
  expect(server.getMembership(group, priya).role).toBe("admin");
  expect(server.getMembership(group, ann)).toBeUndefined();
});

test("an admin who became the last one meanwhile sees the server's refusal", async () => {
  const { ann, bo, group } = seedGroup();
  server.getMembership(group, bo).role = "admin";
  await openDialog(ann, group, "Leave group");
  await screen.findByText("Leave Harbour Café?");
  server.getMembership(group, bo).role = "member";

  await pressButton("Leave group");

  expect(await screen.findByText("Make someone else an admin first.")).toBeOnTheScreen();
});

test("a sole member is told that leaving deletes the group", async () => {
  const ann = server.addUser({ displayName: "Ann Reyes" });

  await openDialog(ann, server.addGroup({ members: [ann] }), "Leave group");

  expect(await screen.findByText(/leaving deletes the group/)).toBeOnTheScreen();
});

test("deletion stays disabled until the whole name is typed", async () => {
  const { ann, group } = seedGroup();
  await openDialog(ann, group, "Delete group");

  await typeText(NAME_LABEL, "Harbour");

  expect(screen.getByRole("button", { name: "Delete for everyone" })).toBeDisabled();
});

test.each([
  ["Harbour Café", " harbour  cafe"],
  ["Ann’s flat 🏠", "Ann's flat"],
  ["🎉🎉", "🎉🎉 "],
])("an admin deletes %p by typing %p", async (name, typedName) => {
  const { ann, bo, group } = seedGroup({ name });
  const app = await openDialog(ann, group, "Delete group");
  await typeText(NAME_LABEL, typedName);

  await pressButton("Delete for everyone");

  await waitForRoute(app, "Groups");
  expect(server.getMembership(group, bo)).toBeUndefined();
});

test("the settings of a group that the user is not in say so", async () => {
  const { group } = seedGroup();

  await renderApp({
    user: server.addUser(),
    route: "GroupSettings",
    params: { groupId: group.id },
  });

  expect(await screen.findByText("This group isn’t available")).toBeOnTheScreen();
});
