import { matchRoute } from "./routeTable";

/**
 * Fault injection. `pattern` has the form "POST /gifts" or "GET /groups/{groupId}/feed". A fault
 * applies to every matching call until `clear()`, or to the first `count` calls.
 */
export function createFaults() {
  const activeFaults = new Set();

  function addFault(pattern, { count = Infinity, ...effect }) {
    const fault = { pattern, remainingCount: count, ...effect };
    activeFaults.add(fault);
    return { clear: () => activeFaults.delete(fault) };
  }

  return {
    /** Answers with an error and changes nothing. */
    refuse(pattern, options = {}) {
      const { status = 503, code = "unavailable", count } = options;
      const { detail = "Nods is unavailable right now. Try again soon." } = options;
      return addFault(pattern, { count, error: { status, code, detail } });
    },

    /** Closes the connection with no response, before the handler or `afterCommit`. */
    drop(pattern, { afterCommit = false, count } = {}) {
      return addFault(pattern, { count, shouldDrop: true, afterCommit });
    },

    /** Blocks the call until `release()`, before the handler or `afterCommit`. */
    delay(pattern, { afterCommit = false, count } = {}) {
      const clientPorts = [];
      let resolveRelease;
      const released = new Promise((resolve) => {
        resolveRelease = resolve;
      });
      const { clear } = addFault(pattern, { count, afterCommit, released, clientPorts });
      return {
        clientPorts,
        release() {
          clear();
          resolveRelease();
        },
      };
    },

    takeFault(requestLine) {
      const fault = [...activeFaults].find(
        ({ pattern, remainingCount }) => remainingCount > 0 && matchRoute(pattern, requestLine),
      );
      if (fault) {
        fault.remainingCount -= 1;
      }
      return fault;
    },
  };
}
