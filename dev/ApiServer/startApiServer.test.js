import axios from "axios";

import { createTestTransport } from "../Testing/createTestTransport";
import { seedGroup, server } from "../Testing/testServer";
import { getContract } from "./contract";
import { addSession } from "./records";
import { routeModules } from "./routeTable";

function createGiver() {
  const { ann, bo, group } = seedGroup();
  const transport = createTestTransport({ baseUrl: server.url, network: { isOnline: true } });
  const client = axios.create({
    baseURL: server.url,
    adapter: transport.adapters.http.adapter,
    timeout: 10_000,
    headers: { Authorization: `Bearer ${addSession(server.state, ann)}`, "Idempotency-Key": "key" },
  });
  const gift = { groupId: group.id, toUserId: bo.id, amount: 15, reason: "Covered my shift" };
  return { ann, client, transport, sendGift: () => client.post("/gifts", gift) };
}

test("a refused call answers the given error and stores nothing", async () => {
  const { sendGift } = createGiver();
  server.refuse("POST /gifts", { status: 409, code: "conflict", detail: "Not now." });

  await expect(sendGift()).rejects.toMatchObject({
    response: { status: 409, data: { code: "conflict", detail: "Not now." } },
  });
  expect(server.state.gifts).toHaveLength(0);
});

test("a call dropped before the commit stores nothing", async () => {
  const { sendGift } = createGiver();
  server.drop("POST /gifts");

  await expect(sendGift()).rejects.toMatchObject({ code: "ECONNRESET" });
  expect(server.state.gifts).toHaveLength(0);
});

test("the retry of a call dropped after the commit returns the stored gift", async () => {
  const { sendGift } = createGiver();
  server.drop("POST /gifts", { afterCommit: true, count: 1 });
  await expect(sendGift()).rejects.toMatchObject({ code: "ECONNRESET" });
  const [storedGift] = server.state.gifts;

  const { data } = await sendGift();

  expect(data).toMatchObject({ gift: { ref: storedGift.ref }, givingBalance: 5 });
});

test("a delayed call fails with a timeout once the client's timeout is expired", async () => {
  const { sendGift, transport } = createGiver();
  const delay = server.delay("POST /gifts");

  const [result] = await Promise.allSettled([sendGift(), transport.expireTimeout(delay)]);

  expect(result.reason.message).toBe("timeout of 10000ms exceeded");
});

describe("a repeated call, as on the real server", () => {
  test.each([
    ["POST /requests", ({ bo }) => ({ toUserId: bo.id, amount: 5, reason: "Made the tea" })],
    ["POST /reports", ({ bo }) => ({ targetType: "member", targetId: bo.id })],
    ["POST /invites", () => ({ reusable: true, reusePending: true })],
  ])("%s returns the first record", (requestLine, getFields) => {
    const seed = seedGroup();
    const body = { groupId: seed.group.id, ...getFields(seed) };
    const { id } = server.callAs(seed.ann, requestLine, body);

    expect(server.callAs(seed.ann, requestLine, body).id).toBe(id);
  });

  test.each([
    ["decline", "toUser", "declined"],
    ["cancel", "fromUser", "cancelled"],
  ])("a second %s of a request succeeds", (action, callerField, expectedState) => {
    const { ann, bo, group } = seedGroup();
    const fields = { group, fromUser: ann, toUser: bo };
    const requestLine = `POST /requests/${server.addRequest(fields).id}/${action}`;
    server.callAs(fields[callerField], requestLine);

    expect(server.callAs(fields[callerField], requestLine).state).toBe(expectedState);
  });

  test("a second remove_member of a report succeeds", () => {
    const { ann, bo, priya, group } = seedGroup();
    const target = { groupId: group.id, targetType: "member", targetId: bo.id };
    const report = server.callAs(priya, "POST /reports", target);
    const requestLine = `POST /groups/${group.id}/reports/${report.id}/resolve`;
    server.callAs(ann, requestLine, { action: "remove_member" });

    expect(server.callAs(ann, requestLine, { action: "remove_member" }).state).toBe("resolved");
  });
});

test("every route is an operation of openapi.json", () => {
  const patterns = routeModules.flatMap(({ publicRoutes, routes }) =>
    Object.keys({ ...publicRoutes, ...routes }),
  );

  expect(() => patterns.forEach(getContract)).not.toThrow();
});

test("a response with a field that openapi.json lacks is an error", () => {
  const user = server.addUser({ nickname: "Ann" });

  expect(() => server.callAs(user, "GET /me")).toThrow(/additional properties.*nickname/);
});

test("a response with a field of the wrong type is an error", () => {
  const user = server.addUser({ statusPoints: "many" });

  expect(() => server.callAs(user, "GET /me")).toThrow("body/statusPoints must be integer");
});

test("a request that lacks a required field is an error", () => {
  const user = server.addUser();

  expect(() => server.callAs(user, "POST /groups", {})).toThrow("required property 'name'");
});
