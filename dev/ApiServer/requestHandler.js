import { buffer } from "node:stream/consumers";

import { ApiError } from "./ApiError";
import { getContract } from "./contract";
import { findById } from "./queries";
import { findRoute } from "./routeTable";

async function readCall(request) {
  const url = new URL(request.url, "http://localhost");
  const rawBody = await buffer(request);
  const isJson = rawBody.length > 0 && request.headers["content-type"]?.includes("json");
  return {
    requestLine: `${request.method} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    headers: request.headers,
    token: request.headers.authorization?.replace("Bearer ", ""),
    body: isJson ? JSON.parse(rawBody) : undefined,
    rawBody,
  };
}

/** Runs a call's handler and checks both directions against openapi.json. */
export function executeCall(state, call) {
  const { pattern, params, handle, isPublic } = findRoute(call.requestLine);
  const viewer = call.viewer ?? findById(state.users, state.sessions.get(call.token));
  if (!viewer && !isPublic) {
    throw new ApiError(401, "not_signed_in", "Please sign in again.");
  }
  const contract = getContract(pattern);
  contract.checkRequest(call);
  const body = handle({ ...call, state, viewer, params });
  contract.checkResponse(body);
  return { status: contract.successStatus, body };
}

const toErrorResult = ({ status, code, detail }) => ({ status, body: { detail, code } });

function writeResult(response, { status, body }) {
  const isText = typeof body === "string";
  response.writeHead(status, { "Content-Type": isText ? "text/csv" : "application/json" });
  response.end(isText ? body : JSON.stringify(body));
}

/** Appends each call to `calls`, and each contract mismatch or handler defect to `errors`. */
export function createRequestHandler({ state, takeFault, calls, errors }) {
  function getResult(call) {
    try {
      return executeCall(state, call);
    } catch (error) {
      if (error instanceof ApiError) {
        return toErrorResult({ ...error, detail: error.message });
      }
      errors.push(error);
      return toErrorResult({ status: 500, code: "internal_error", detail: error.message });
    }
  }

  async function handleRequest(request, response) {
    const call = await readCall(request);
    calls.push(call);
    const fault = takeFault(call.requestLine) ?? {};
    const committedResult = fault.afterCommit ? getResult(call) : null;
    fault.clientPorts?.push(request.socket.remotePort);
    await fault.released;
    if (fault.shouldDrop || request.socket.destroyed) {
      request.socket.destroy();
    } else if (fault.error) {
      writeResult(response, toErrorResult(fault.error));
    } else {
      writeResult(response, committedResult ?? getResult(call));
    }
  }

  // Reading the body rejects when the client aborts mid-request.
  return (request, response) =>
    handleRequest(request, response).catch((error) => response.destroy(error));
}
