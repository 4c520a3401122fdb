const { useState } = require("react");
const packagedMock = require("react-native-reanimated/mock");

/** The packaged mock, in which animations finish at once, with the two hooks that it gets wrong. */
module.exports = {
  ...packagedMock,
  useReducedMotion: jest.fn(() => false),
  useSharedValue(initialValue) {
    return useState(packagedMock.useSharedValue(initialValue))[0];
  },
};
