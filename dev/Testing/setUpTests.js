import { format } from "node:util";

import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 15_000 });

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 8;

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
