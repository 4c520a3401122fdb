import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton, typeText, waitForRoute } from "../../../dev/Testing/screenActions";

let ann, bo, priya, group;

beforeEach(() => {
  ({ ann, bo, priya, group } = seedGroup());
  server.getMembership(group, ann).givingBalance = 40;
});

const openGive = (params) =>
  renderApp({ user: ann, route: "Give", params: { groupId: group.id, ...params } });
const getGivingBalance = () => server.getMembership(group, ann).givingBalance;
const findButton = (name) => screen.findByRole("button", { name });

async function toggleRecipient(name) {
  fireEvent.press(await screen.findByRole("checkbox", { name }));
}

async function fillForm({
  names = ["Bo Lindqvist"],
  amount = 25,
  reason = "Covered my shift",
  ...params
} = {}) {
  const app = await openGive(params);
  for (const name of names) await toggleRecipient(name);
  await typeText("Amount", String(amount));
  await typeText("What for?", reason);
  return app;
}

async function confirmGift() {
  const app = await fillForm();
  await pressButton("Give 25N to Bo");
  return app;
}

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

  test("search finds one of 500 members, ignoring case and accents", async () => {
    addMembers(496);
    server.addMember(group, server.addUser({ displayName: "Zoë Müller" }));
    await openGive();
    await pressButton("Search members");

    fireEvent.changeText(await screen.findByPlaceholderText("Search members"), "ZOE");
    await toggleRecipient("Zoë Müller");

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

describe("unknown outcome", () => {
  test("a timeout offers Retry, which reuses the idempotency key", async () => {
    server.drop("GET /gifts");
    const delay = server.delay("POST /gifts", { afterCommit: true, count: 1 });
    const app = await confirmGift();
    await app.expireTimeout(delay);

    await pressButton("Retry");

    await screen.findByText("Thanks sent");
    const [firstKey, secondKey] = server
      .getCalls("POST /gifts")
      .map(({ headers }) => headers["idempotency-key"]);
    expect(secondKey).toBe(firstKey);
    expect(getGivingBalance()).toBe(15);
  });

  test("a dropped response is resolved by a lookup, with no second send", async () => {
    server.drop("POST /gifts", { afterCommit: true });

    await confirmGift();

    await screen.findByText("Thanks sent");
    expect(server.getCalls("POST /gifts")).toHaveLength(1);
  });

  test("after a crash during the send, Give shows the receipt of the committed gift", async () => {
    server.delay("POST /gifts", { afterCommit: true });
    const app = await confirmGift();
    await waitFor(() => expect(server.state.gifts).toHaveLength(1));

    await app.restart({ isCrash: true });
    await pressButton("Give in Harbour Café");

    expect(await screen.findByText(server.state.gifts[0].ref)).toBeOnTheScreen();
    expect(server.getCalls("POST /gifts")).toHaveLength(1);
  });

  test("Discard of an uncommitted gift returns to the filled form", async () => {
    server.drop("POST /gifts");
    await confirmGift();

    await pressButton("Discard");

    expect(await screen.findByLabelText("What for?")).toHaveDisplayValue("Covered my shift");
    expect(getGivingBalance()).toBe(40);
  });

  test("Discard keeps the submission while the lookup fails", async () => {
    server.drop("POST /gifts");
    server.refuse("GET /gifts", { detail: "Nods is unavailable." });
    await confirmGift();

    await pressButton("Discard");

    await screen.findByText("Nods is unavailable.");
    expect(screen.getByText("We couldn’t confirm this gift")).toBeOnTheScreen();
  });

  test("a rate-limited Retry keeps the submission", async () => {
    server.drop("POST /gifts", { count: 1 });
    server.refuse("POST /gifts", { status: 429, code: "too_many_writes", detail: "Slow down." });
    await confirmGift();

    await pressButton("Retry");

    await screen.findByText("Slow down.");
    expect(screen.getByText("We couldn’t confirm this gift")).toBeOnTheScreen();
  });
});

describe("request and pay", () => {
  test("a request may exceed the asker's balance", async () => {
    const app = await fillForm({ mode: "request", amount: 90 });

    await pressButton("Request 90N from Bo");

    await waitForRoute(app, "Requests", { direction: "outgoing" });
    expect(server.state.requests).toMatchObject([{ toUserId: bo.id, amount: 90 }]);
  });

  test("request mode keeps one recipient", async () => {
    await fillForm({ mode: "request", names: ["Bo Lindqvist", "Priya Shah"] });

    expect(await findButton("Request 25N from Priya")).toBeEnabled();
  });

  test("pay fixes the amount and sends the edited reason", async () => {
    const request = server.addRequest({ group, fromUser: bo, toUser: ann });
    await openGive({ requestId: request.id });
    await typeText("What for?", "Descaled it twice");
    expect(screen.queryByLabelText("Amount")).toBeNull();

    await pressButton("Pay 10N to Bo");

    await screen.findByText("Thanks sent");
    expect(server.state.gifts).toMatchObject([
      { requestId: request.id, reason: "Descaled it twice" },
    ]);
  });

  test("a request cancelled while Pay is open disables confirm", async () => {
    const request = server.addRequest({ group, fromUser: bo, toUser: ann });
    const app = await openGive({ requestId: request.id });
    await app.waitForSocket();
    await findButton("Pay 10N to Bo");

    server.callAs(bo, `POST /requests/${request.id}/cancel`);

    expect(await screen.findByText("This request was cancelled.")).toBeOnTheScreen();
    expect(await findButton("Pay 10N to Bo")).toBeDisabled();
  });
});
