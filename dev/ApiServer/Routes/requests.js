import { ApiError } from "../ApiError";
import { giveOneGiftOnce, requireRecipient, sendNotification, transferGifts } from "../ledger";
import { findById, getPage, requireMembership } from "../queries";
import { addRequest, getTimestamp } from "../records";
import { serializeRequest } from "../serializers";

const MAX_OPEN_REQUEST_COUNT = 5;
const PAYER = ["toUserId"];
const ASKER = ["fromUserId"];

const isOpen = (request) => request.state === "open";

function requireRequest({ state, viewer, params }, viewerFields) {
  const request = findById(state.requests, params.requestId);
  if (!request || !viewerFields.some((field) => request[field] === viewer.id)) {
    throw new ApiError(404, "request_not_found", "This request isn’t available.");
  }
  return request;
}

function requireOpenRequest(call, viewerFields) {
  const request = requireRequest(call, viewerFields);
  if (!isOpen(request)) {
    throw new ApiError(
      409,
      `request_${request.state}`,
      `This request was already ${request.state}.`,
    );
  }
  return request;
}

function publishChange(state, request) {
  state.events.publish([request.fromUserId, request.toUserId], { type: "requests_changed" });
}

function resolveRequest(state, request, fields) {
  Object.assign(request, fields, { resolvedAt: getTimestamp() });
  publishChange(state, request);
  return serializeRequest(state, request);
}

/** A request that already has `closedState` is returned unchanged. */
function closeRequest(call, viewerFields, closedState) {
  const request = requireRequest(call, viewerFields);
  if (request.state === closedState) return serializeRequest(call.state, request);
  return resolveRequest(call.state, requireOpenRequest(call, viewerFields), { state: closedState });
}

function notifyOfRequest(state, userId, { id, groupId, reason }, kind, title) {
  sendNotification(state, userId, { title, message: reason, kind, groupId, requestId: id });
}

export const routes = {
  "GET /requests": ({ state, viewer, query }) => {
    const [viewerField] = query.direction === "outgoing" ? ASKER : PAYER;
    const requests = state.requests
      .filter((request) => request[viewerField] === viewer.id)
      .reverse()
      .sort((a, b) => isOpen(b) - isOpen(a));
    const page = getPage(requests, query.cursor, (request) => serializeRequest(state, request));
    return { ...page, openCount: requests.filter(isOpen).length };
  },

  "GET /requests/{requestId}": (call) =>
    serializeRequest(call.state, requireRequest(call, [...ASKER, ...PAYER])),

  "POST /requests": ({ state, viewer, body: { groupId, toUserId, amount, reason } }) => {
    requireMembership(state, groupId, viewer);
    requireRecipient(state, groupId, toUserId);
    const openRequests = state.requests
      .filter(isOpen)
      .filter((request) => request.groupId === groupId && request.fromUserId === viewer.id);
    const sameRequest = openRequests.find(
      (request) =>
        request.toUserId === toUserId && request.amount === amount && request.reason === reason,
    );
    if (sameRequest) return serializeRequest(state, sameRequest);
    if (openRequests.length >= MAX_OPEN_REQUEST_COUNT) {
      throw new ApiError(
        409,
        "too_many_requests",
        "You already have 5 open requests in this group.",
      );
    }
    const group = findById(state.groups, groupId);
    const toUser = findById(state.users, toUserId);
    const request = addRequest(state, { group, fromUser: viewer, toUser, amount, reason });
    publishChange(state, request);
    const title = `${viewer.displayName} asks for ${amount}N`;
    notifyOfRequest(state, toUserId, request, "request_received", title);
    return serializeRequest(state, request);
  },

  "POST /requests/{requestId}/pay": (call) =>
    giveOneGiftOnce(call, () => {
      const request = requireOpenRequest(call, PAYER);
      const gifts = transferGifts(call.state, call.viewer, {
        groupId: request.groupId,
        toUserIds: [request.fromUserId],
        amount: request.amount,
        reason: call.body?.reason ?? request.reason,
        requestId: request.id,
      });
      resolveRequest(call.state, request, { state: "paid", giftId: gifts[0].id });
      return gifts;
    }),

  "POST /requests/{requestId}/decline": (call) => {
    const request = requireRequest(call, PAYER);
    if (isOpen(request)) {
      const title = `${call.viewer.displayName} declined your request`;
      notifyOfRequest(call.state, request.fromUserId, request, "request_declined", title);
    }
    return closeRequest(call, PAYER, "declined");
  },

  "POST /requests/{requestId}/cancel": (call) => closeRequest(call, ASKER, "cancelled"),
};
