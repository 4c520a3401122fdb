import { createEmitter } from "./createEmitter";

export const FAKE_PUSH_TOKEN = "fake-push-token";

/**
 * A `PushGateway` with a fixed token. `promptResult` is the user's answer to the permission prompt,
 * and `launchNotification` the notification whose tap starts the app.
 */
export function createFakePushGateway({ permission = "granted" } = {}) {
  const emitter = createEmitter();

  return {
    permission,
    promptResult: "granted",
    promptCount: 0,
    registrationError: null,
    isRegistered: false,
    launchNotification: null,

    async getPermission() {
      return this.permission;
    },
    async requestPermission() {
      this.promptCount += 1;
      this.permission = this.promptResult;
      return this.permission;
    },
    async register() {
      if (this.registrationError) throw this.registrationError;
      this.isRegistered = true;
      return FAKE_PUSH_TOKEN;
    },
    async unregister() {
      this.isRegistered = false;
    },
    onNotification(handler) {
      if (this.launchNotification) handler({ ...this.launchNotification, isTapped: true });
      this.launchNotification = null;
      return emitter.subscribe(handler);
    },

    receiveNotification: (notification) => emitter.emit({ ...notification, isTapped: false }),
    tapNotification: (notification) => emitter.emit({ ...notification, isTapped: true }),
  };
}
