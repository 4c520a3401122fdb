import { REQUEST_TIMEOUT_MS } from "../Config/api";

const UNAUTHORIZED_CLOSE_CODE = 4401;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** Exponential, with jitter so that clients do not all return at once after a server restart. */
function getBackoffMs(failureCount) {
  const limitMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** failureCount);
  return limitMs * (0.5 + Math.random() / 2);
}

/**
 * Keeps a connection to /events open and passes on each event. Every connection begins with a
 * "ready" event. A rejected token calls `onUnauthorized` and ends the stream.
 * @returns {() => void} Closes the stream.
 */
export function openEventStream({ socket, baseUrl, token, onEvent, onUnauthorized }) {
  const url = `${baseUrl.replace(/^http/, "ws").replace(/\/$/, "")}/events`;
  let connection;
  let timeoutId;
  let failureCount = 0;

  function disconnect() {
    clearTimeout(timeoutId);
    connection.onopen = null;
    connection.onmessage = null;
    connection.onclose = null;
    connection.close();
  }

  function scheduleReconnect() {
    disconnect();
    timeoutId = setTimeout(connect, getBackoffMs(failureCount));
    failureCount += 1;
  }

  function handleMessage({ data }) {
    const event = JSON.parse(data);
    if (event.type === "ready") {
      clearTimeout(timeoutId);
      failureCount = 0;
    }
    onEvent(event);
  }

  function handleClose({ code }) {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      disconnect();
      onUnauthorized();
    } else {
      scheduleReconnect();
    }
  }

  function connect() {
    connection = socket.open(url);
    connection.onopen = () => connection.send(JSON.stringify({ token }));
    connection.onmessage = handleMessage;
    connection.onclose = handleClose;
    timeoutId = setTimeout(scheduleReconnect, REQUEST_TIMEOUT_MS);
  }

  connect();
  return disconnect;
}
