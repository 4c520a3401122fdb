import { useState } from "react";

import { useAction } from "./useAction";
import { useAdapters } from "./useAdapters";
import { useIsOnline } from "./useIsOnline";

/**
 * SettingsRow props for a switch whose value the server stores. The switch holds its new position
 * while `saveValue(newValue)` runs, and returns to `value` if that rejects.
 */
export function useSettingSwitch(value, saveValue) {
  const { haptics } = useAdapters();
  const isOnline = useIsOnline();
  const [runAction, isSaving] = useAction();
  const [newValue, setNewValue] = useState(value);

  function handleChange(switchValue) {
    if (isSaving) return;
    haptics.playSelection();
    setNewValue(switchValue);
    runAction(() => saveValue(switchValue));
  }

  return {
    switchValue: isSaving ? newValue : value,
    onSwitchChange: handleChange,
    disabled: !isOnline,
  };
}
