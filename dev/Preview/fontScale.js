import { Dimensions, StyleSheet, Text, TextInput } from "react-native";

let currentFontScale = 1;

function getScaledStyle({ allowFontScaling = true, maxFontSizeMultiplier, style }) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const scale = `min(var(--font-scale, 1), ${maxFontSizeMultiplier ?? Infinity})`;
  const scaleLength = (length) => length && `calc(${length}px * ${scale})`;

  return (
    allowFontScaling && { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) }
  );
}

/** Imitates the system text size, with the phone's `allowFontScaling` and `maxFontSizeMultiplier`. */
export function enableFontScaling() {
  for (const Component of [Text, TextInput]) {
    const { render } = Component;
    Component.render = (props, ref) =>
      render({ ...props, style: [props.style, getScaledStyle(props)] }, ref);
  }
  // This listener is the first, so `useWindowDimensions` receives the changed object.
  Dimensions.addEventListener("change", (dimensions) => {
    dimensions.window.fontScale = currentFontScale;
  });
}

export const getFontScale = () => currentFontScale;

export function setFontScale(fontScale) {
  currentFontScale = fontScale;
  document.documentElement.style.setProperty("--font-scale", fontScale);
  window.visualViewport.dispatchEvent(new Event("resize"));
}
