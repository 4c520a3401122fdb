import { useState } from "react";

import { useToast } from "../Components/Toast/Toast";
import { getErrorMessage } from "../Utils/errors";

/**
 * Drives one `<Dialog {...dialogProps} />`. `confirm` takes the Dialog's texts, an async `perform`
 * and an optional `successMessage`. When `perform` rejects, the dialog stays open with the error.
 */
export function useConfirmation() {
  const { showToast } = useToast();
  const [confirmation, setConfirmation] = useState(null);
  const { perform, successMessage, ...contentProps } = confirmation ?? {};

  async function handleConfirm() {
    setConfirmation({ ...confirmation, loading: true, error: null });
    try {
      await perform();
      setConfirmation(null);
      if (successMessage) showToast(successMessage);
    } catch (error) {
      setConfirmation({ ...confirmation, error: getErrorMessage(error) });
    }
  }

  return {
    confirm: setConfirmation,
    dialogProps: {
      ...contentProps,
      visible: confirmation !== null,
      onConfirm: handleConfirm,
      onCancel: () => setConfirmation(null),
    },
  };
}
