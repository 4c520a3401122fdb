import { useDispatch, useSelector } from "react-redux";

import { pushPromptAnswered, selectShouldPromptForPush } from "../../Store/notificationSlice";
import { usePushPermission } from "./usePushPermission";

/** The one-time explanation that precedes the system's permission prompt. */
export function usePushPrompt() {
  const dispatch = useDispatch();
  const { requestPermission } = usePushPermission();

  return {
    isDue: useSelector(selectShouldPromptForPush),
    dismissPrompt: () => dispatch(pushPromptAnswered()),
    acceptPrompt() {
      dispatch(pushPromptAnswered());
      requestPermission();
    },
  };
}
