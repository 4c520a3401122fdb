import { File } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { Share } from "react-native";

import { getDownloadDirectory } from "./fileCache";

export const sharing = {
  /** Resolves to false when the user dismisses the sheet, which only iOS reports. */
  async shareText(message) {
    // expo-sharing accepts only files on Android, so text uses React Native's share sheet.
    const { action } = await Share.share({ message });
    return action !== Share.dismissedAction;
  },

  /** Downloads `url` to the cache and opens the share sheet. Rejects when the download fails. */
  async shareDownload({ url, headers, fileName, mimeType }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const destination = new File(directory, fileName);
    const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
    await Sharing.shareAsync(file.uri, { mimeType });
  },
};
