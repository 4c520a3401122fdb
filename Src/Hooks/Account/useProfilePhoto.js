import { useState } from "react";

import { useToast } from "../../Components/Toast/Toast";
import { useDeletePhotoMutation, useUploadPhotoMutation } from "../../Services/profileService";
import { getErrorMessage, isUnanswered } from "../../Utils/errors";
import { useAdapters } from "../Shared/useAdapters";

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

/** `failure` is `{message, retry?}` for the last change that failed, else null. */
export function useProfilePhoto() {
  const { photoPicker } = useAdapters();
  const { showToast } = useToast();
  const [uploadPhoto, { isLoading: isUploading }] = useUploadPhotoMutation();
  const [deletePhoto, { isLoading: isRemoving }] = useDeletePhotoMutation();
  const [failure, setFailure] = useState(null);

  async function saveChange(sendChange, successMessage) {
    setFailure(null);
    const { error } = await sendChange();
    if (!error) {
      showToast(successMessage);
      return;
    }
    const retry = isUnanswered(error) ? () => saveChange(sendChange, successMessage) : undefined;
    setFailure({ message: getErrorMessage(error), retry });
  }

  async function choosePhoto() {
    let photo;
    try {
      photo = await photoPicker.pickPhoto();
    } catch {
      setFailure({ message: "That photo couldn’t be opened. Try another one." });
      return;
    }

    if (photo?.byteCount > MAX_PHOTO_BYTES) {
      setFailure({ message: "That photo is too big. Choose one under 15 MB." });
    } else if (photo) {
      await saveChange(() => uploadPhoto(photo.file), "Photo updated");
    }
  }

  return {
    isUploading,
    isRemoving,
    failure,
    choosePhoto,
    removePhoto: () => saveChange(deletePhoto, "Photo removed"),
  };
}
