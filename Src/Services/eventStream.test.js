import { openEventStream } from "./eventStream";

function openStream(baseUrl = "https://nods.example.com") {
  const connections = [];
  const socket = {
    open(url) {
      connections.push({ url, send: jest.fn(), close: jest.fn() });
      return connections.at(-1);
    },
  };
  const onUnauthorized = jest.fn();
  const close = openEventStream({ socket, baseUrl, token: "secret", onEvent() {}, onUnauthorized });

  /** Drops the current connection and returns the milliseconds until the next one opens. */
  function measureBackoff() {
    const startTime = Date.now();
    connections.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - startTime;
  }
  const sendReady = () => connections.at(-1).onmessage({ data: '{"type": "ready"}' });

  return { close, connections, measureBackoff, onUnauthorized, sendReady };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  Math.random.mockRestore();
});

test("the token goes in the first message and not in the URL", () => {
  const [connection] = openStream().connections;

  connection.onopen();

  expect(connection.url).toBe("wss://nods.example.com/events");
  expect(connection.send).toHaveBeenCalledWith('{"token":"secret"}');
});

test("a trailing slash in the base URL is ignored", () => {
  expect(openStream("http://localhost:8000/").connections[0].url).toBe(
    "ws://localhost:8000/events",
  );
});

test("the backoff doubles up to 30 seconds", () => {
  const { measureBackoff } = openStream();

  const backoffs = Array.from({ length: 7 }, measureBackoff);

  expect(backoffs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test("jitter shortens the backoff by up to half", () => {
  Math.random.mockReturnValue(0);

  expect(openStream().measureBackoff()).toBe(500);
});

test("a ready event resets the backoff", () => {
  const { measureBackoff, sendReady } = openStream();
  measureBackoff();
  measureBackoff();

  sendReady();

  expect(measureBackoff()).toBe(1000);
});

test("a connection that is not ready after 10 seconds is replaced", () => {
  const { connections } = openStream();

  jest.advanceTimersByTime(11_000);

  expect(connections[0].close).toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

test("a ready connection runs no timer", () => {
  openStream().sendReady();

  expect(jest.getTimerCount()).toBe(0);
});

test("close code 4401 reports the session as unauthorized and does not reconnect", () => {
  const { connections, onUnauthorized } = openStream();

  connections[0].onclose({ code: 4401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test("closing the stream cancels a scheduled reconnect", () => {
  const { close, connections } = openStream();
  connections[0].onclose({ code: 1006 });

  close();

  expect(jest.getTimerCount()).toBe(0);
});
