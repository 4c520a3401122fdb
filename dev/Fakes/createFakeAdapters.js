import { createEmitter } from "./createEmitter";

export function createFakeStorage() {
  const values = new Map();

  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createFakeNetwork({ isOnline = true } = {}) {
  const emitter = createEmitter();

  return {
    isOnline,
    subscribe(listener) {
      listener(this.isOnline);
      return emitter.subscribe(listener);
    },
    setIsOnline(value) {
      this.isOnline = value;
      emitter.emit(value);
    },
  };
}

export function createFakeAppState() {
  const emitter = createEmitter();
  return { subscribe: emitter.subscribe, changeState: emitter.emit };
}

export function createFakeLinks({ initialUrl = null } = {}) {
  const emitter = createEmitter();

  return {
    initialUrl,
    openedUrls: [],
    subscribe: emitter.subscribe,
    receiveUrl: emitter.emit,
    async getInitialUrl() {
      return this.initialUrl;
    },
    async openUrl(url) {
      this.openedUrls.push(url);
    },
    async openSettings() {
      this.openedUrls.push("app-settings:");
    },
  };
}

export function createFakeSharing() {
  return {
    sharedTexts: [],
    async shareText(message) {
      this.sharedTexts.push(message);
    },
  };
}

export function createFakeClipboard() {
  return {
    text: "",
    async writeText(text) {
      this.text = text;
    },
    async readText() {
      return this.text;
    },
  };
}

export function createFakeHaptics() {
  const playedEffects = [];

  return {
    playedEffects,
    playSelection: () => playedEffects.push("selection"),
    playSuccess: () => playedEffects.push("success"),
    playError: () => playedEffects.push("error"),
  };
}

/** A controllable fake of every adapter but `http`. */
export function createFakeAdapters() {
  return {
    appState: createFakeAppState(),
    clipboard: createFakeClipboard(),
    device: { createUuid: () => crypto.randomUUID(), getTimeZone: () => "Europe/London" },
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    network: createFakeNetwork(),
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(),
    splashScreen: { keepVisible() {}, hide() {} },
    storage: createFakeStorage(),
  };
}
