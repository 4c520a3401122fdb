import { useState } from "react";

import { useToast } from "../../Components/Toast/Toast";
import { getErrorMessage, isUnanswered } from "../../Utils/errors";

/**
 * Drives one `<Dialog {...dialogProps} />`. `confirm` takes the Dialog's texts, an async `perform`
 * and an optional `successMessage`. When `perform` rejects, the dialog stays open with the error.
 */
export function useConfirmation() {
  const { showToast } = useToast();
  const [confirmation, setConfirmation] = useState(null);
  const { perform, successMessage, error, confirmLabel, ...contentProps } = confirmation ?? {};

  async function handleConfirm() {
    setConfirmation({ ...confirmation, loading: true, error: null });
    try {
      await perform();
      setConfirmation(null);
      if (successMessage) showToast(successMessage);
    } catch (performError) {
      setConfirmation({ ...confirmation, error: performError });
    }
  }

  return {
    confirm: setConfirmation,
    dialogProps: {
      ...contentProps,
      confirmLabel: isUnanswered(error) ? "Retry" : confirmLabel,
      error: error && getErrorMessage(error),
      visible: confirmation !== null,
      onConfirm: handleConfirm,
      onCancel: () => setConfirmation(null),
    },
  };
}
