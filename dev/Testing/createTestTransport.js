import { Agent } from "node:http";

import { waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import nodeAxios from "axios/dist/node/axios.cjs";
import WebSocket from "ws";

const sendOverNodeHttp = nodeAxios.getAdapter("http");

/** The `http` and `socket` adapters for Jest, which has neither XMLHttpRequest nor WebSocket. */
export function createTestTransport({ baseUrl, network }) {
  const httpAgent = new Agent();
  const readySockets = new Set();

  function openSocket(url) {
    const socket = new WebSocket(url);
    // Node throws on an error event with no listener; the app handles the close event that follows.
    socket.on("error", () => {});
    socket.once("message", () => readySockets.add(socket));
    return socket;
  }

  async function sendHttpRequest(config) {
    if (!network.isOnline) {
      throw new AxiosError("The fake network is offline", AxiosError.ERR_NETWORK, config);
    }
    return sendOverNodeHttp({ ...config, httpAgent, maxRedirects: 0, proxy: false });
  }

  const listDelayedSockets = (delay) =>
    Object.values(httpAgent.sockets)
      .flat()
      .filter((socket) => delay.clientPorts.includes(socket.localPort));

  return {
    adapters: {
      http: { baseUrl, adapter: sendHttpRequest },
      socket: { open: openSocket },
    },

    /** True once the app has received "ready" on a socket that is still open. */
    isSocketReady: () => [...readySockets].some(({ readyState }) => readyState === WebSocket.OPEN),

    /** Fires the client's timeout, with no 10 s wait, on the calls that `delay` is blocking. */
    async expireTimeout(delay) {
      await waitFor(() => expect(listDelayedSockets(delay)).not.toHaveLength(0));
      listDelayedSockets(delay).forEach((socket) => socket.emit("timeout"));
    },
  };
}
