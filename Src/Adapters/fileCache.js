import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";

export function getDownloadDirectory() {
  return new Directory(Paths.cache, "downloads");
}

export const fileCache = {
  /** Deletes the downloaded exports and cards, and members' cached photos. */
  async clear() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
    await Image.clearDiskCache();
  },
};
