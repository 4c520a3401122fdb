import axios from "axios";

import { createTestTransport } from "../Testing/createTestTransport";
import { seedGroup, server } from "../Testing/testServer";
import { addSession } from "./records";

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
