import { View } from "react-native";

import { formatAmount } from "../../Utils/amounts";
import Button from "../Button/Button";
import useStyles from "./RequestCardStyles";

/** Decline and Pay for the payer of an open request; Cancel for its asker. */
export default function RequestActions({
  request,
  isOffline,
  isPending,
  onCancel,
  onDecline,
  onPay,
}) {
  const styles = useStyles();
  const { counterpartName, isIncoming } = request;
  const amount = formatAmount(request.amount);

  if (isOffline) {
    return <Button label="Needs a connection" icon="cloud-off-outline" size="medium" disabled />;
  }
  if (!isIncoming) {
    return (
      <Button
        label="Cancel request"
        aria-label={`Cancel request to ${counterpartName} for ${amount}`}
        variant="outline"
        size="medium"
        loading={isPending}
        onPress={() => onCancel(request)}
      />
    );
  }
  return (
    <View style={styles.actions}>
      <Button
        label="Decline"
        aria-label={`Decline ${counterpartName}’s request for ${amount}`}
        variant="outline"
        size="medium"
        loading={isPending}
        onPress={() => onDecline(request)}
        style={styles.action}
      />
      <Button
        label="Pay"
        aria-label={`Pay ${counterpartName}’s request for ${amount}`}
        size="medium"
        disabled={isPending}
        onPress={() => onPay(request)}
        style={styles.action}
      />
    </View>
  );
}
