import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { createEmitter } from "./createEmitter";

/** `permission` is the current state, and `requestResult` the state after the system prompt. */
export function createFakeCamera() {
  const frames = createEmitter();
  const errors = createEmitter();

  function Scanner({ isTorchOn, onScan, onError }) {
    useEffect(() => frames.subscribe(onScan), [onScan]);
    useEffect(() => errors.subscribe(onError), [onError]);

    const backgroundColor = isTorchOn ? "#8A8F98" : "#3A414D";
    return <View testID="camera" style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
  }

  return {
    permission: "undetermined",
    requestResult: "granted",
    async getPermission() {
      return this.permission;
    },
    async requestPermission() {
      this.permission = this.requestResult;
      return this.permission;
    },
    Scanner,
    emitFrame: frames.emit,
    emitError: errors.emit,
  };
}
