import { useState } from "react";

import { useToast } from "../../Components/Toast/Toast";
import { getErrorMessage } from "../../Utils/errors";

/**
 * Returns `[runAction, isRunning]`. `runAction(perform, successMessage?)` awaits `perform()` and
 * reports the outcome in a toast.
 */
export function useAction() {
  const { showToast } = useToast();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(perform, successMessage) {
    setIsRunning(true);
    try {
      await perform();
      if (successMessage) showToast(successMessage);
    } catch (error) {
      showToast(getErrorMessage(error), { tone: "error" });
    }
    setIsRunning(false);
  }

  return [runAction, isRunning];
}
