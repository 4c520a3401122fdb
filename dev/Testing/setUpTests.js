import { format } from "node:util";

import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 15_000 });

// React's development build captures a stack for each element, which dominates a screen test at
// Jest's limit of 100 frames. This is Node's default; jest-expo finds its mocks by the stack too.
Error.stackTraceLimit = 10;

// redux-persist's write interval and RTK Query's cache expiry can outlive the last test of a file,
// and must not keep its worker from exiting.
for (const timerName of ["setInterval", "setTimeout"]) {
  const startTimer = globalThis[timerName];
  globalThis[timerName] = (...args) => startTimer(...args).unref();
}

// The preset's version calls jest.now(), which logs an error in a frame that outlives the file.
globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(Date.now()), 0);

// The preset's version is a jest.fn(), which records each of React's calls, several per component.
performance.now = Date.now;

let consoleMessages = [];

for (const methodName of ["warn", "error"]) {
  console[methodName] = (...values) => {
    consoleMessages.push(new Error(`console.${methodName}: ${format(...values)}`));
  };
}

beforeEach(() => {
  // Responses arrive over real sockets at any time, so no act() scope can enclose their updates.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  const [firstMessage] = consoleMessages;
  consoleMessages = [];
  if (firstMessage) throw firstMessage;
});
