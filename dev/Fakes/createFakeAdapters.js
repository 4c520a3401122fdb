import { version } from "../../package.json";
import { createEmitter } from "./createEmitter";
import { createFakeBiometrics } from "./createFakeBiometrics";
import { createFakeCamera } from "./createFakeCamera";
import { createFakePhotoPicker } from "./createFakePhotoPicker";
import { createFakePushGateway } from "./createFakePushGateway";
import { FakeSafeAreaProvider } from "./FakeSafeAreaProvider";

function createFakeStorage() {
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
    async refresh() {
      emitter.emit(this.isOnline);
    },
    setIsOnline(value) {
      this.isOnline = value;
      emitter.emit(value);
    },
  };
}

function createFakeAppState() {
  const emitter = createEmitter();
  return { subscribe: emitter.subscribe, changeState: emitter.emit };
}

function createFakeLinks({ initialUrl = null } = {}) {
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

function createFakeSharing() {
  return {
    sharedTexts: [],
    async shareText(message) {
      this.sharedTexts.push(message);
      return true;
    },
    sharedDownloads: [],
    shouldFailDownload: false,
    async shareDownload(download) {
      if (this.shouldFailDownload) throw new Error(`Unable to download url=${download.url}`);
      this.sharedDownloads.push(download);
    },
  };
}

function createFakeWallet() {
  return {
    addedPassUrls: [],
    shouldFail: false,
    async addPass(passUrl) {
      if (this.shouldFail) throw new Error(`Unable to open passUrl=${passUrl}`);
      this.addedPassUrls.push(passUrl);
    },
  };
}

/** Stands still until it is advanced. */
function createFakeClock() {
  let wallMs = Date.now();
  let monotonicMs = 0;

  return {
    getTime: () => ({ wallMs, monotonicMs }),
    advance(durationMs) {
      wallMs += durationMs;
      monotonicMs += durationMs;
    },
    shiftWallTime(offsetMs) {
      wallMs += offsetMs;
    },
  };
}

function createFakeScreenPrivacy() {
  return {
    isEnabled: false,
    async enable() {
      this.isEnabled = true;
    },
    async disable() {
      this.isEnabled = false;
    },
  };
}

function createFakeClipboard() {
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

function createFakeFileCache() {
  return {
    clearCount: 0,
    async clear() {
      this.clearCount += 1;
    },
  };
}

function createFakeHaptics() {
  const playedEffects = [];

  return {
    playedEffects,
    playSelection: () => playedEffects.push("selection"),
    playSuccess: () => playedEffects.push("success"),
    playError: () => playedEffects.push("error"),
  };
}

/** A controllable fake of every adapter but `http` and `socket`. */
export function createFakeAdapters() {
  return {
    appState: createFakeAppState(),
    biometrics: createFakeBiometrics({ secretStorage: createFakeStorage() }),
    camera: createFakeCamera(),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(),
    device: {
      createUuid: () => crypto.randomUUID(),
      getAppVersion: () => version,
      getTimeZone: () => "Europe/London",
    },
    fileCache: createFakeFileCache(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    network: createFakeNetwork(),
    photoPicker: createFakePhotoPicker(),
    pushGateway: createFakePushGateway(),
    safeArea: { Provider: FakeSafeAreaProvider },
    screenPrivacy: createFakeScreenPrivacy(),
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(),
    splashScreen: { keepVisible() {}, hide() {} },
    storage: createFakeStorage(),
    wallet: createFakeWallet(),
  };
}
