import { screen } from "@testing-library/react-native";

import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton, typeText } from "../../../dev/Testing/screenActions";

function seedGift() {
  const seed = seedGroup();
  const { bo, priya, group } = seed;
  const gift = server.addGift({ group, fromUser: bo, toUser: priya, reason: "Finally on time" });
  return { ...seed, gift, target: { groupId: group.id, targetType: "gift", targetId: gift.id } };
}

describe("sending a report", () => {
  function renderReport() {
    const { priya, target } = seedGift();
    return renderApp({ user: priya, route: "Report", params: target });
  }

  test("sends the trimmed comment and confirms", async () => {
    await renderReport();
    await typeText("What happened?", " This is a dig at me ");

    await pressButton("Send report");

    await screen.findByText("Thanks for telling us");
    expect(server.state.reports).toMatchObject([{ comment: "This is a dig at me" }]);
  });

  test("keeps the comment when the call fails", async () => {
    await renderReport();
    server.refuse("POST /reports", { detail: "Try again soon." });
    await typeText("What happened?", "This is a dig at me");

    await pressButton("Send report");

    await screen.findByText("Try again soon.");
    expect(screen.getByLabelText("What happened?")).toHaveDisplayValue("This is a dig at me");
  });

  test("refuses a comment over 500 characters", async () => {
    await renderReport();

    await typeText("What happened?", "🎉".repeat(501));

    expect(await screen.findByText("Use 500 characters or fewer.")).toBeOnTheScreen();
  });

  test("asks before discarding a comment", async () => {
    const app = await renderReport();
    await typeText("What happened?", "This is a dig at me");

    await pressButton("Close");

    await screen.findByRole("button", { name: "Discard" });
    expect(app.getCurrentRoute().name).toBe("Report");
  });
});

describe("the admins' list", () => {
  async function renderReports() {
    const seed = seedGift();
    server.callAs(seed.priya, "POST /reports", { ...seed.target, comment: "A dig at me" });
    await renderApp({ user: seed.ann, route: "GroupSettings", params: { groupId: seed.group.id } });
    await screen.findByText("1 to review");
    await pressButton(/^Reports/);
    return seed;
  }

  test("shows the reported text, the reporter and the comment", async () => {
    await renderReports();

    expect(await screen.findByText("Finally on time")).toBeOnTheScreen();
    expect(screen.getByText("Reported by Priya Shah")).toBeOnTheScreen();
    expect(screen.getByText("A dig at me")).toBeOnTheScreen();
  });

  test("dismissing moves the report to Earlier", async () => {
    const { gift } = await renderReports();
    await pressButton("Dismiss");

    await pressButton("Dismiss report");

    await screen.findByText("Dismissed");
    expect(gift.isHidden).toBe(false);
  });

  test("hiding collapses the gift's reason", async () => {
    const { gift } = await renderReports();
    await pressButton("Hide reason");

    await pressButton("Hide for everyone");

    await screen.findByText("Resolved");
    expect(gift.isHidden).toBe(true);
  });

  test("removing ends the reported member's membership", async () => {
    const { bo, group } = await renderReports();
    await pressButton("Remove from group");

    await pressButton("Remove member");

    await screen.findByText("Resolved");
    expect(server.getMembership(group, bo)).toBeUndefined();
  });
});

test("a new report marks the settings button on an admin's feed", async () => {
  const { ann, bo, group, priya } = seedGroup();
  await renderApp({ user: ann, route: "GroupFeed", params: { groupId: group.id } });

  server.callAs(bo, "POST /reports", {
    groupId: group.id,
    targetType: "member",
    targetId: priya.id,
  });

  expect(await screen.findByHintText("1 report to review")).toBeOnTheScreen();
});
