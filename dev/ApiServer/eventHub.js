import { WebSocketServer } from "ws";

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The /events socket: authenticates by the first message, then delivers published events. */
export function createEventHub(httpServer, sessions) {
  const socketServer = new WebSocketServer({ server: httpServer, path: "/events" });
  const tokensBySocket = new Map();
  let isAcceptingConnections = true;

  socketServer.on("connection", (socket) => {
    if (!isAcceptingConnections) {
      socket.terminate();
      return;
    }
    socket.on("close", () => tokensBySocket.delete(socket));
    socket.once("message", (message) => {
      const { token } = JSON.parse(message);
      if (!sessions.has(token)) {
        socket.close(UNAUTHORIZED_CLOSE_CODE);
        return;
      }
      tokensBySocket.set(socket, token);
      socket.send(JSON.stringify({ type: "ready" }));
    });
  });

  return {
    getConnectionCount: () => tokensBySocket.size,

    publish(userIds, event) {
      for (const [socket, token] of tokensBySocket) {
        if (userIds.includes(sessions.get(token))) {
          socket.send(JSON.stringify(event));
        }
      }
    },

    closeRevokedSockets() {
      for (const [socket, token] of tokensBySocket) {
        if (!sessions.has(token)) {
          socket.close(UNAUTHORIZED_CLOSE_CODE);
        }
      }
    },

    /** Terminates every socket, and each new one until `resume()`. */
    suspend() {
      isAcceptingConnections = false;
      tokensBySocket.clear();
      socketServer.clients.forEach((socket) => socket.terminate());
    },

    resume() {
      isAcceptingConnections = true;
    },
  };
}
