export const socket = {
  /** @returns {WebSocket} */
  open: (url) => new WebSocket(url),
};
