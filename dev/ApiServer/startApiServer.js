import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";

import { createEventHub } from "./eventHub";
import { createFaults } from "./faults";
import { findMembership } from "./queries";
import { addGift, addGroup, addMember, addRequest, addUser, createCoreState } from "./records";
import { createRequestHandler, executeCall } from "./requestHandler";
import { matchRoute, routeModules } from "./routeTable";

/** Starts an empty in-memory API server on a free loopback port. */
export async function startApiServer() {
  const state = Object.assign(
    createCoreState(),
    ...routeModules.map((routeModule) => routeModule.createInitialState?.()),
  );
  const { takeFault, ...faultControls } = createFaults();
  const calls = [];
  const errors = [];
  const httpServer = createServer(createRequestHandler({ state, takeFault, calls, errors }));
  state.events = createEventHub(httpServer, state.sessions);
  await once(httpServer.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    state,
    errors,
    events: state.events,
    ...faultControls,

    addUser: (fields) => addUser(state, fields),
    addGroup: (fields) => addGroup(state, fields),
    addMember: (group, user, fields) => addMember(state, group, user, fields),
    addGift: (fields) => addGift(state, fields),
    addRequest: (fields) => addRequest(state, fields),
    getMembership: (group, user) => findMembership(state, group.id, user.id),
    getLatestCode: () => state.challenges.at(-1).code,

    /** Returns the HTTP calls received so far, or those that match `pattern`. */
    getCalls: (pattern) =>
      calls.filter(({ requestLine }) => !pattern || matchRoute(pattern, requestLine)),

    /** Runs a route as `viewer` on another device, events included, and returns its body. */
    callAs(viewer, requestLine, body) {
      const headers = { "idempotency-key": randomUUID() };
      return executeCall(state, { viewer, requestLine, body, headers, query: {} }).body;
    },

    async stop() {
      state.events.suspend();
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, "close");
    },
  };
}
