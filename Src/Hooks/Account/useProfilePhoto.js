import { useState } from "react";

import { useToast } from "../../Components/Toast/Toast";
import { useDeletePhotoMutation, useUploadPhotoMutation } from "../../Services/profileService";
import { getErrorMessage, isUnanswered } from "../../Utils/errors";
import { useAdapters } from "../Shared/useAdapters";
import { useConfirmation } from "../Shared/useConfirmation";

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

/** `failure` is `{message, retry?}` for the last photo that could not be set, else null. */
export function useProfilePhoto() {
  const { photoPicker } = useAdapters();
  const { showToast } = useToast();
  const [uploadPhoto, { isLoading: isUploading }] = useUploadPhotoMutation();
  const [deletePhoto] = useDeletePhotoMutation();
  const { confirm, dialogProps } = useConfirmation();
  const [failure, setFailure] = useState(null);

  async function savePhoto(file) {
    setFailure(null);
    const { error } = await uploadPhoto(file);
    if (!error) {
      showToast("Photo updated");
      return;
    }
    const retry = isUnanswered(error) ? () => savePhoto(file) : undefined;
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
      await savePhoto(photo.file);
    }
  }

  function confirmRemoval() {
    setFailure(null);
    confirm({
      icon: "image-off-outline",
      title: "Remove your photo?",
      message: "Your groups will see your initials instead.",
      confirmLabel: "Remove",
      destructive: true,
      perform: () => deletePhoto().unwrap(),
      successMessage: "Photo removed",
    });
  }

  return { isUploading, failure, choosePhoto, confirmRemoval, dialogProps };
}
