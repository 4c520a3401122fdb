import { useState } from "react";

import { useToast } from "../../Components/Toast/Toast";
import { getErrorMessage } from "../../Utils/errors";

/**
 * Returns `[runAction, isRunning]`. `runAction(perform, { successMessage?, errorMessage? })` awaits
 * `perform()` and reports the outcome in a toast. `errorMessage` replaces the error's own text.
 */
export function useAction() {
  const { showToast } = useToast();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(perform, { successMessage, errorMessage } = {}) {
    setIsRunning(true);
    try {
      await perform();
      if (successMessage) showToast(successMessage);
    } catch (error) {
      showToast(errorMessage ?? getErrorMessage(error), { tone: "error" });
    }
    setIsRunning(false);
  }

  return [runAction, isRunning];
}
