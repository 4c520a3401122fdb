import { BackHandler, TextInput } from "react-native";

import { enableFontScaling, setFontScale } from "./fontScale";

// The transform makes `body` the containing block of fixed elements, so they stay inside the frame.
const PHONE_FRAME_CSS = `
  html { background: #050608; }
  body { max-width: 430px; margin: 0 auto; transform: translateZ(0); }
  input:focus, textarea:focus { outline: none; }
`;

// react-native-web draws a track and a teal thumb of its own; this gives them the shape of iOS's.
const SWITCH_CSS = `
  div:has(> [role="switch"]) { width: 50px !important; height: 30px !important; }
  div:has(> [role="switch"]:disabled) { opacity: 0.5; }
  div:has(> [role="switch"]) > div:nth-child(1) { height: 100%; border-radius: 15px !important; }
  div:has(> [role="switch"]) > div:nth-child(2) {
    width: 26px !important; height: 26px !important; top: 2px; left: 2px; margin: 0 !important;
    align-self: flex-start; background: white !important;
  }
  div:has(> [role="switch"]:checked) > div:nth-child(2) { left: 22px; }
`;

// A covered screen keeps its layout on a phone. Without one, its list mounts every row.
const COVERED_SCREEN_CSS = `
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
`;

/** Supplies what react-native-web lacks, and limits the page to a phone's width. */
export function preparePreview() {
  enableFontScaling();
  // For end-to-end tests.
  window.nodsSetFontScale = setFontScale;

  // BottomSheetTextInput calls this on blur.
  TextInput.State.currentlyFocusedInput = () => document.activeElement;

  // The Escape key is the preview's Android Back: the most recent listener that returns true wins.
  const backListeners = new Set();
  BackHandler.addEventListener = (eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  };
  window.addEventListener("keyup", ({ key }) => {
    if (key === "Escape") [...backListeners].reverse().some((listener) => listener());
  });

  const textContent = PHONE_FRAME_CSS + SWITCH_CSS + COVERED_SCREEN_CSS;
  document.head.append(Object.assign(document.createElement("style"), { textContent }));
}
