import { useState } from "react";

import Dialog from "../../Components/Dialog/Dialog";
import GroupPickerSheet from "../../Components/GroupPickerSheet/GroupPickerSheet";
import Header from "../../Components/Header/Header";
import IconButton from "../../Components/IconButton/IconButton";
import Screen from "../../Components/Screen/Screen";
import SegmentedControl from "../../Components/SegmentedControl/SegmentedControl";
import { useGroupList } from "../../Hooks/Groups/useGroupList";
import { useOpenRequestCount } from "../../Hooks/Requests/useOpenRequestCount";
import { useRequestActions } from "../../Hooks/Requests/useRequestActions";
import { useRequests } from "../../Hooks/Requests/useRequests";
import RequestList from "./RequestList";
import RequestSheet from "./RequestSheet";
import RequestsPlaceholder from "./RequestsPlaceholder";
import useStyles from "./RequestsStyles";

const DIRECTION_OPTIONS = [
  { value: "incoming", label: "Incoming" },
  { value: "outgoing", label: "Outgoing" },
];

/** The route's params hold the selection, so that a notification can set it. */
export default function Requests({ navigation, route }) {
  const styles = useStyles();
  const { direction = "incoming", requestId } = route.params ?? {};
  const inbox = useRequests(direction);
  const openCount = useOpenRequestCount();
  const groups = useGroupList();
  const { cancelRequest, declineRequest, dialogProps, pendingRequestIds } = useRequestActions();
  const [isGroupPickerVisible, setIsGroupPickerVisible] = useState(false);

  const closeDetails = () => navigation.setParams({ requestId: undefined });

  function openScreen(routeName, params) {
    closeDetails();
    setIsGroupPickerVisible(false);
    navigation.navigate(routeName, params);
  }

  const openRequestForm = (group) => openScreen("Give", { groupId: group.id, mode: "request" });

  function handleNewRequest() {
    if (groups.length === 1) openRequestForm(groups[0]);
    else setIsGroupPickerVisible(true);
  }

  const getActionProps = (request) => ({
    isOffline: inbox.isOffline,
    isPending: pendingRequestIds.includes(request.id),
    onCancel: cancelRequest,
    onDecline: declineRequest,
    onPay: () => openScreen("Give", { groupId: request.groupId, requestId: request.id }),
  });

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title="Requests"
          subtitle={
            openCount > 0 ? `${openCount} waiting for you` : "Ask for the thanks you’re due"
          }
          actions={
            groups.length > 0 && (
              <IconButton
                icon="plus"
                label="New request"
                variant="onNavy"
                onPress={handleNewRequest}
              />
            )
          }
        />
      }
    >
      <SegmentedControl
        label="Which requests"
        options={DIRECTION_OPTIONS}
        value={direction}
        onChange={(value) => navigation.setParams({ direction: value })}
        style={styles.directions}
      />
      {inbox.data?.length > 0 ? (
        <RequestList
          key={direction}
          inbox={inbox}
          getActionProps={getActionProps}
          onSelect={(request) => navigation.setParams({ requestId: request.id })}
        />
      ) : (
        <RequestsPlaceholder
          inbox={inbox}
          direction={direction}
          hasGroups={groups.length > 0}
          onNewRequest={handleNewRequest}
          onOpenGroups={() => navigation.navigate("Groups")}
        />
      )}
      <RequestSheet
        requestId={requestId}
        requests={inbox.data}
        getActionProps={getActionProps}
        onOpenScreen={openScreen}
        onClose={closeDetails}
      />
      <GroupPickerSheet
        visible={isGroupPickerVisible}
        title="Ask in which group?"
        groups={groups}
        onSelect={openRequestForm}
        onClose={() => setIsGroupPickerVisible(false)}
      />
      <Dialog {...dialogProps} />
    </Screen>
  );
}
