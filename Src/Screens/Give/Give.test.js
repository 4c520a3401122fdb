import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  ann,
  bo,
  confirmGift,
  fillForm,
  findButton,
  group,
  openGive,
  priya,
  toggleRecipient,
} from "../../../dev/Testing/giveFixture";
import { server } from "../../../dev/Testing/renderApp";
import { pressButton, waitForRoute } from "../../../dev/Testing/screenActions";

describe("gift", () => {
  test("the receipt shows the reference, the balance left and the points", async () => {
    await confirmGift();

    await screen.findByText("Thanks sent");
    expect(screen.getByText(server.state.gifts[0].ref)).toBeOnTheScreen();
    expect(screen.getByLabelText("Left to give 15N")).toBeOnTheScreen();
    expect(screen.getByLabelText("Status points +2")).toBeOnTheScreen();
  });

  test("Back to the feed shows the new gift", async () => {
    await confirmGift();

    await pressButton("Back to the feed");

    expect(await screen.findByLabelText(/^You thanked Bo, 25N/)).toBeOnTheScreen();
  });

  test.each([
    [{ names: [] }, "Choose who to thank."],
    [{ reason: "  " }, "Say what it’s for."],
    [{ reason: "🎉".repeat(281) }, "Use 280 characters or fewer."],
    [{ amount: 0 }, "Choose from 1N to 100N."],
    [{ amount: 41 }, "You have 40N to give. 20N more tomorrow."],
    [{ names: ["Bo Lindqvist", "Priya Shah"], amount: 21 }, "2 people · 42N of your 40N"],
  ])("invalid input %# disables confirm and explains why", async (values, expectedMessage) => {
    await fillForm(values);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await findButton(/^Give( \d+N)?( to Bo| each to 2 people)?$/)).toBeDisabled();
  });

  test("members who share a full name are told apart by when they joined", async () => {
    priya.displayName = bo.displayName;
    server.getMembership(group, priya).joinedAt = new Date(2026, 2, 4).toISOString();
    await fillForm({ names: ["Bo Lindqvist, Joined 4 Mar 2026"] });

    await pressButton("Give 25N to Bo Lindqvist");

    await waitFor(() => expect(server.state.gifts).toMatchObject([{ toUserId: priya.id }]));
  });

  test("offline, confirm is disabled with Needs a connection", async () => {
    const app = await fillForm();

    app.setIsOnline(false);

    expect(await screen.findByText("Needs a connection")).toBeOnTheScreen();
    expect(await findButton("Give 25N to Bo")).toBeDisabled();
  });

  test("a refusal is shown as is and keeps the reason", async () => {
    server.refuse("POST /gifts", {
      status: 409,
      code: "insufficient_balance",
      detail: "Not enough Nods to give",
    });

    await confirmGift();

    expect(await screen.findByText("Not enough Nods to give")).toBeOnTheScreen();
    expect(screen.getByLabelText("What for?")).toHaveDisplayValue("Covered my shift");
  });

  test("a refusal that arrives after Give was closed is shown in a toast", async () => {
    const delay = server.delay("POST /gifts");
    const app = await confirmGift();
    await pressButton("Close");
    await waitForRoute(app, "Groups");
    server.getMembership(group, ann).givingBalance = 0;

    delay.release();

    expect(await screen.findByText("Not enough Nods to give")).toBeOnTheScreen();
  });

  test("a gift that succeeds after Give was closed is confirmed in a toast", async () => {
    const delay = server.delay("POST /gifts");
    const app = await confirmGift();
    await pressButton("Close");
    await waitForRoute(app, "Groups");

    delay.release();

    await screen.findByText("Thanks sent");
    expect(screen.getByText(`Reference ${server.state.gifts[0].ref}`)).toBeOnTheScreen();
  });

  test("the receipt replaces Give, not a screen that opened over it", async () => {
    const delay = server.delay("POST /gifts");
    const app = await confirmGift();
    await app.navigate("BlockedMembers");
    delay.release();
    await waitFor(() => expect(server.state.gifts).toHaveLength(1));
    await app.waitForIdle();
    expect(app.getCurrentRoute().name).toBe("BlockedMembers");

    await pressButton("Back");

    await waitForRoute(app, "Receipt");
  });

  test("a typed reason does not keep Give open once the viewer is removed", async () => {
    const app = await fillForm();
    await app.waitForSocket();
    server.getMembership(group, ann).state = "removed";

    server.events.publish([ann.id], {
      type: "group_removed",
      groupId: group.id,
      groupName: group.name,
      reason: "removed",
    });

    await waitForRoute(app, "Groups");
  });

  test("five presses of confirm send one call", async () => {
    await fillForm();
    const button = await findButton("Give 25N to Bo");

    for (let pressCount = 0; pressCount < 5; pressCount += 1) fireEvent.press(button);

    await screen.findByText("Thanks sent");
    expect(server.getCalls("POST /gifts")).toHaveLength(1);
  });

  test("several recipients go in one batch call, with a reference each", async () => {
    await fillForm({ names: ["Bo Lindqvist", "Priya Shah"], amount: 10 });

    await pressButton("Give 10N each to 2 people");

    expect(await screen.findAllByLabelText(/^Copy reference/)).toHaveLength(2);
    expect(server.getCalls("POST /gifts/batch")[0].body.toUserIds).toEqual([bo.id, priya.id]);
  });

  test("an untouched amount follows what the balance allows for each recipient", async () => {
    server.getMembership(group, ann).givingBalance = 15;
    await openGive();

    await toggleRecipient("Bo Lindqvist");
    await toggleRecipient("Priya Shah");

    expect(await findButton("Give 7N each to 2 people")).toBeOnTheScreen();
  });

  test("a pasted tab becomes a space", async () => {
    await fillForm({ reason: "Covered\tmy shift" });

    expect(screen.getByLabelText("What for?").props.value).toBe("Covered my shift");
  });

  test("the receipt offers no other gift once the balance is 0", async () => {
    await fillForm({ amount: 40 });

    await pressButton("Give 40N to Bo");

    await screen.findByLabelText("Left to give 0N");
    expect(screen.queryByText("Thank someone else")).toBeNull();
  });

  test("a suggested tag is appended to the reason", async () => {
    server.addGift({ group, fromUser: bo, toUser: priya, reason: "Great #teamwork" });
    await fillForm();

    await pressButton("Add #teamwork");

    expect(screen.getByLabelText("What for?").props.value).toBe("Covered my shift #teamwork ");
  });

  test("closing with a typed reason asks before leaving", async () => {
    const app = await fillForm();

    await pressButton("Close");
    await screen.findByText("Discard what you wrote?");
    expect(app.getCurrentRoute().name).toBe("Give");
    await pressButton("Discard");

    await waitForRoute(app, "Groups");
  });
});

describe("recipient picker", () => {
  const addMembers = (count) =>
    Array.from({ length: count }, (_, index) =>
      server.addMember(group, server.addUser({ displayName: `Member ${index}` })),
    );

  test("lists the most recently thanked member first, without the viewer", async () => {
    server.addGift({ group, fromUser: ann, toUser: priya });

    await openGive();

    const checkboxes = await screen.findAllByRole("checkbox");
    expect(checkboxes.map(({ props }) => props.accessibilityLabel)).toEqual([
      "Priya Shah",
      "Bo Lindqvist",
    ]);
  });

  test("does not suggest a blocked member", async () => {
    ann.blockedUserIds = [priya.id];

    await openGive();

    await screen.findByRole("checkbox", { name: "Bo Lindqvist" });
    expect(screen.queryByLabelText("Priya Shah")).toBeNull();
  });

  test("search finds one of 500 members, ignoring case and accents", async () => {
    addMembers(496);
    server.addMember(group, server.addUser({ displayName: "Zoë Müller" }));
    await openGive();
    await pressButton("Search members");

    fireEvent.changeText(await screen.findByPlaceholderText("Search members"), "ZOE");
    await toggleRecipient("Zoë Müller");
    await pressButton("Done · 1 selected");

    expect(await findButton("Give 10N to Zoë")).toBeOnTheScreen();
  });

  test("a 21st recipient is refused", async () => {
    addMembers(30);
    await openGive();
    await pressButton("Search members");

    for (let index = 10; index <= 30; index += 1) {
      const name = index === 30 ? "Priya Shah" : `Member ${index}`;
      fireEvent.changeText(await screen.findByPlaceholderText("Search members"), name);
      fireEvent.press((await screen.findAllByLabelText(name)).at(-1));
    }

    expect(await screen.findByText("You can thank up to 20 people at once.")).toBeOnTheScreen();
    expect(screen.getByText("Done · 20 selected")).toBeOnTheScreen();
  });
});
