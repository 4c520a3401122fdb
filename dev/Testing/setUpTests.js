import { format } from "node:util";

import { configure } from "@testing-library/react-native";
import React from "react";
import jsxRuntime from "react/jsx-runtime";

const ELEMENT_FACTORIES = [
  [React, "createElement"],
  [jsxRuntime, "jsx"],
  [jsxRuntime, "jsxs"],
];

// Node's default. With Jest's 100 frames, each failed poll of a query is slow.
const STACK_TRACE_LIMIT = 10;

function disableStackTraces(createElement) {
  return (...args) => {
    Error.stackTraceLimit = 0;
    const element = createElement(...args);
    Error.stackTraceLimit = STACK_TRACE_LIMIT;
    return element;
  };
}

Error.stackTraceLimit = STACK_TRACE_LIMIT;

configure({ asyncUtilTimeout: 15_000 });

// React's development build captures a stack trace for each element, a fifth of a screen test.
for (const [module, functionName] of ELEMENT_FACTORIES) {
  module[functionName] = disableStackTraces(module[functionName]);
}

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
