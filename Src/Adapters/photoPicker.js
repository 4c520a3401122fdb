import * as ImagePicker from "expo-image-picker";

const PICKER_OPTIONS = {
  mediaTypes: ["images"],
  allowsEditing: true,
  aspect: [1, 1],
  shape: "oval",
  quality: 0.8,
  // Makes iOS transcode a HEIC original.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export const photoPicker = {
  /**
   * Opens the system picker, which needs no permission. Resolves to null when it is cancelled.
   * `file` is a `FormData` part; `byteCount` is null when the platform does not report it.
   */
  async pickPhoto() {
    const { canceled, assets } = await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
    if (canceled) return null;

    const [{ uri, mimeType, fileSize }] = assets;
    return {
      // The server detects the format from the content, so the original file name is not sent.
      file: { uri, name: "photo", type: mimeType ?? "image/jpeg" },
      byteCount: fileSize ?? null,
    };
  },
};
