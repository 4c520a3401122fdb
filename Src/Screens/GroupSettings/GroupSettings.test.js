import { screen, waitFor } from "@testing-library/react-native";

import { addInvite, getInviteUrl } from "../../../dev/ApiServer/groupRecords";
import { getTimestamp } from "../../../dev/ApiServer/records";
import { getSwitchProps } from "../../../dev/Testing/accountActions";
import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton, setSwitch, typeText } from "../../../dev/Testing/screenActions";

const renderSettings = (user, group) =>
  renderApp({ user, route: "GroupSettings", params: { groupId: group.id } });

const queryButton = (name) => screen.queryByRole("button", { name });

describe("details", () => {
  test("an admin renames the group", async () => {
    const { ann, group } = seedGroup();
    await renderSettings(ann, group);
    await pressButton("Name, Harbour Café");
    await typeText("Group name", "  Quay Café ");

    await pressButton("Save name");

    expect(await screen.findByRole("button", { name: "Name, Quay Café" })).toBeOnTheScreen();
  });

  test("a failed rename shows the reason and keeps the typed name", async () => {
    const { ann, group } = seedGroup();
    server.refuse("PATCH /groups/{groupId}", { detail: "Try again soon." });
    await renderSettings(ann, group);
    await pressButton("Name, Harbour Café");
    await typeText("Group name", "Quay Café");

    await pressButton("Save name");

    expect(await screen.findByText("Try again soon.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Group name")).toHaveDisplayValue("Quay Café");
  });

  test("an admin finds a time zone by a city that is not in its name", async () => {
    const { ann, group } = seedGroup();
    await renderSettings(ann, group);
    await pressButton("Time zone, London");
    await typeText("Search by city or country", "mumbai");
    await pressButton(/^Kolkata/);

    await pressButton("Change time zone");

    await screen.findByRole("button", { name: "Time zone, Kolkata" });
    expect(group.timeZone).toBe("Asia/Kolkata");
  });

  test.each([
    ["Leaderboard", "leaderboardOn"],
    ["Only admins can invite", "invitesAdminOnly"],
  ])("the switch %s stores %s", async (label, fieldName) => {
    const { ann, group } = seedGroup();
    await renderSettings(ann, group);

    await setSwitch(label, true);

    await waitFor(() => expect(group[fieldName]).toBe(true));
  });

  test("a switch returns to its stored value when the save fails", async () => {
    const { ann, group } = seedGroup();
    server.refuse("POST /groups/{groupId}/leaderboard", { detail: "Try again soon." });
    await renderSettings(ann, group);

    await setSwitch("Leaderboard", true);

    await screen.findByText("Try again soon.");
    expect(getSwitchProps("Leaderboard").value).toBe(false);
  });

  test("a member gets none of the admin's controls", async () => {
    const { bo, group } = seedGroup();

    await renderSettings(bo, group);

    await screen.findByText("Ann Reyes");
    expect(queryButton(/^(Name|Time zone|Manage|Reports|Delete group)/)).toBeNull();
    expect(screen.queryByLabelText("Leaderboard")).toBeNull();
  });

  test("a member mutes the group", async () => {
    const { bo, group } = seedGroup();
    await renderSettings(bo, group);

    await setSwitch("Mute this group", true);

    await waitFor(() => expect(server.getMembership(group, bo).isMuted).toBe(true));
  });
});

describe("members", () => {
  test("an admin makes another admin", async () => {
    const { ann, group } = seedGroup();
    await renderSettings(ann, group);
    await pressButton("Manage Bo Lindqvist");
    await pressButton("Make admin");
    await screen.findByText("Make Bo Lindqvist an admin?");

    await pressButton("Make admin");

    await waitFor(() => expect(screen.getAllByText("Admin")).toHaveLength(2));
  });

  test("an admin who steps down loses the admin's controls", async () => {
    const { ann, bo, group } = seedGroup();
    server.getMembership(group, bo).role = "admin";
    await renderSettings(ann, group);
    await pressButton("Manage Ann Reyes");
    await pressButton("Step down as admin");
    await screen.findByText("Step down as admin?");

    await pressButton("Step down as admin");

    await screen.findByText("You’re no longer an admin");
    await waitFor(() => expect(screen.queryByText("Delete group")).not.toBeOnTheScreen());
  });

  test("an admin removes a member", async () => {
    const { ann, group } = seedGroup();
    await renderSettings(ann, group);
    await pressButton("Manage Bo Lindqvist");
    await pressButton("Remove from group");

    await pressButton("Remove member");

    await screen.findByText("Members · 2");
    await waitFor(() => expect(screen.queryByText("Bo Lindqvist")).not.toBeOnTheScreen());
  });

  test("removing a member who shares a full name says when they joined", async () => {
    const { ann, bo, priya, group } = seedGroup();
    priya.displayName = bo.displayName;
    server.getMembership(group, priya).joinedAt = new Date(2026, 2, 4).toISOString();
    await renderSettings(ann, group);
    await screen.findByText("Joined 4 Mar 2026");
    await pressButton("Manage Bo Lindqvist (joined 4 Mar 2026)");

    await pressButton("Remove from group");

    expect(await screen.findByText("Remove Bo Lindqvist (joined 4 Mar 2026)?")).toBeOnTheScreen();
  });

  test("a removal that times out offers Retry", async () => {
    const { ann, bo, group } = seedGroup();
    const delay = server.delay("DELETE /groups/{groupId}/members/{userId}", { count: 1 });
    const app = await renderSettings(ann, group);
    await pressButton("Manage Bo Lindqvist");
    await pressButton("Remove from group");
    await pressButton("Remove member");
    await app.expireTimeout(delay);

    await pressButton("Retry");

    await screen.findByText("Bo Lindqvist was removed");
    expect(server.getMembership(group, bo)).toBeUndefined();
  });

  test("500 members are searchable without accents", async () => {
    const { ann, group } = seedGroup();
    const names = [...Array.from({ length: 496 }, (_, index) => `Member ${index}`), "Zoë Ñúñez"];
    names.forEach((displayName) => server.addMember(group, server.addUser({ displayName })));
    await renderSettings(ann, group);
    await pressButton("See all 500");

    await typeText("Search members", "zoe nunez");

    expect(await screen.findByText("Zoë Ñúñez")).toBeOnTheScreen();
  });

  test("a failed load offers Retry and leaves the other sections usable", async () => {
    const { ann, group } = seedGroup();
    const fault = server.refuse("GET /groups/{groupId}/members");
    const app = await renderSettings(ann, group);
    await app.waitForSocket();
    await screen.findByText("The members didn’t load.");
    expect(queryButton("Leave group")).toBeEnabled();
    fault.clear();

    await pressButton("Retry");

    expect(await screen.findByText("Bo Lindqvist")).toBeOnTheScreen();
  });
});

describe("pending invites", () => {
  function seedInvite(inviteFields, groupFields) {
    const seed = seedGroup(groupFields);
    const fields = { group: seed.group, inviter: seed.ann, email: "sam@example.com" };
    return { ...seed, invite: addInvite(server.state, { ...fields, ...inviteFields }) };
  }

  test("the viewer's own link for everyone reads From you", async () => {
    const { ann, group } = seedInvite({ reusable: true, email: null });

    await renderSettings(ann, group);

    expect(await screen.findByText("From you")).toBeOnTheScreen();
  });

  test("Resend reopens the share sheet with the link", async () => {
    const { ann, group, invite } = seedInvite({ canResendAt: getTimestamp(-120_000) });
    const app = await renderSettings(ann, group);

    await pressButton("Resend invite: sam@example.com");

    await screen.findByText("Sent twice · 14 days left");
    expect(app.adapters.sharing.sharedTexts[0]).toContain(getInviteUrl(invite));
  });

  test("Resend is disabled within the hour, and says until when", async () => {
    const canResendAt = new Date(2099, 0, 1, 14, 29, 30).toISOString();
    const { ann, group } = seedInvite({ canResendAt });

    await renderSettings(ann, group);

    expect(await screen.findByText("You can resend at 14:30")).toBeOnTheScreen();
    expect(queryButton("Resend invite: sam@example.com")).toBeDisabled();
  });

  test("Cancel removes the invite after a confirmation", async () => {
    const { bo, group, invite } = seedInvite();
    await renderSettings(bo, group);
    await pressButton("Cancel invite: sam@example.com");
    await screen.findByText("Cancel this invite?");

    await pressButton("Cancel invite");

    await screen.findByText("No one is waiting to join");
    expect(invite.state).toBe("cancelled");
  });

  test("with admin-only invites, a member has neither Invite nor Resend", async () => {
    const { bo, group } = seedInvite({}, { invitesAdminOnly: true });

    await renderSettings(bo, group);

    await screen.findByText("sam@example.com");
    expect(queryButton(/^(Invite|Resend)/)).toBeNull();
  });
});

describe("export", () => {
  test("downloads the CSV with the session, under a valid file name", async () => {
    const { bo, group } = seedGroup({ name: "Café / Bar 🎉" });
    const app = await renderSettings(bo, group);

    await pressButton(/^Export the feed/);

    await waitFor(() => expect(app.adapters.sharing.sharedDownloads).toHaveLength(1));
    expect(app.adapters.sharing.sharedDownloads[0]).toEqual({
      url: `${server.url}/groups/${group.id}/export`,
      headers: { Authorization: `Bearer ${[...server.state.sessions.keys()][0]}` },
      fileName: "Nods-Café-Bar-2027-01-12.csv",
      mimeType: "text/csv",
    });
  });

  test("reports a failed download", async () => {
    const { bo, group } = seedGroup();
    const app = await renderSettings(bo, group);
    app.adapters.sharing.shouldFailDownload = true;

    await pressButton(/^Export the feed/);

    expect(await screen.findByText(/The export didn’t download/)).toBeOnTheScreen();
  });
});
