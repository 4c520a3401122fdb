import { useState } from "react";
import { View } from "react-native";

import AmountBadge from "../../Components/AmountBadge/AmountBadge";
import AppText from "../../Components/AppText/AppText";
import Avatar from "../../Components/Avatar/Avatar";
import Button from "../../Components/Button/Button";
import ErrorState from "../../Components/ErrorState/ErrorState";
import RequestActions from "../../Components/RequestCard/RequestActions";
import RequestStateBadge from "../../Components/RequestStateBadge/RequestStateBadge";
import Sheet from "../../Components/Sheet/Sheet";
import SkeletonList from "../../Components/SkeletonList/SkeletonList";
import { useRequestDetails } from "../../Hooks/Requests/useRequests";
import { formatDateTime, formatDaysLeft } from "../../Utils/dates";
import useStyles from "./RequestSheetStyles";

function RequestDetails({ request, actionProps, onOpenScreen }) {
  const styles = useStyles();
  const { counterpart, expiresAt, giftId, groupId, id, isIncoming, resolvedAt, state } = request;
  const isOpen = state === "open";

  return (
    <>
      <View style={styles.heading}>
        <Avatar person={counterpart} size={48} />
        <View style={styles.texts}>
          <AppText variant="subheading" align="left">
            {counterpart.displayName}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="left">
            {request.groupName}
          </AppText>
        </View>
        <AmountBadge amount={request.amount} />
      </View>
      <View style={styles.reason}>
        <AppText variant="bodyLarge">{request.reason}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`Asked ${formatDateTime(request.createdAt)}`}
        </AppText>
      </View>
      <View style={styles.status}>
        <RequestStateBadge state={state} />
        <AppText color="textSecondary">
          {isOpen ? formatDaysLeft(expiresAt) : formatDateTime(resolvedAt ?? expiresAt)}
        </AppText>
      </View>
      {isOpen && <RequestActions request={request} {...actionProps} />}
      {giftId && (
        <Button
          label="See the thanks"
          size="medium"
          onPress={() => onOpenScreen("GiftDetails", { giftId, groupId })}
        />
      )}
      {isIncoming && (
        <Button
          label="Report this request"
          icon="flag-outline"
          variant="text"
          onPress={() => onOpenScreen("Report", { groupId, targetType: "request", targetId: id })}
        />
      )}
    </>
  );
}

export default function RequestSheet({
  requestId,
  requests,
  getActionProps,
  onOpenScreen,
  onClose,
}) {
  // The last request stays rendered while the sheet slides away.
  const [shownRequestId, setShownRequestId] = useState(requestId);
  if (requestId && requestId !== shownRequestId) setShownRequestId(requestId);
  const { error, request, retry } = useRequestDetails(shownRequestId, requests);

  function renderContent() {
    if (request) {
      const actionProps = getActionProps(request);
      return (
        <RequestDetails request={request} actionProps={actionProps} onOpenScreen={onOpenScreen} />
      );
    }
    if (!error) return <SkeletonList count={1} />;
    return <ErrorState error={error} onRetry={error.status === 404 ? undefined : retry} />;
  }

  const directionTitle = request?.isIncoming ? "Request from" : "Your request to";

  return (
    <Sheet
      visible={Boolean(requestId)}
      title={request ? `${directionTitle} ${request.counterpartName}` : "Request"}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}
