import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

/** While `hasUnsavedText`, leaving the screen asks first. Returns the props of that Dialog. */
export function useDiscardGuard(hasUnsavedText) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedText, ({ data }) => setBlockedAction(data.action));

  return {
    visible: blockedAction !== null && hasUnsavedText,
    icon: "pencil-off-outline",
    title: "Discard what you wrote?",
    message: "It hasn’t been sent, and it won’t be saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep writing",
    destructive: true,
    onCancel: () => setBlockedAction(null),
    onConfirm() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
