import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useToast } from "../../Components/Toast/Toast";
import { notificationHandled, selectPendingNotification } from "../../Store/notificationSlice";
import { removeBlankLines } from "../../Utils/text";

const REQUEST_DIRECTIONS = { request_received: "incoming", request_declined: "outgoing" };

function openNotification(navigation, { kind, groupId, giftId, requestId }) {
  if (kind === "gift_received") {
    navigation.navigate("GiftDetails", { giftId, groupId });
  } else if (kind in REQUEST_DIRECTIONS) {
    const params = { requestId, direction: REQUEST_DIRECTIONS[kind] };
    navigation.navigate("Tabs", { screen: "Requests", params }, { pop: true });
  }
}

/** Opens a tapped notification, and shows any other as a toast. Mount it only while unlocked. */
export function usePendingNotification() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const notification = useSelector(selectPendingNotification);

  useEffect(() => {
    if (!notification) return;
    dispatch(notificationHandled());

    const { title, message, data, isTapped } = notification;
    const handleOpen = () => openNotification(navigation, data);
    if (isTapped) handleOpen();
    else
      showToast(removeBlankLines(message ?? ""), {
        title,
        tone: "info",
        icon: data.kind === "gift_received" ? "gift-outline" : "inbox-arrow-down-outline",
        onPress: handleOpen,
      });
  }, [dispatch, navigation, notification, showToast]);
}
