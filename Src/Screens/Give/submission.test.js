import { screen, waitFor } from "@testing-library/react-native";

import {
  ann,
  bo,
  confirmGift,
  fillForm,
  findButton,
  getGivingBalance,
  group,
  openGive,
} from "../../../dev/Testing/giveFixture";
import { server } from "../../../dev/Testing/renderApp";
import { pressButton, typeText, waitForRoute } from "../../../dev/Testing/screenActions";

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

  test("a Retry that is refused after a restart returns to the filled form", async () => {
    server.drop("POST /gifts", { count: 1 });
    const app = await confirmGift();
    await findButton("Retry");
    await app.restart();
    server.refuse("POST /gifts", { status: 409, code: "insufficient_balance" });
    await pressButton("Check");

    await pressButton("Retry");

    expect(await screen.findByLabelText("What for?")).toHaveDisplayValue("Covered my shift");
    expect(await findButton("Give 25N to Bo")).toBeOnTheScreen();
  });

  test("an unconfirmed gift is shown under its own group", async () => {
    const flat = server.addGroup({ name: "Flat 4B", members: [ann, bo] });
    server.drop("POST /gifts");
    const app = await confirmGift();
    await findButton("Retry");

    await app.navigate("Give", { groupId: flat.id });

    expect(await screen.findByText("Harbour Café")).toBeOnTheScreen();
    expect(screen.queryByText("Flat 4B")).toBeNull();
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

  test("Retry after a dropped response creates no second request", async () => {
    server.drop("POST /requests", { afterCommit: true, count: 1 });
    const app = await fillForm({ mode: "request" });
    await pressButton("Request 25N from Bo");

    await pressButton("Retry");

    await waitForRoute(app, "Requests");
    expect(server.state.requests).toHaveLength(1);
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
