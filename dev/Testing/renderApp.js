import { act, render, waitFor } from "@testing-library/react-native";

import App from "../../App";
import { navigationRef } from "../../Src/Navigation/navigationRef";
import { api } from "../../Src/Services/api";
import { createAppStore } from "../../Src/Store/createAppStore";
import { flushPersistedState } from "../../Src/Store/flushPersistedState";
import { SESSION_TOKEN_KEY } from "../../Src/Store/sessionLifecycle";
import { addSession } from "../ApiServer/records";
import { createFakeAdapters } from "../Fakes/createFakeAdapters";
import { createTestTransport } from "./createTestTransport";
import { server } from "./testServer";

export { seedGroup, server } from "./testServer";

// A pass-through spy, which gives tests the store that `App` creates.
jest.mock("../../Src/Store/createAppStore", () => ({
  createAppStore: jest.fn(jest.requireActual("../../Src/Store/createAppStore").createAppStore),
}));

export const TAB_NAMES = ["Groups", "Requests", "You"];
const POLLING_OPTIONS = { interval: 10 };

let runningProcess = null;

/** Mounts `App`. After `terminate()` its store and pending calls can no longer write to storage. */
function launchProcess(adapters) {
  let isRunning = true;
  const restrictWrites = (storage) => ({
    ...storage,
    setItem: async (...args) => isRunning && storage.setItem(...args),
    removeItem: async (...args) => isRunning && storage.removeItem(...args),
  });
  const storageAdapters = {
    storage: restrictWrites(adapters.storage),
    secureStorage: restrictWrites(adapters.secureStorage),
  };
  const { unmount } = render(<App adapters={{ ...adapters, ...storageAdapters }} />);
  const store = createAppStore.mock.results.at(-1).value;
  createAppStore.mockClear();

  runningProcess = {
    store,
    terminate() {
      isRunning = false;
      runningProcess = null;
      unmount();
      // Clears the cache expiry timers, which would keep Jest alive.
      store.dispatch(api.util.resetApiState());
    },
  };
}

afterEach(() => runningProcess?.terminate());

async function navigate(routeName, params) {
  const [name, routeParams] = TAB_NAMES.includes(routeName)
    ? ["Tabs", { screen: routeName, params }]
    : [routeName, params];
  await waitFor(() => {
    expect(navigationRef.isReady() && navigationRef.getRootState().routeNames).toContain(name);
  }, POLLING_OPTIONS);
  act(() => navigationRef.navigate(name, routeParams));
}

/** Resolves once no query or mutation is pending. */
function waitForIdle() {
  return waitFor(() => {
    const { mutations, queries } = runningProcess.store.getState().api;
    const calls = Object.values({ ...mutations, ...queries });
    expect(calls.filter((call) => call?.status === "pending")).toEqual([]);
  }, POLLING_OPTIONS);
}

/**
 * Mounts the whole app against `server`. Nothing is awaited but the navigation to `route`.
 * @param {object} [options]
 * @param {object} [options.user] From `server.addUser`. Without one, the app starts signed out.
 * @param {string} [options.route] A screen or tab to open, with `options.params`.
 * @param {object} [options.adapters] From `createFakeAdapters()`, to configure them before launch.
 */
export async function renderApp({ user, route, params, adapters = createFakeAdapters() } = {}) {
  const transport = createTestTransport({ baseUrl: server.url, network: adapters.network });
  Object.assign(adapters, transport.adapters);
  if (user) {
    await adapters.secureStorage.setItem(SESSION_TOKEN_KEY, addSession(server.state, user));
  }
  launchProcess(adapters);

  const waitForSocket = () =>
    waitFor(() => expect(transport.isSocketReady()).toBe(true), POLLING_OPTIONS);

  if (route) {
    // The socket's first event causes a refetch, which must not race the test's own calls.
    if (adapters.network.isOnline) await waitForSocket();
    await navigate(route, params);
  }

  return {
    adapters,
    navigate,
    expireTimeout: transport.expireTimeout,
    getStore: () => runningProcess.store,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    setIsOnline: (isOnline) => act(() => adapters.network.setIsOnline(isOnline)),
    changeAppState: (state) => act(() => adapters.appState.changeState(state)),
    openLink: (url) => act(() => adapters.links.receiveUrl(url)),
    waitForSocket,
    waitForIdle,

    /** A cold start on the same storage. With `isCrash`, throttled cache writes are lost. */
    async restart({ isCrash = false, isOnline = adapters.network.isOnline } = {}) {
      if (!isCrash) await runningProcess.store.dispatch(flushPersistedState());
      runningProcess.terminate();
      adapters.network.setIsOnline(isOnline);
      launchProcess(adapters);
    },
  };
}
