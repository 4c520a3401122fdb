import * as Clipboard from "expo-clipboard";

export const clipboard = {
  writeText: (text) => Clipboard.setStringAsync(text),
  readText: () => Clipboard.getStringAsync(),
};
