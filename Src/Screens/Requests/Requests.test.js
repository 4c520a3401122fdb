import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton } from "../../../dev/Testing/screenActions";

const REASON = "Descaled the coffee machine";
const PAY_LABEL = "Pay Bo’s request for 10N";
const DECLINE_LABEL = "Decline Bo’s request for 10N";

function seedIncomingRequest(fields) {
  const seed = seedGroup();
  const { ann, bo, group } = seed;
  return { ...seed, request: server.addRequest({ group, fromUser: bo, toUser: ann, ...fields }) };
}

const openRequests = (user, params) => renderApp({ user, route: "Requests", params });

const getList = () => screen.getByTestId("request-list");
const pullToRefresh = () => act(() => getList().props.refreshControl.props.onRefresh());

describe("lists", () => {
  test("an open request shows its asker, amount, reason, group and time left", async () => {
    await openRequests(seedIncomingRequest().ann);

    const label = `Bo asks for 10N, ${REASON}, Harbour Café, 7 days left`;
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  test.each([
    ["paid", "Paid"],
    ["declined", "Declined"],
    ["cancelled", "Cancelled"],
    ["expired", "Expired"],
  ])("a request in state %s shows it and cannot be paid", async (state, stateLabel) => {
    await openRequests(seedIncomingRequest({ state }).ann);

    expect(await screen.findByLabelText(`Bo, 10N, ${stateLabel}, ${REASON}`)).toBeOnTheScreen();
    expect(screen.queryByLabelText(PAY_LABEL)).toBeNull();
  });

  test("the asker finds the request under Outgoing", async () => {
    await openRequests(seedIncomingRequest().bo);
    await screen.findByText("Nothing waiting for you");

    fireEvent.press(screen.getByLabelText("Outgoing"));

    expect(await screen.findByText(/You asked Ann for/)).toBeOnTheScreen();
  });

  test("a cached Outgoing list is refreshed after a restart", async () => {
    const { bo, request } = seedIncomingRequest();
    const app = await openRequests(bo);
    await app.waitForIdle();
    request.state = "declined";

    await app.restart();
    await app.navigate("Requests");
    fireEvent.press(screen.getByLabelText("Outgoing"));

    expect(await screen.findByText("Declined")).toBeOnTheScreen();
  });

  test("the tab badge counts open incoming requests only", async () => {
    const { ann, bo, group, priya } = seedIncomingRequest();
    server.addRequest({ group, fromUser: priya, toUser: ann });
    server.addRequest({ group, fromUser: priya, toUser: ann, state: "paid" });
    server.addRequest({ group, fromUser: ann, toUser: bo });

    await renderApp({ user: ann });

    expect(await screen.findByLabelText("Requests, 2 waiting")).toBeOnTheScreen();
  });

  test("an asker whose first name is shared is shown by full name", async () => {
    const { ann, group } = seedIncomingRequest();
    server.addMember(group, server.addUser({ displayName: "Bo Chen" }));

    await openRequests(ann);

    expect(await screen.findByText(/Bo Lindqvist asks for/)).toBeOnTheScreen();
  });

  test("a blocked asker's reason is not shown", async () => {
    const { ann, bo } = seedIncomingRequest({ state: "cancelled" });
    ann.blockedUserIds = [bo.id];

    await openRequests(ann);

    expect(await screen.findByText("Hidden because you blocked Bo")).toBeOnTheScreen();
    expect(screen.queryByText(REASON)).toBeNull();
  });

  test("the end of the list loads the next page", async () => {
    const { ann, bo, group } = seedIncomingRequest({ state: "paid", reason: "The oldest" });
    for (let index = 0; index < 30; index += 1) {
      server.addRequest({ group, fromUser: bo, toUser: ann, state: "paid" });
    }
    await openRequests(ann);
    await screen.findByText("Earlier");

    await waitFor(() => {
      fireEvent(getList(), "endReached");
      expect(server.getCalls("GET /requests").filter(({ query }) => query.cursor)).toHaveLength(1);
    });
  });

  test("pulling down shows a request that no event announced", async () => {
    const { ann, bo, group } = seedGroup();
    await openRequests(ann);
    await screen.findByText("Nothing waiting for you");
    server.addRequest({ group, fromUser: bo, toUser: ann });

    await pullToRefresh();

    expect(await screen.findByText(REASON)).toBeOnTheScreen();
  });
});

describe("actions", () => {
  test("Decline declines the request and moves it to Earlier", async () => {
    const { ann, request } = seedIncomingRequest();
    await openRequests(ann);

    await pressButton(DECLINE_LABEL);

    expect(await screen.findByLabelText(`Bo, 10N, Declined, ${REASON}`)).toBeOnTheScreen();
    expect(request.state).toBe("declined");
  });

  test("a double tap on Decline does not decline the card that moves under the finger", async () => {
    const { ann, group, priya } = seedIncomingRequest();
    server.addRequest({ group, fromUser: priya, toUser: ann });
    const app = await openRequests(ann);
    const nowSpy = jest.spyOn(Date, "now").mockReturnValue(Date.now());
    await pressButton("Decline Priya’s request for 10N");
    await screen.findByText("You declined Priya’s request");

    await pressButton(DECLINE_LABEL);

    nowSpy.mockRestore();
    await app.waitForIdle();
    expect(server.getCalls("POST /requests/{requestId}/decline")).toHaveLength(1);
  });

  test("Pay is disabled while Decline is pending", async () => {
    await openRequests(seedIncomingRequest().ann);
    server.delay("POST /requests/{requestId}/decline");

    await pressButton(DECLINE_LABEL);

    expect(screen.getByLabelText(PAY_LABEL)).toBeDisabled();
  });

  test("declining a request that was just cancelled shows the reason and its state", async () => {
    const { ann, request } = seedIncomingRequest();
    await openRequests(ann);
    const delay = server.delay("POST /requests/{requestId}/decline");
    await pressButton(DECLINE_LABEL);

    request.state = "cancelled";
    delay.release();

    expect(await screen.findByText("This request was already cancelled.")).toBeOnTheScreen();
    expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
  });

  test("Pay opens Give for that request", async () => {
    const { ann, group, request } = seedIncomingRequest();
    const app = await openRequests(ann);

    await pressButton(PAY_LABEL);

    const params = { groupId: group.id, requestId: request.id };
    expect(app.getCurrentRoute()).toMatchObject({ name: "Give", params });
  });

  test("Cancel request cancels it after a confirmation", async () => {
    const { bo, request } = seedIncomingRequest();
    await openRequests(bo, { direction: "outgoing" });
    await pressButton("Cancel request to Ann for 10N");
    await screen.findByText("You’ll no longer be asking Ann for 10N.");
    expect(request.state).toBe("open");

    await pressButton("Cancel request");

    expect(await screen.findByLabelText(`Ann, 10N, Cancelled, ${REASON}`)).toBeOnTheScreen();
  });

  test("New request opens the form in the user's only group", async () => {
    const { ann, group } = seedGroup();
    const app = await openRequests(ann);

    await pressButton("New request");

    const params = { groupId: group.id, mode: "request" };
    expect(app.getCurrentRoute()).toMatchObject({ name: "Give", params });
  });

  test("New request asks which group when there are several", async () => {
    const { ann, bo } = seedGroup();
    const flat = server.addGroup({ name: "Flat 4B", members: [ann, bo] });
    const app = await openRequests(ann);

    await pressButton("New request");
    fireEvent.press(await screen.findByText("Flat 4B"));

    expect(app.getCurrentRoute().params).toEqual({ groupId: flat.id, mode: "request" });
  });

  test("a user with no group is led to Groups", async () => {
    const app = await openRequests(server.addUser());

    await pressButton("Start with a group");

    expect(app.getCurrentRoute().name).toBe("Groups");
  });

  test("a paid request's details lead to its gift", async () => {
    const { ann, request } = seedIncomingRequest();
    const { gift } = server.callAs(ann, `POST /requests/${request.id}/pay`, {});
    const app = await openRequests(ann);

    await pressButton(/^Bo, 10N, Paid/);
    await pressButton("See the thanks");

    expect(app.getCurrentRoute()).toMatchObject({
      name: "GiftDetails",
      params: { giftId: gift.id },
    });
  });

  test("an incoming request can be reported from its details", async () => {
    const { ann, group, request } = seedIncomingRequest();
    const app = await openRequests(ann);

    await pressButton(/^Bo asks for 10N/);
    await pressButton("Report this request");

    const params = { groupId: group.id, targetType: "request", targetId: request.id };
    expect(app.getCurrentRoute()).toMatchObject({ name: "Report", params });
  });
});

describe("failures", () => {
  test("a failed first load offers Retry", async () => {
    const fault = server.drop("GET /requests");
    await openRequests(seedIncomingRequest().ann);
    const retryButton = await screen.findByLabelText("Retry");

    fault.clear();
    fireEvent.press(retryButton);

    expect(await screen.findByText(REASON)).toBeOnTheScreen();
  });

  test("a failed refresh keeps the requests and shows the error", async () => {
    await openRequests(seedIncomingRequest().ann);
    await screen.findByText(REASON);
    server.refuse("GET /requests", { detail: "Nods is busy." });

    await pullToRefresh();

    expect(await screen.findByText("Nods is busy.")).toBeOnTheScreen();
    expect(screen.getByText(REASON)).toBeOnTheScreen();
  });

  test("an offline cold start shows the cached requests with no actions", async () => {
    const app = await openRequests(seedIncomingRequest().ann);
    await screen.findByText(REASON);

    await app.restart({ isOnline: false });
    await app.navigate("Requests");

    expect(await screen.findByText(REASON)).toBeOnTheScreen();
    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expect(screen.getByLabelText("Needs a connection")).toBeDisabled();
  });
});
