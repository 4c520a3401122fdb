import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getInviteUrl } from "../../../../dev/ApiServer/groupRecords";
import { renderApp, seedGroup, server } from "../../../../dev/Testing/renderApp";
import { pressButton, typeText } from "../../../../dev/Testing/screenActions";

async function openSheet(user) {
  const app = await renderApp({ user, route: "You" });
  await screen.findByText("Harbour Café");
  await pressButton("Invite someone");
  return app;
}

const waitForSheetToClose = () =>
  waitFor(() => expect(screen.queryByText("Invite to Harbour Café")).not.toBeOnTheScreen());

test("shares a single-use link, records the email and closes", async () => {
  const app = await openSheet(seedGroup().ann);
  await typeText("Their email", " sam@example.com ");

  await pressButton("Share invite link");

  await waitForSheetToClose();
  const [invite] = server.state.invites;
  expect(invite).toMatchObject({ email: "sam@example.com", reusable: false });
  expect(app.adapters.sharing.sharedTexts).toEqual([expect.stringContaining(getInviteUrl(invite))]);
});

test("copies a link for everyone, without the email typed before", async () => {
  const app = await openSheet(seedGroup().ann);
  await typeText("Their email", "not an address");
  fireEvent.press(screen.getByRole("tab", { name: "Link for everyone" }));

  await pressButton("Copy link");

  await screen.findByText("Invite link copied");
  const [invite] = server.state.invites;
  expect(invite).toMatchObject({ email: null, reusable: true });
  expect(app.adapters.clipboard.text).toBe(getInviteUrl(invite));
});

test("a second link for everyone is the pending one", async () => {
  const { ann, group } = seedGroup();
  const invite = server.callAs(ann, "POST /invites", { groupId: group.id, reusable: true });
  const app = await openSheet(ann);
  fireEvent.press(await screen.findByRole("tab", { name: "Link for everyone" }));

  await pressButton("Copy link");

  await screen.findByText("Invite link copied");
  expect(app.adapters.clipboard.text).toBe(invite.url);
});

test("shows the link as a QR code", async () => {
  await openSheet(seedGroup().ann);

  await pressButton("Show QR code");

  await screen.findByLabelText("QR code to join Harbour Café");
  const value = getInviteUrl(server.state.invites[0]);
  expect(screen.UNSAFE_queryAllByProps({ value })).not.toHaveLength(0);
});

test("reuses the invite after a dismissed share sheet", async () => {
  const app = await openSheet(seedGroup().ann);
  app.adapters.sharing.shareText = jest.fn(async () => false);
  await pressButton("Share invite link");
  await waitFor(() => expect(app.adapters.sharing.shareText).toHaveBeenCalled());

  await pressButton("Copy link");

  await screen.findByText("Invite link copied");
  expect(server.state.invites).toHaveLength(1);
});

test("refuses a malformed email before any call", async () => {
  await openSheet(seedGroup().ann);
  await typeText("Their email", "sam@");

  await pressButton("Share invite link");

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(server.getCalls("POST /invites")).toHaveLength(0);
});

test("keeps the email and offers Retry when the call gets no response", async () => {
  await openSheet(seedGroup().ann);
  server.drop("POST /invites", { count: 1 });
  await typeText("Their email", "sam@example.com");
  await pressButton("Share invite link");

  await pressButton("Retry");

  await waitForSheetToClose();
  expect(server.state.invites).toMatchObject([{ email: "sam@example.com" }]);
});

test("is disabled offline", async () => {
  const app = await openSheet(seedGroup().ann);

  app.setIsOnline(false);

  await waitFor(() => expect(screen.getByRole("button", { name: "Copy link" })).toBeDisabled());
});

test("asks which group when the user has several", async () => {
  const { ann } = seedGroup();
  const flat = server.addGroup({ name: "Flat 4B", members: [ann] });
  await openSheet(ann);

  await pressButton("Flat 4B, 1 member");
  await pressButton("Copy link");

  await screen.findByText("Invite link copied");
  expect(server.state.invites[0].groupId).toBe(flat.id);
});

test("tells a member when only admins can invite", async () => {
  await openSheet(seedGroup({ invitesAdminOnly: true }).bo);

  expect(await screen.findByText("Only admins can invite")).toBeOnTheScreen();
});

test("a full group says that nobody can join", async () => {
  const { ann, group } = seedGroup();
  for (let count = 3; count < 500; count += 1) server.addMember(group, server.addUser());
  await renderApp({ user: ann });

  await pressButton("Invite to Harbour Café");

  expect(await screen.findByText(/This group is full/)).toBeOnTheScreen();
});
