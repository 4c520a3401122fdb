import { screen, waitFor } from "@testing-library/react-native";

import { addInvite, getInviteUrl } from "../../../dev/ApiServer/groupRecords";
import { createFakeAdapters } from "../../../dev/Fakes/createFakeAdapters";
import { pressAndConfirm, signIn } from "../../../dev/Testing/accountActions";
import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton, typeText, waitForRoute } from "../../../dev/Testing/screenActions";

const ACCEPT_ROUTE = "POST /invites/{token}/accept";

function seedInvite(inviteFields) {
  const { ann, bo, group } = seedGroup();
  const sam = server.addUser({ displayName: "Sam Okafor", email: "sam@example.com" });
  const invite = addInvite(server.state, { group, inviter: ann, ...inviteFields });
  return { bo, sam, group, invite, url: getInviteUrl(invite) };
}

function launchWithLink(url, user) {
  const adapters = createFakeAdapters();
  adapters.links.initialUrl = url;
  return renderApp({ user, adapters });
}

describe("a link opened while signed in", () => {
  test("joins the group and opens its feed", async () => {
    const { sam, group, invite, url } = seedInvite();

    const app = await launchWithLink(url, sam);

    await waitForRoute(app, "GroupFeed", { groupId: group.id });
    expect(invite.state).toBe("accepted");
  });

  test("is redeemed once, also across a restart", async () => {
    const { sam, url } = seedInvite({ reusable: true });
    const app = await renderApp({ user: sam, route: "Groups" });
    app.openLink(url);
    await waitForRoute(app, "GroupFeed");

    await app.restart();

    await screen.findByText("Harbour Café");
    expect(app.getCurrentRoute().name).toBe("Groups");
    expect(server.getCalls(ACCEPT_ROUTE)).toHaveLength(1);
  });

  test("opens the group again when the initial URL is repeated", async () => {
    const { sam, group, url } = seedInvite();
    const app = await launchWithLink(url, sam);
    await waitForRoute(app, "GroupFeed");

    await app.restart();

    await waitForRoute(app, "GroupFeed", { groupId: group.id });
  });

  test("asks before a repeated initial URL rejoins a group that the user left", async () => {
    const { sam, group, url } = seedInvite({ reusable: true });
    const app = await launchWithLink(url, sam);
    await waitForRoute(app, "GroupFeed");
    await app.waitForSocket();
    server.callAs(sam, `DELETE /groups/${group.id}/members/${sam.id}`);
    await waitForRoute(app, "Groups");

    await app.restart();

    await screen.findByText("Use this invite again?");
    expect(server.getCalls(ACCEPT_ROUTE)).toHaveLength(1);
    await pressButton("Join group");
    await waitForRoute(app, "GroupFeed", { groupId: group.id });
  });

  test("opens the group for a current member, even when cancelled", async () => {
    const { bo, group, url } = seedInvite({ state: "cancelled" });

    const app = await launchWithLink(url, bo);

    await waitForRoute(app, "GroupFeed", { groupId: group.id });
  });

  test.each(["cancelled", "expired", "accepted"])("is no longer valid when %s", async (state) => {
    const { sam, url } = seedInvite({ state });

    await launchWithLink(url, sam);

    expect(await screen.findByText("Invite no longer valid")).toBeOnTheScreen();
  });

  test("with an unknown token leads back to Groups", async () => {
    const { sam } = seedInvite();
    const app = await launchWithLink(`nods://invite/${"x".repeat(22)}`, sam);

    await pressButton("Go to my groups");

    await waitForRoute(app, "Groups");
  });

  test("shows the server's reason for any other refusal", async () => {
    const { sam, url } = seedInvite();
    server.refuse(ACCEPT_ROUTE, { status: 409, code: "group_full", detail: "This group is full." });

    await launchWithLink(url, sam);

    expect(await screen.findByText("This group is full.")).toBeOnTheScreen();
  });

  test("offers Retry after a timeout", async () => {
    const { sam, url } = seedInvite();
    const delay = server.delay(ACCEPT_ROUTE, { afterCommit: true, count: 1 });
    const app = await launchWithLink(url, sam);
    await app.expireTimeout(delay);

    await pressButton("Retry");

    await waitForRoute(app, "GroupFeed");
  });

  test("waits while offline, then joins on reconnecting", async () => {
    const { sam, url } = seedInvite();
    const app = await renderApp({ user: sam, route: "Groups" });
    app.setIsOnline(false);
    app.openLink(url);
    await screen.findByText(/you’ll join as soon as/);

    app.setIsOnline(true);

    await waitForRoute(app, "GroupFeed");
  });

  test("stays pending when the session turns out to have expired", async () => {
    const { sam, group, url } = seedInvite();
    const app = await renderApp({ user: sam, route: "Groups" });
    server.refuse(ACCEPT_ROUTE, { status: 401, code: "not_signed_in", count: 1 });
    app.openLink(url);

    await signIn(sam.email);

    await waitForRoute(app, "GroupFeed", { groupId: group.id });
  });
});

describe("a link opened while signed out", () => {
  test("survives a restart and lands in its group after sign-in", async () => {
    const { sam, group, url } = seedInvite();
    const app = await launchWithLink(url);
    await screen.findByText("Harbour Café");
    app.adapters.links.initialUrl = null;
    await app.restart();

    await signIn(sam.email);

    await waitForRoute(app, "GroupFeed", { groupId: group.id });
  });

  test("waits for a new user's display name", async () => {
    const { url } = seedInvite();
    const app = await launchWithLink(url);
    await signIn("new@example.com");
    await typeText("Your name", "Noor Haddad");
    expect(server.getCalls(ACCEPT_ROUTE)).toHaveLength(0);

    await pressButton("Continue");

    await waitForRoute(app, "GroupFeed");
  });

  test("says before sign-in that it is no longer valid", async () => {
    const { url } = seedInvite({ state: "cancelled" });

    await launchWithLink(url);

    expect(await screen.findByText("Invite no longer valid")).toBeOnTheScreen();
  });
});

test("the next user of the phone is not joined, even when the initial URL is repeated", async () => {
  const { sam, group, url } = seedInvite({ reusable: true });
  const tess = server.addUser({ displayName: "Tess Adler", email: "tess@example.com" });
  const app = await launchWithLink(url, sam);
  await waitForRoute(app, "GroupFeed");
  await app.navigate("You");
  await pressAndConfirm("Sign out");
  await waitForRoute(app, "Welcome");
  await app.restart();

  await signIn(tess.email);

  await screen.findByRole("button", { name: "Create group" });
  expect(server.getMembership(group, tess)).toBeUndefined();
  expect(screen.queryByText("Harbour Café")).toBeNull();
});

describe("pasting a link", () => {
  test("joins from a whole message on the clipboard", async () => {
    const { sam, group, url } = seedInvite();
    const app = await renderApp({ user: sam, route: "PasteInvite" });
    app.adapters.clipboard.text = `Hi Sam! Join us (${url}). Thanks`;
    await pressButton("Paste from clipboard");
    await waitFor(() => expect(screen.getByLabelText("Invite link")).toHaveDisplayValue(/Hi Sam/));

    await pressButton("Join group");

    await waitForRoute(app, "GroupFeed", { groupId: group.id });
  });

  test("keeps a truncated link in the field, with an error", async () => {
    const { sam, url } = seedInvite();
    await renderApp({ user: sam, route: "PasteInvite" });
    await typeText("Invite link", url.slice(0, -4));

    await pressButton("Join group");

    expect(await screen.findByText(/isn’t a whole invite link/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Invite link")).toHaveDisplayValue(url.slice(0, -4));
  });
});

describe("a give link", () => {
  const getGiveUrl = (group, user) => `nods://give/${group.id}/${user.id}`;

  test("opens Give with the card's holder", async () => {
    const { ann, bo, group } = seedGroup();

    const app = await launchWithLink(getGiveUrl(group, bo), ann);

    await waitForRoute(app, "Give", { groupId: group.id, toUserId: bo.id });
  });

  test("waits for sign-in", async () => {
    const { ann, bo, group } = seedGroup();
    const app = await launchWithLink(getGiveUrl(group, bo));

    await signIn(ann.email);

    await waitForRoute(app, "Give", { toUserId: bo.id });
  });

  test("of the viewer's own card says so", async () => {
    const { ann, group } = seedGroup();

    await launchWithLink(getGiveUrl(group, ann), ann);

    expect(await screen.findByText("That’s your own card")).toBeOnTheScreen();
  });

  test("of another group says so and joins nothing", async () => {
    const { bo, sam, group } = seedInvite();

    await launchWithLink(getGiveUrl(group, bo), sam);

    expect(await screen.findByText("You’re not in this group")).toBeOnTheScreen();
    expect(server.getMembership(group, sam)).toBeUndefined();
  });

  test("of a holder who left says so, even when the cached members include them", async () => {
    const { ann, bo, group } = seedGroup();
    const app = await renderApp({ user: ann, route: "Members", params: { groupId: group.id } });
    await screen.findByText("Bo Lindqvist");
    server.getMembership(group, bo).state = "left";

    app.openLink(getGiveUrl(group, bo));

    expect(await screen.findByText("They’ve left the group")).toBeOnTheScreen();
  });
});
